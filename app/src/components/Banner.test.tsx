import { AccessibilityInfo, Platform } from 'react-native'
import { renderWithTheme } from '../../tests/renderWithTheme'
import { ErrorBanner } from './Banner'

test('an error is announced to VoiceOver', () => {
  jest.replaceProperty(Platform, 'OS', 'ios')

  renderWithTheme(<ErrorBanner message="Bağlantı kurulamadı." />)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Bağlantı kurulamadı.')
})
