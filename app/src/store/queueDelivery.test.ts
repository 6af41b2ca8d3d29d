import { buildStoryCard, buildStoryCards, buildTag } from '../../tests/support/builders'
import { advanceTime, createEnvironment } from '../../tests/support/environment'
import { buildErrorReply, TIMEOUT_REPLY } from '../../tests/support/fakeAdapter'
import { launchStore } from '../../tests/support/launchStore'
import { clearRecentStories, recordStoryView, saveStory, unsaveStory } from './libraryThunks'
import { selectFollowedTags, selectSettings, selectThemePreference } from './profileSlice'
import { toggleTagFollow, updateSettings } from './profileThunks'
import { selectRefusalCode } from './statusSlice'

const story = buildStoryCard()
const refusal = buildErrorReply(422, 'invalid_input')

describe('delivery', () => {
  test('sends offline changes in order after reconnection', async () => {
    const environment = await createEnvironment({
      stories: [story],
      settings: { analyticsOptOut: true },
    })
    await environment.setConnected(false)
    const app = await launchStore(environment)
    await app.dispatch(
      saveStory(story),
      toggleTagFollow(buildTag()),
      recordStoryView(story),
      clearRecentStories(),
      updateSettings({ theme: 'dark' }),
      unsaveStory('story-1'),
    )

    await environment.setConnected(true)

    const routes = environment.server.requests.map((request) => request.route)
    expect(routes.filter((route) => !route.startsWith('GET'))).toEqual([
      'PUT /saved/story-1',
      'POST /tags/ulasim/follow',
      'POST /views',
      'DELETE /views/recent',
      'PUT /profile',
      'DELETE /saved/story-1',
    ])
  })

  test('delivers each action of a full queue once after a restart', async () => {
    const stories = buildStoryCards(500)
    const environment = await createEnvironment({ stories })
    await environment.setConnected(false)
    const firstLaunch = await launchStore(environment)
    await firstLaunch.dispatch(...stories.map((card) => saveStory(card)))
    firstLaunch.killApp()

    await environment.setConnected(true)
    const secondLaunch = await launchStore(environment)

    expect(environment.server.getRequests('PUT /saved/:id')).toHaveLength(500)
    expect(secondLaunch.getSavedIds()).toHaveLength(500)
    expect(secondLaunch.getState().queue.actions).toEqual([])
  })

  test('increases changedAt after the clock is set back', async () => {
    const environment = await createEnvironment({ stories: [story] })
    const app = await launchStore(environment)
    jest.setSystemTime(new Date('2026-03-01T12:00:00Z'))
    await app.dispatch(saveStory(story))

    jest.setSystemTime(new Date('2026-03-01T11:00:00Z'))
    await app.dispatch(unsaveStory('story-1'))

    const [request] = environment.server.getRequests('DELETE /saved/:id')
    expect(request.params).toEqual({ changedAt: '2026-03-01T12:00:00.001Z' })
  })

  test('retries a view with the same id', async () => {
    const environment = await createEnvironment({ stories: [story] })
    environment.server.setReplyOnce('POST /views', TIMEOUT_REPLY)
    const app = await launchStore(environment)

    await app.dispatch(recordStoryView(story))
    await advanceTime(1000)

    const [firstAttempt, secondAttempt] = environment.server.getRequests('POST /views')
    expect(firstAttempt.body.id).toMatch(/^[0-9a-f-]{36}$/)
    expect(secondAttempt.body).toEqual(firstAttempt.body)
  })

  test.each([408, 429, 500, 503])('retries a save after status %d', async (status) => {
    const environment = await createEnvironment({ stories: [story] })
    environment.server.setReplyOnce('PUT /saved/:id', buildErrorReply(status, 'internal_error'))
    const app = await launchStore(environment)

    await app.dispatch(saveStory(story))
    await advanceTime(1000)

    expect(environment.server.getSavedStoryIds()).toEqual(['story-1'])
    expect(selectRefusalCode(app.getState())).toBeNull()
  })

  test('doubles the retry delay up to 30 seconds', async () => {
    const environment = await createEnvironment({ stories: [story] })
    const attemptTimes = []
    environment.server.setReply('PUT /saved/:id', () => {
      attemptTimes.push(Date.now())
      return buildErrorReply(503, 'database_unavailable')
    })
    const app = await launchStore(environment)

    await app.dispatch(saveStory(story))
    await advanceTime(100_000)

    const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index])
    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000])
  })
})

describe('refusal', () => {
  async function launchWithRefusal(pattern, options = {}) {
    const environment = await createEnvironment({ stories: buildStoryCards(2), ...options })
    environment.server.setReplyOnce(pattern, refusal)
    return launchStore(environment)
  }

  test('rolls back a save and reports the code', async () => {
    const app = await launchWithRefusal('PUT /saved/:id')
    await app.dispatch(saveStory(story))
    expect(app.getSavedIds()).toEqual([])
    expect(selectRefusalCode(app.getState())).toBe('invalid_input')
  })

  test('does not block the following action', async () => {
    const app = await launchWithRefusal('PUT /saved/story-1')
    await app.dispatch(saveStory(story), saveStory(buildStoryCard({ id: 'story-2' })))
    expect(app.getSavedIds()).toEqual(['story-2'])
    expect(app.getState().queue.actions).toEqual([])
  })

  test('restores an unsaved story', async () => {
    const app = await launchWithRefusal('DELETE /saved/:id', { savedStories: [story] })
    await app.dispatch(unsaveStory('story-1'))
    expect(app.getSavedIds()).toEqual(['story-1'])
  })

  test('restores the cleared recent list', async () => {
    const app = await launchWithRefusal('DELETE /views/recent', { recentStories: [story] })
    await app.dispatch(clearRecentStories())
    expect(app.getRecentIds()).toEqual(['story-1'])
  })

  test('rolls back a follow', async () => {
    const app = await launchWithRefusal('POST /tags/:slug/follow')
    await app.dispatch(toggleTagFollow(buildTag()))
    expect(selectFollowedTags(app.getState())).toEqual([])
  })

  test('rolls back an unfollow', async () => {
    const app = await launchWithRefusal('DELETE /tags/:slug/follow', { followedTags: [buildTag()] })
    await app.dispatch(toggleTagFollow(buildTag()))
    expect(selectFollowedTags(app.getState())).toEqual([{ slug: 'ulasim', label: 'Ulaşım' }])
  })

  test('rolls back settings', async () => {
    const app = await launchWithRefusal('PUT /profile', { settings: { theme: 'light' } })
    await app.dispatch(updateSettings({ theme: 'dark' }))
    expect(selectThemePreference(app.getState())).toBe('light')
  })

  test('keeps a later change of the same value', async () => {
    const app = await launchWithRefusal('PUT /profile')
    await app.dispatch(updateSettings({ theme: 'dark' }), updateSettings({ theme: 'light' }))
    expect(selectThemePreference(app.getState())).toBe('light')
  })

  test('never revokes the analytics opt-out', async () => {
    const app = await launchWithRefusal('PUT /profile')
    await app.dispatch(updateSettings({ analyticsOptOut: true }))
    expect(selectSettings(app.getState()).analyticsOptOut).toBe(true)
  })
})
