import {
  buildArticle,
  buildStoryCard,
  buildStoryCards,
  buildStoryDetail,
} from '../../tests/support/builders'
import { advanceTime, createEnvironment } from '../../tests/support/environment'
import { buildErrorReply } from '../../tests/support/fakeAdapter'
import { launchStore } from '../../tests/support/launchStore'
import { selectIsArticleRead, selectIsStoryRead } from './historySlice'
import { useAppSelector } from './hooks'
import {
  recordArticleView,
  recordStoryView,
  restoreSavedStory,
  saveStory,
  unsaveStory,
} from './libraryThunks'
import { selectIsStorySaved, selectSavedStories } from './savedSlice'
import { selectRefusalCode } from './statusSlice'

const story = buildStoryCard()

describe('saved stories', () => {
  test('an offline save appears once before and after the sync', async () => {
    const environment = await createEnvironment({ stories: [story] })
    await environment.setConnected(false)
    const app = await launchStore(environment)

    await app.dispatch(saveStory(story), saveStory(story))
    expect(app.getSavedIds()).toEqual(['story-1'])
    await environment.setConnected(true)

    expect(app.getSavedIds()).toEqual(['story-1'])
    expect(environment.server.getRequests('PUT /saved/:id')).toHaveLength(1)
  })

  test('a refresh during a save in flight keeps the save', async () => {
    const environment = await createEnvironment({ stories: [story] })
    environment.server.setReply('PUT /saved/:id', () => new Promise(() => undefined))
    const app = await launchStore(environment)
    await app.dispatch(saveStory(story))

    await environment.resumeApp()

    expect(app.getSavedIds()).toEqual(['story-1'])
  })

  test('a list requested before a save does not revert it', async () => {
    const environment = await createEnvironment({ stories: [story] })
    const sendEmptyList = environment.server.delayNextReply('GET /saved')
    const app = await launchStore(environment)
    await app.dispatch(saveStory(story))

    sendEmptyList()
    await advanceTime()

    expect(app.getSavedIds()).toEqual(['story-1'])
  })

  test.each([
    ['online', true],
    ['offline', false],
  ])('the 501st save is refused %s', async (_name, isConnected) => {
    const environment = await createEnvironment({ savedStories: buildStoryCards(499) })
    await environment.setConnected(isConnected)
    const app = await launchStore(environment)

    await app.dispatch(
      saveStory(buildStoryCard({ id: 'story-500' })),
      saveStory(buildStoryCard({ id: 'story-501' })),
    )

    expect(app.getSavedIds()).toHaveLength(500)
    expect(selectRefusalCode(app.getState())).toBe('saved_limit_reached')
    await environment.setConnected(true)
    expect(environment.server.getRequests('PUT /saved/:id')).toMatchObject([{ id: 'story-500' }])
  })

  test("a save beyond the server's cap is rolled back", async () => {
    const environment = await createEnvironment({ stories: [story] })
    environment.server.setReply('PUT /saved/:id', buildErrorReply(409, 'saved_limit_reached'))
    const app = await launchStore(environment)
    environment.server.delayNextReply('GET /saved')

    await app.dispatch(saveStory(story))

    expect(app.getSavedIds()).toEqual([])
    expect(selectRefusalCode(app.getState())).toBe('saved_limit_reached')
  })

  test('an undone removal keeps its index after a refresh', async () => {
    const environment = await createEnvironment({ savedStories: buildStoryCards(3) })
    const app = await launchStore(environment)
    const removedItem = selectSavedStories(app.getState())[1]

    await app.dispatch(unsaveStory('story-2'), restoreSavedStory(removedItem))
    await environment.resumeApp()

    expect(app.getSavedIds()).toEqual(['story-1', 'story-2', 'story-3'])
  })

  test('a story detail is stored without its articles', async () => {
    const app = await launchStore(await createEnvironment())
    await app.dispatch(saveStory(buildStoryDetail({ articles: [buildArticle()] })))
    expect(selectSavedStories(app.getState())[0].story).not.toHaveProperty('articles')
  })

  test('a save re-renders only the subscriber of that story', async () => {
    const app = await launchStore(await createEnvironment({ stories: buildStoryCards(2) }))
    const renderedIds = []
    function useIsSaved(storyId) {
      renderedIds.push(storyId)
      return useAppSelector((state) => selectIsStorySaved(state, storyId))
    }
    await app.renderStoreHook(useIsSaved, 'story-1')
    await app.renderStoreHook(useIsSaved, 'story-2')

    await app.dispatch(saveStory(story))

    expect(renderedIds).toEqual(['story-1', 'story-2', 'story-1'])
  })
})

describe('history', () => {
  test('keeps the newest 50 of 51 viewed stories', async () => {
    const app = await launchStore(await createEnvironment())

    await app.dispatch(...buildStoryCards(51).map(recordStoryView))

    const recentIds = app.getRecentIds()
    expect([recentIds.length, recentIds[0], recentIds[49]]).toEqual([50, 'story-51', 'story-2'])
  })

  test('keeps the read mark of a story that left the recent list', async () => {
    const app = await launchStore(await createEnvironment())
    await app.dispatch(...buildStoryCards(51).map(recordStoryView))
    expect(selectIsStoryRead(app.getState(), 'story-1')).toBe(true)
  })

  test('moves a story that is viewed again to the top', async () => {
    const app = await launchStore(await createEnvironment({ recentStories: buildStoryCards(2) }))
    await app.dispatch(recordStoryView(buildStoryCard({ id: 'story-2' })))
    expect(app.getRecentIds()).toEqual(['story-2', 'story-1'])
  })

  test('sends an article view with its article id and marks it as read', async () => {
    const environment = await createEnvironment()
    const app = await launchStore(environment)

    await app.dispatch(recordArticleView('story-1', 'article-7'))

    expect(environment.server.getRequests('POST /views')).toMatchObject([
      { body: { storyId: 'story-1', articleId: 'article-7' } },
    ])
    expect(selectIsArticleRead(app.getState(), 'article-7')).toBe(true)
  })
})
