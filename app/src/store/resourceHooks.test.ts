import { advanceTime, createEnvironment } from '../../tests/support/environment'
import { launchStore } from '../../tests/support/launchStore'
import { recordArticleView } from './libraryThunks'
import { usePerspective, useTagSearch } from './resourceHooks'

test('the perspective reloads only after a queued article view is delivered', async () => {
  const environment = await createEnvironment()
  const app = await launchStore(environment)
  const { result } = await app.renderStoreHook(usePerspective)
  const acceptView = environment.server.delayNextReply('POST /views')
  environment.server.setReply('GET /perspective', { openCount: 1, analysis: null })

  await app.dispatch(recordArticleView('story-1', 'article-1'))
  expect(result.current.data.openCount).toBe(0)
  acceptView()
  await advanceTime()

  expect(result.current.data.openCount).toBe(1)
})

test('tag search sends nothing for one character', async () => {
  const environment = await createEnvironment()
  const app = await launchStore(environment)

  const { result } = await app.renderStoreHook(useTagSearch, ' u ')
  await advanceTime(1000)

  expect(result.current).toBeNull()
  expect(environment.server.getRequests('GET /tags')).toEqual([])
})

test('tag search sends only the prefix at which typing paused', async () => {
  const environment = await createEnvironment()
  const app = await launchStore(environment)
  const { rerender } = await app.renderStoreHook(useTagSearch, '')

  rerender('ul')
  await advanceTime(100)
  rerender('ula')
  await advanceTime(250)
  await advanceTime()

  expect(environment.server.getRequests('GET /tags')).toMatchObject([{ params: { prefix: 'ula' } }])
})
