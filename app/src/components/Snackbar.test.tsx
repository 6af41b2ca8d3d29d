import { act, fireEvent, screen } from '@testing-library/react-native'
import { useEffect } from 'react'
import { renderWithTheme } from '../../tests/renderWithTheme'
import { SnackbarProvider, useSnackbar } from './Snackbar'

jest.useFakeTimers()

function renderSnackbar(options) {
  function Trigger() {
    const showSnackbar = useSnackbar()
    useEffect(() => showSnackbar(options), [showSnackbar])
    return null
  }
  renderWithTheme(
    <SnackbarProvider>
      <Trigger />
    </SnackbarProvider>,
  )
}

test('a message disappears after four seconds', () => {
  renderSnackbar({ message: 'Kaydedildi' })
  expect(screen.getByText('Kaydedildi')).toBeOnTheScreen()

  act(() => jest.advanceTimersByTime(4000))

  expect(screen.queryByText('Kaydedildi')).toBeNull()
})

test('undo runs once and dismisses the message', () => {
  const onUndo = jest.fn()
  renderSnackbar({ message: 'Kaydedildi', onUndo })

  fireEvent.press(screen.getByRole('button', { name: 'Geri al' }))

  expect(onUndo).toHaveBeenCalledTimes(1)
  expect(screen.queryByText('Kaydedildi')).toBeNull()
})
