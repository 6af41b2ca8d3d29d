import { buildStoryCards, buildTag } from '../../tests/support/builders'
import { advanceTime, createEnvironment } from '../../tests/support/environment'
import { buildErrorReply } from '../../tests/support/fakeAdapter'
import { launchStore } from '../../tests/support/launchStore'
import { selectIsOnboarded } from './profileSlice'
import { completeOnboarding } from './profileThunks'

const SAVED_IDS = ['story-1', 'story-2', 'story-3']

async function createEnvironmentWithDeletedProfile() {
  const environment = await createEnvironment({
    savedStories: buildStoryCards(3),
    recentStories: buildStoryCards(2),
    followedTags: [buildTag()],
    settings: { theme: 'dark' },
  })
  environment.server.profilesByToken.clear()
  return environment
}

test('sends nothing before onboarding', async () => {
  const environment = await createEnvironment({ isOnboarded: false })
  await launchStore(environment)
  expect(environment.server.requests).toEqual([])
})

test('finishes onboarding offline and uploads the interests once after reconnection', async () => {
  const environment = await createEnvironment({ isOnboarded: false, stories: buildStoryCards(2) })
  await environment.setConnected(false)
  const app = await launchStore(environment)

  await app.dispatch(completeOnboarding(['health', 'science', 'world']))
  expect(selectIsOnboarded(app.getState())).toBe(true)
  await environment.setConnected(true)

  expect(environment.server.getRequests('PUT /profile')).toMatchObject([
    { token: 'token-1', body: { categories: ['health', 'science', 'world'] } },
  ])
  expect(app.getState().feed.stories).toHaveLength(2)
})

test('parallel 401s create one session and keep every saved story', async () => {
  const environment = await createEnvironmentWithDeletedProfile()
  const { server } = environment

  const app = await launchStore(environment)

  expect(server.requests.filter((request) => request.token === 'token-1')).toHaveLength(3)
  expect(server.getRequests('POST /session/anonymous')).toMatchObject([{ token: null }])
  expect(app.getSavedIds()).toEqual(SAVED_IDS)
  expect(server.getSavedStoryIds()).toEqual(SAVED_IDS)
})

test('a new session keeps the recent list', async () => {
  const app = await launchStore(await createEnvironmentWithDeletedProfile())
  expect(app.getRecentIds()).toEqual(['story-1', 'story-2'])
})

test('a new session receives the settings and tags before any read', async () => {
  const environment = await createEnvironmentWithDeletedProfile()

  await launchStore(environment)

  const requests = environment.server.requests.filter((request) => request.token === 'token-2')
  expect(requests.slice(0, 2)).toMatchObject([
    { route: 'PUT /profile', body: { theme: 'dark' } },
    { route: 'POST /tags/ulasim/follow' },
  ])
})

test('uploads at the next launch if the app was killed right after the new session', async () => {
  const environment = await createEnvironmentWithDeletedProfile()
  const session = JSON.stringify(environment.server.createSession())
  await environment.services.secureStorage.setItem('readerSession', session)

  const app = await launchStore(environment)

  expect(app.getSavedIds()).toEqual(SAVED_IDS)
  expect(environment.server.getSavedStoryIds()).toEqual(SAVED_IDS)
})

test('resumes an upload that a killed app left unfinished', async () => {
  const environment = await createEnvironmentWithDeletedProfile()
  environment.server.delayNextReply('PUT /saved/story-1')
  const firstLaunch = await launchStore(environment)
  firstLaunch.killApp()

  const secondLaunch = await launchStore(environment)

  expect(secondLaunch.getSavedIds()).toEqual(SAVED_IDS)
  expect(environment.server.getSavedStoryIds()).toEqual(SAVED_IDS)
})

test('retries a request only once after a 401', async () => {
  const environment = await createEnvironment()
  environment.server.setReply('GET /feed', buildErrorReply(401, 'unauthorized'))

  const app = await launchStore(environment)
  await advanceTime(60_000)

  expect(environment.server.getRequests('GET /feed')).toHaveLength(2)
  expect(app.getState().feed.firstPageError.code).toBe('unauthorized')
})

test.each([
  [429, 'rate_limited'],
  [404, 'not_found'],
])('keeps every saved story if session creation answers %d', async (status, code) => {
  const environment = await createEnvironmentWithDeletedProfile()
  environment.server.setReplyOnce('POST /session/anonymous', buildErrorReply(status, code))

  const app = await launchStore(environment)
  await advanceTime(1000)

  expect(app.getSavedIds()).toEqual(SAVED_IDS)
  expect(environment.server.getSavedStoryIds()).toEqual(SAVED_IDS)
})
