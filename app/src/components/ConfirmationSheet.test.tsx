import { fireEvent, screen, within } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import { renderWithTheme } from '../../tests/renderWithTheme'
import { ConfirmationSheet } from './ConfirmationSheet'

jest.mock('expo-router', () => ({ useIsFocused: () => true }))

function renderSheet({ busy }) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() }
  renderWithTheme(
    <ConfirmationSheet
      visible
      title="Silinsin mi?"
      message="Geri alınamaz."
      confirmLabel="Sil"
      busy={busy}
      {...callbacks}
    />,
  )
  return callbacks
}

test('the confirm button confirms', () => {
  const { onConfirm } = renderSheet({ busy: false })

  fireEvent.press(screen.getByRole('button', { name: 'Sil' }))

  expect(onConfirm).toHaveBeenCalledTimes(1)
})

test('the buttons do not scroll with the message', () => {
  renderSheet({ busy: false })

  const scrollView = within(screen.UNSAFE_getByType(ScrollView))

  expect(scrollView.getByText('Geri alınamaz.')).toBeOnTheScreen()
  expect(scrollView.queryAllByRole('button')).toEqual([])
})

test("Android's back button cancels", () => {
  const { onCancel } = renderSheet({ busy: false })

  fireEvent(screen.getByText('Silinsin mi?'), 'requestClose')

  expect(onCancel).toHaveBeenCalledTimes(1)
})

test('a request in flight cannot be confirmed again', () => {
  renderSheet({ busy: true })

  expect(screen.getByRole('button', { name: 'Sil', busy: true })).toBeDisabled()
})

test('the backdrop does not cancel a request in flight', () => {
  const { onCancel } = renderSheet({ busy: true })

  fireEvent.press(screen.getByRole('button', { name: 'Kapat' }))

  expect(onCancel).not.toHaveBeenCalled()
})
