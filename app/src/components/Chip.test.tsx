import { screen } from '@testing-library/react-native'
import { renderWithTheme } from '../../tests/renderWithTheme'
import { Chip } from './Chip'

test('a selected chip is a checked checkbox', () => {
  renderWithTheme(<Chip label="Spor" selected onPress={jest.fn()} />)

  expect(screen.getByRole('checkbox', { name: 'Spor' })).toBeChecked()
})

test('a chip without a selection state is a button', () => {
  renderWithTheme(<Chip label="Birleştir" onPress={jest.fn()} />)

  expect(screen.getByRole('button', { name: 'Birleştir' })).toBeOnTheScreen()
})
