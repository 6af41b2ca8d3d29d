import { fireEvent, screen } from '@testing-library/react-native'
import { advanceTime } from './environment'

/** Presses the element with this accessibility role and name, and lets its effects finish. */
export async function pressElement(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}
