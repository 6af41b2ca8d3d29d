import {
  buildArticle,
  buildArticlePreview,
  buildStoryCard,
  buildStoryCards,
  buildStoryDetail,
} from '../../tests/support/builders'
import { createEnvironment } from '../../tests/support/environment'
import { launchStore } from '../../tests/support/launchStore'
import { useArticle, useStory } from './storyHooks'
import { useCategoryFeed, useRadar } from './storyListHooks'

test.each(['cachedStories', 'savedStories', 'recentStories'])(
  'a story in %s opens offline',
  async (listName) => {
    const environment = await createEnvironment({ [listName]: [buildStoryCard()] })
    await environment.setConnected(false)
    const app = await launchStore(environment)

    const { result } = await app.renderStoreHook(useStory, 'story-1')

    expect(result.current).toMatchObject({
      story: { id: 'story-1' },
      articles: undefined,
      error: { code: 'offline' },
    })
  },
)

test.each([
  ['the Radar', useRadar],
  ['a category feed', useCategoryFeed],
])('a story from %s opens before its request is answered', async (_name, useList) => {
  const environment = await createEnvironment()
  const app = await launchStore(environment)
  environment.server.stories = [buildStoryCard()]
  environment.server.delayNextReply('GET /stories/:id')
  await app.renderStoreHook(useList, 'agenda')

  const { result } = await app.renderStoreHook(useStory, 'story-1')

  expect(result.current).toMatchObject({ story: { id: 'story-1' }, isLoading: true })
})

test('opening a story records one view', async () => {
  const environment = await createEnvironment({
    stories: [buildStoryDetail({ articles: [buildArticle()] })],
  })
  const app = await launchStore(environment)

  const { result } = await app.renderStoreHook(useStory, 'story-1')

  expect(result.current.articles).toHaveLength(1)
  expect(environment.server.getRequests('POST /views')).toMatchObject([
    { body: { storyId: 'story-1', articleId: null } },
  ])
})

test('reopening a story shows a change made since the last opening', async () => {
  const environment = await createEnvironment({ stories: [buildStoryDetail()] })
  const app = await launchStore(environment)
  const firstOpening = await app.renderStoreHook(useStory, 'story-1')
  firstOpening.unmount()
  environment.server.stories = [buildStoryDetail({ headline: 'Düzeltilmiş başlık' })]

  const { result } = await app.renderStoreHook(useStory, 'story-1')

  expect(result.current.story.headline).toBe('Düzeltilmiş başlık')
})

test.each([
  ['story-9', ['story-9', 'story-2']],
  ['story-2', ['story-2']],
])('a story merged into %s is re-keyed in every list', async (targetId, expectedIds) => {
  const stories = buildStoryCards(2)
  const environment = await createEnvironment({
    stories,
    savedStories: stories,
    recentStories: stories,
  })
  environment.server.setReply('GET /stories/story-1', buildStoryDetail({ id: targetId }))
  const app = await launchStore(environment)

  const { result } = await app.renderStoreHook(useStory, 'story-1')

  expect(result.current.story.id).toBe(targetId)
  expect(app.getSavedIds()).toEqual(expectedIds)
  expect(app.getRecentIds()).toEqual(expectedIds)
  expect(app.getState().feed.stories.map((story) => story.id)).toEqual(expectedIds)
})

test('an article of a cached card is found offline', async () => {
  const story = buildStoryCard({ representativeArticles: [buildArticlePreview()] })
  const environment = await createEnvironment({ cachedStories: [story] })
  await environment.setConnected(false)
  const app = await launchStore(environment)

  const { result } = await app.renderStoreHook(() => useArticle('story-1', 'article-1'))

  expect(result.current.article.url).toBe('https://gazete.example/article-1')
})
