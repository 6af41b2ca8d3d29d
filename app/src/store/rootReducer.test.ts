import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'node:crypto'
import {
  buildArticlePreview,
  buildArticleSource,
  buildStoryCard,
  buildStoryCards,
} from '../../tests/support/builders'
import { createEnvironment, writeStoredSlice } from '../../tests/support/environment'
import { launchStore } from '../../tests/support/launchStore'
import storedStateVersion1 from '../../tests/support/storedStateVersion1.json'
import { createAppStore } from './createAppStore'
import { fetchNextFeedPage } from './feedSlice'
import { recordArticleView, recordStoryView, saveStory } from './libraryThunks'

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000
const ANDROID_TOTAL_LIMIT_BYTES = 6_000_000

function buildText(length) {
  return ''.padEnd(length, 'Şehir içi ulaşımda "yeni" dönem ')
}

function buildLongCard() {
  const url = 'https://gazete.example/'.padEnd(200, 'a')
  return buildStoryCard({
    id: randomUUID(),
    headline: buildText(160),
    summary: buildText(300),
    imageUrl: url,
    tags: Array(6).fill({ slug: 'sehir-ici-ulasim', label: 'Şehir İçi Ulaşım' }),
    representativeArticles: Array(3).fill(
      buildArticlePreview({
        id: randomUUID(),
        url,
        title: buildText(160),
        source: buildArticleSource({ id: randomUUID() }),
      }),
    ),
  })
}

test('a version 1 stored state opens whole', async () => {
  const { services } = await createEnvironment({ isOnboarded: false })
  for (const [name, state] of Object.entries(storedStateVersion1)) {
    await writeStoredSlice(name, state)
  }

  const { store, rehydration } = createAppStore(services)
  await rehydration

  expect(store.getState()).toMatchObject(storedStateVersion1)
})

test('an offline launch shows 100 cached stories and their fetch time', async () => {
  const environment = await createEnvironment({ stories: buildStoryCards(120) })
  jest.setSystemTime(1_800_000_000_000)
  const firstLaunch = await launchStore(environment)
  for (let page = 2; page <= 6; page++) await firstLaunch.dispatch(fetchNextFeedPage())
  firstLaunch.killApp()

  await environment.setConnected(false)
  const { feed } = (await launchStore(environment)).getState()

  expect(feed.stories).toHaveLength(100)
  expect(feed.fetchedAt).toBe(1_800_000_000_000)
})

test('a refresh of 20 new stories evicts only the 20 oldest of 100 cached ones', async () => {
  const stories = buildStoryCards(120)
  const environment = await createEnvironment({
    stories: stories.slice(0, 20),
    cachedStories: stories.slice(20),
  })
  const firstLaunch = await launchStore(environment)
  firstLaunch.killApp()
  await environment.setConnected(false)

  const { feed } = (await launchStore(environment)).getState()

  expect([feed.stories[0].id, feed.stories.at(-1).id]).toEqual(['story-1', 'story-100'])
})

test('the feed continues with the cached stories when its next page fails offline', async () => {
  const environment = await createEnvironment({
    stories: buildStoryCards(25),
    cachedStories: [buildStoryCard({ id: 'story-cached' })],
  })
  const app = await launchStore(environment)
  await environment.setConnected(false)

  await app.dispatch(fetchNextFeedPage())

  expect(app.getState().feed.stories.slice(20)).toMatchObject([{ id: 'story-cached' }])
})

test.each([
  ['truncated', '{"cachedStories":"[{\\"id\\":'],
  ['of the wrong type', '{"cachedStories":"[null]"}'],
])('a feed cache that is %s costs no saved story and no queued action', async (_name, value) => {
  const environment = await createEnvironment()
  await environment.setConnected(false)
  const firstLaunch = await launchStore(environment)
  await firstLaunch.dispatch(saveStory(buildStoryCard()))
  firstLaunch.killApp()
  await AsyncStorage.setItem('persist:feed', value)

  // redux-persist logs the value's error.
  const logSpy = jest.spyOn(console, 'log').mockImplementation()
  const secondLaunch = await launchStore(environment)
  logSpy.mockRestore()

  expect(secondLaunch.getState()).toMatchObject({
    feed: { stories: [] },
    saved: { items: [{ story: { id: 'story-1' } }] },
    queue: { actions: [{ kind: 'saveStory', storyId: 'story-1' }] },
  })
})

test("500 saved stories, 100 cached stories and 2,000 queued actions fit Android's limits", async () => {
  const stories = Array.from({ length: 500 }, buildLongCard)
  const environment = await createEnvironment({ cachedStories: stories.slice(0, 100) })
  await environment.setConnected(false)
  const app = await launchStore(environment)

  await app.dispatch(
    ...stories.flatMap((story) => [
      saveStory(story),
      recordStoryView(story),
      recordArticleView(story.id, randomUUID()),
      recordArticleView(story.id, randomUUID()),
    ]),
  )

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  const byteCounts = entries.map(([, value]) => Buffer.byteLength(value))
  expect(await AsyncStorage.getItem('persist:saved')).toContain(stories[499].id)
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES)
  expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(ANDROID_TOTAL_LIMIT_BYTES)
})
