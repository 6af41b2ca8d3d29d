import { fireEvent, screen } from '@testing-library/react-native'
import { advanceTime, createEnvironment } from './environment'

/** A signed-in editor, whose console lists `server.stories` and `sources`. */
export async function createEditorEnvironment({
  stories = [],
  sources = [],
  isEditor = true,
} = {}) {
  const environment = await createEnvironment({ stories, isEditor })
  const { server } = environment
  server.setReply('GET /editor/stories', ({ params }) => ({
    items: server.stories.filter(({ headline }) => headline.includes(params.search)),
    nextCursor: null,
  }))
  server.setReply('GET /editor/sources', { items: sources })
  return environment
}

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
