import { createEnvironment } from './environment'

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
