import NetInfo from '@react-native-community/netinfo'
import { buildStoryCards, buildTag } from '../../tests/support/builders'
import { advanceTime, createEnvironment } from '../../tests/support/environment'
import { TIMEOUT_REPLY } from '../../tests/support/fakeAdapter'
import { launchStore } from '../../tests/support/launchStore'
import { refreshFeed } from './feedSlice'
import { toggleTagFollow, updateSettings } from './profileThunks'
import { selectIsOffline } from './statusSlice'
import { useRadar } from './storyListHooks'

describe('connectivity', () => {
  test('follows NetInfo', async () => {
    const environment = await createEnvironment()
    const app = await launchStore(environment)

    await environment.setConnected(false)
    expect(selectIsOffline(app.getState())).toBe(true)
    await environment.setConnected(true)

    expect(selectIsOffline(app.getState())).toBe(false)
  })

  test("turns off NetInfo's reachability polling", async () => {
    await launchStore(await createEnvironment())
    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall
    expect(configuration.reachabilityShouldRun()).toBe(false)
  })

  test('recovers from an unreachable server by itself and reloads failed reads', async () => {
    const environment = await createEnvironment({ stories: buildStoryCards(2) })
    environment.server.isReachable = false
    const app = await launchStore(environment)
    const radar = await app.renderStoreHook(useRadar, null)
    expect(selectIsOffline(app.getState())).toBe(true)

    environment.server.isReachable = true
    await advanceTime(1000)

    expect(selectIsOffline(app.getState())).toBe(false)
    expect(radar.result.current.items).toHaveLength(2)
    expect(app.getState().feed.stories).toHaveLength(2)
  })

  test('sends no further request once it has recovered', async () => {
    const environment = await createEnvironment()
    await launchStore(environment)
    await environment.setConnected(false)
    await environment.setConnected(true)
    await advanceTime(1000)
    const requestCount = environment.server.requests.length

    await advanceTime(600_000)

    expect(environment.server.requests).toHaveLength(requestCount)
  })

  test('does not report a slow server as offline', async () => {
    const environment = await createEnvironment()
    const app = await launchStore(environment)
    environment.server.setReply('GET /feed', TIMEOUT_REPLY)

    await app.dispatch(refreshFeed())

    expect(selectIsOffline(app.getState())).toBe(false)
  })
})

describe('feed reload', () => {
  test.each([
    ['PUT /profile', updateSettings({ categories: ['health', 'science', 'world'] })],
    ['POST /tags/:slug/follow', toggleTagFollow(buildTag())],
  ])('follows the answer to %s', async (route, action) => {
    const environment = await createEnvironment()
    const app = await launchStore(environment)
    const acceptChange = environment.server.delayNextReply(route)

    await app.dispatch(action)
    expect(environment.server.getRequests('GET /feed')).toHaveLength(1)
    acceptChange()
    await advanceTime()

    expect(environment.server.getRequests('GET /feed')).toHaveLength(2)
  })

  test('waits for a queued profile change when the reader refreshes', async () => {
    const environment = await createEnvironment()
    const app = await launchStore(environment)
    environment.server.delayNextReply('POST /tags/:slug/follow')

    await app.dispatch(toggleTagFollow(buildTag()), refreshFeed())

    expect(environment.server.getRequests('GET /feed')).toHaveLength(1)
  })

  test('does not follow a theme change', async () => {
    const environment = await createEnvironment()
    const app = await launchStore(environment)

    await app.dispatch(updateSettings({ theme: 'dark' }))

    expect(environment.server.getRequests('GET /feed')).toHaveLength(1)
  })

  test.each([
    [59, 1],
    [61, 2],
  ])('on resuming after %d minutes makes %d requests in total', async (minutes, expectedCount) => {
    const environment = await createEnvironment()
    await launchStore(environment)
    await advanceTime(minutes * 60_000)

    await environment.resumeApp()

    expect(environment.server.getRequests('GET /feed')).toHaveLength(expectedCount)
  })
})
