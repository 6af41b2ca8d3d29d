import { fireEvent, screen } from '@testing-library/react-native'
import { renderWithTheme } from '../../tests/renderWithTheme'
import { SwitchRow } from './SwitchRow'

test('pressing the row inverts its value', () => {
  const onValueChange = jest.fn()
  renderWithTheme(<SwitchRow title="Bildirimler" value onValueChange={onValueChange} />)

  fireEvent.press(screen.getByRole('switch', { name: 'Bildirimler', checked: true }))

  expect(onValueChange).toHaveBeenCalledWith(false)
})
