import { screen } from '@testing-library/react-native'
import { renderWithTheme } from '../../tests/renderWithTheme'
import { TextField } from './TextField'

test('a multiline field leaves scrolling to its form', () => {
  renderWithTheme(<TextField label="Not" multiline />)

  expect(screen.getByLabelText('Not')).toHaveProp('scrollEnabled', false)
})
