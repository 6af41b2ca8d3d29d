import { fireEvent, screen } from '@testing-library/react-native'
import { advanceTime } from './environment'

/** Types into a field, then waits for the search debounce and for its request. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime(300)
  await advanceTime()
}

/** The error or hint that belongs to a field. */
export function getFieldMessage(label: string): string | undefined {
  return screen.getByLabelText(label).props.accessibilityHint
}
