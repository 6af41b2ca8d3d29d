import { act, fireEvent, screen } from '@testing-library/react-native'
import { advanceTime } from './environment'

export async function pullToRefresh(testId = 'story-list'): Promise<void> {
  act(() => screen.getByTestId(testId).props.refreshControl.props.onRefresh())
  await advanceTime()
}

export async function scrollToEnd(): Promise<void> {
  fireEvent(screen.getByTestId('story-list'), 'endReached')
  await advanceTime()
}

/** Includes the rows that the list has not mounted. */
export function getListedStoryIds(): string[] {
  return screen.getByTestId('story-list').props.data.map((story) => story.id)
}
