import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { advanceTime, createEnvironment } from './support/environment'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'yelpaze', version: '4.5.6' } },
}))

test.each([
  ['İlgi alanları, 3 konu', '/settings/interests'],
  ['Takip edilen etiketler, 0', '/settings/tags'],
  ['Kaynaklar ve yöntem', '/sources'],
  ['Gizlilik ve iletişim', '/settings/privacy'],
])('the row "%s" opens %s', async (name, expectedPathname) => {
  const app = await renderApp(await createEnvironment(), '/settings')

  await pressElement('button', name)

  expect(app.getPathname()).toBe(expectedPathname)
})

test('the dark theme overrides a light system theme', async () => {
  await renderApp(await createEnvironment({ settings: { theme: 'system' } }), '/settings')
  expect(screen.getByText('Ayarlar')).toHaveStyle({ color: '#1C2330' })

  await pressElement('radio', 'Koyu')

  expect(screen.getByText('Ayarlar')).toHaveStyle({ color: '#F1EFF6' })
})

test.each([
  ['Koyu', 'dark'],
  ['Sistem', 'unspecified'],
])('the theme %s sets the native colour scheme to %s', async (name, expectedColorScheme) => {
  const environment = await createEnvironment({ settings: { theme: 'light' } })
  await renderApp(environment, '/settings')

  await pressElement('radio', name)

  expect(environment.services.setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme)
})

test('turning usage data off stores the analytics opt-out', async () => {
  const environment = await createEnvironment({ settings: { analyticsOptOut: false } })
  await renderApp(environment, '/settings')

  await pressElement('switch', 'Anonim kullanım verisi')

  expect(screen.getByRole('switch', { name: 'Anonim kullanım verisi' })).not.toBeChecked()
  expect(environment.server.profile.settings.analyticsOptOut).toBe(true)
})

describe('reset', () => {
  test('deletes nothing when cancelled', async () => {
    const environment = await createEnvironment()
    const app = await renderApp(environment, '/settings')

    await pressElement('button', 'Verilerimi sıfırla')
    await pressElement('button', 'Vazgeç')

    expect(environment.server.getRequests('DELETE /profile')).toEqual([])
    expect(app.getPathname()).toBe('/settings')
  })

  test('deletes the profile and returns to onboarding when confirmed', async () => {
    const environment = await createEnvironment()
    const app = await renderApp(environment, '/settings')

    await pressElement('button', 'Verilerimi sıfırla')
    await pressElement('button', 'Hepsini sil')

    expect(environment.server.getRequests('DELETE /profile')).toHaveLength(1)
    expect(app.getPathname()).toBe('/onboarding')
  })

  test('says offline that the server data is deleted later', async () => {
    const environment = await createEnvironment()
    await renderApp(environment, '/settings')
    await environment.setConnected(false)

    await pressElement('button', 'Verilerimi sıfırla')

    expect(screen.getByText(/yeniden bağlandığında silinir/)).toBeOnTheScreen()
  })
})

describe('editor access', () => {
  test('a long press of the version opens the sign-in', async () => {
    const app = await renderApp(await createEnvironment(), '/settings')

    fireEvent(screen.getByLabelText('Sürüm, 4.5.6'), 'longPress')
    await advanceTime()

    expect(app.getPathname()).toBe('/editor/sign-in')
  })

  test('a reader has no console row', async () => {
    await renderApp(await createEnvironment({ isEditor: false }), '/settings')

    expect(screen.queryByText('Editör paneli')).toBeNull()
  })

  test('an editor has a row that opens the console', async () => {
    const app = await renderApp(await createEnvironment({ isEditor: true }), '/settings')

    await pressElement('button', 'Editör paneli')

    expect(app.getPathname()).toBe('/editor')
  })
})

describe('the privacy page', () => {
  test('composes an email to the configured address', async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true)
    const environment = await createEnvironment()
    environment.services.contactEmail = 'veri@isletmeci.example'
    await renderApp(environment, '/settings/privacy')

    await pressElement('button', 'E-posta gönder')

    expect(Linking.openURL).toHaveBeenCalledWith('mailto:veri@isletmeci.example')
  })

  test('reports a phone without an email app', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for mailto'))
    await renderApp(await createEnvironment(), '/settings/privacy')

    await pressElement('button', 'E-posta gönder')

    expect(screen.getByText(/E-posta uygulaması açılamadı/)).toBeOnTheScreen()
  })
})
