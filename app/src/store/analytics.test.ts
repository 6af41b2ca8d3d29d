import { buildStoryCard, buildTag } from '../../tests/support/builders'
import { advanceTime, createEnvironment } from '../../tests/support/environment'
import { buildErrorReply } from '../../tests/support/fakeAdapter'
import { launchStore } from '../../tests/support/launchStore'
import { trackEvent } from './analytics'
import { recordArticleView, recordStoryView, saveStory } from './libraryThunks'
import { toggleTagFollow, updateSettings } from './profileThunks'
import { selectRefusalCode } from './statusSlice'

const story = buildStoryCard()
const trackedActions = [
  recordStoryView(story),
  recordArticleView('story-1', 'article-1'),
  saveStory(story),
  toggleTagFollow(buildTag()),
  trackEvent('story_shared'),
]

function getEventNames({ server }) {
  return server.getRequests('POST /analytics').map((request) => request.body.name)
}

test('sends one event for each tracked action', async () => {
  const environment = await createEnvironment()
  const app = await launchStore(environment)

  await app.dispatch(...trackedActions)

  expect(getEventNames(environment)).toEqual([
    'app_opened',
    'story_opened',
    'article_opened',
    'story_saved',
    'tag_followed',
    'story_shared',
  ])
})

test('an event carries the install id and no token', async () => {
  const environment = await createEnvironment()
  await launchStore(environment)

  const [{ token, body }] = environment.server.getRequests('POST /analytics')
  expect(token).toBeNull()
  expect(body).toEqual({ name: 'app_opened', installId: expect.stringMatching(/^[0-9a-f-]{36}$/) })
})

test('a stored opt-out sends nothing', async () => {
  const environment = await createEnvironment({ settings: { analyticsOptOut: true } })
  const app = await launchStore(environment)

  await app.dispatch(...trackedActions)

  expect(getEventNames(environment)).toEqual([])
})

test('an opt-out applies before the server has it', async () => {
  const environment = await createEnvironment()
  const app = await launchStore(environment)

  await app.dispatch(updateSettings({ analyticsOptOut: true }), ...trackedActions)

  expect(getEventNames(environment)).toEqual(['app_opened'])
})

test('a failed event is dropped without a message', async () => {
  const environment = await createEnvironment()
  environment.server.setReply('POST /analytics', buildErrorReply(429, 'rate_limited'))

  const app = await launchStore(environment)
  await advanceTime(60_000)

  expect(getEventNames(environment)).toEqual(['app_opened'])
  expect(selectRefusalCode(app.getState())).toBeNull()
})
