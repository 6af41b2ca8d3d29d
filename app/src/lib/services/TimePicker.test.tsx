import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { renderWithTheme } from '../../../tests/renderWithTheme'
import { TimePicker } from './TimePicker'

afterEach(() => jest.restoreAllMocks())

/** Returns the props of the inline iOS picker or of the Android dialog. */
function openNativePicker(props) {
  renderWithTheme(<TimePicker label="Başlangıç" onChange={jest.fn()} {...props} />)
  if (Platform.OS === 'ios') return screen.getByLabelText('Başlangıç').props
  fireEvent.press(screen.getByRole('button'))
  return DateTimePickerAndroid.open.mock.lastCall[0]
}

test('starts at the given local time', () => {
  const { value } = openNativePicker({ value: '23:30' })

  expect([value.getHours(), value.getMinutes()]).toEqual([23, 30])
})

test('reports the chosen time as HH:mm', () => {
  const onChange = jest.fn()

  openNativePicker({ value: '23:30', onChange }).onValueChange({}, new Date(2027, 0, 4, 7, 5))

  expect(onChange).toHaveBeenCalledWith('07:05')
})

test('opens a 24-hour dialog on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android')

  expect(openNativePicker({ value: '23:30' }).is24Hour).toBe(true)
})
