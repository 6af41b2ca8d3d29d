import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'
import type { StoryCard, StoryTag } from '../../src/lib/api/schema'
import type { FeedMode, Settings } from '../../src/store/profileSlice'
import { buildSettings, getTimeMinutesAgo } from './builders'
import { EDITOR_TOKEN, FakeServer } from './fakeServer'
import { createFakeServices } from './fakeServices'

interface EnvironmentOptions {
  /** False is a fresh install, which ignores every option but `stories`. */
  isOnboarded?: boolean
  /** What the server lists. */
  stories?: StoryCard[]
  settings?: Partial<Settings>
  followedTags?: StoryTag[]
  feedMode?: FeedMode
  /** Newest first. */
  savedStories?: StoryCard[]
  /** Newest first; also marked as read. */
  recentStories?: StoryCard[]
  /** The stored feed, fetched 30 minutes ago. */
  cachedStories?: StoryCard[]
  isEditor?: boolean
}

export type TestEnvironment = Awaited<ReturnType<typeof createEnvironment>>

/** Advances the fake timers, which lets requests, renders and storage writes finish. */
export async function advanceTime(durationMs = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export async function writeStoredSlice(name: string, state: object): Promise<void> {
  const fields = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } })
  const encodedFields = fields.map(([field, value]) => [field, JSON.stringify(value)])
  await AsyncStorage.setItem(`persist:${name}`, JSON.stringify(Object.fromEntries(encodedFields)))
}

/** Leaves the phone and the server as an earlier, fully synced launch would. */
async function seedReader(server: FakeServer, secureStorage, options: EnvironmentOptions) {
  const { followedTags = [], savedStories = [], recentStories = [], cachedStories = [] } = options
  const settings = buildSettings(options.settings)
  const savedItems = savedStories.map((story, index) => ({
    story,
    savedAt: getTimeMinutesAgo(index + 1),
  }))
  const recentItems = recentStories.map((story, index) => ({
    story,
    viewedAt: getTimeMinutesAgo(index + 1),
  }))

  const session = server.createSession()
  server.unlistedStories = [...savedStories, ...recentStories, ...cachedStories]
  server.profile.settings = settings
  for (const { slug } of followedTags) server.profile.tagSlugs.add(slug)
  for (const item of savedItems) server.profile.savedAtByStoryId.set(item.story.id, item.savedAt)
  for (const item of recentItems) server.profile.viewedAtByStoryId.set(item.story.id, item.viewedAt)

  await secureStorage.setItem('readerSession', JSON.stringify(session))
  if (options.isEditor) await secureStorage.setItem('editorToken', EDITOR_TOKEN)
  await writeStoredSlice('queue', { profileId: session.profileId })
  await writeStoredSlice('profile', {
    isOnboarded: true,
    settings,
    acceptedSettings: settings,
    followedTags,
    feedMode: options.feedMode,
  })
  await writeStoredSlice('saved', { items: savedItems })
  await writeStoredSlice('history', {
    recentItems,
    readStoryIds: recentStories.map(({ id }) => id),
  })
  if (cachedStories.length > 0) {
    await writeStoredSlice('feed', {
      cachedStories,
      fetchedAt: Date.parse(getTimeMinutesAgo(30)),
    })
  }
}

/** Creates a phone with its storage, and a server. Turns on fake timers. */
export async function createEnvironment(options: EnvironmentOptions = {}) {
  jest.useFakeTimers()
  // A storage write that the previous test left scheduled would overwrite the seeded state.
  jest.clearAllTimers()
  await AsyncStorage.clear()
  const server = new FakeServer()
  const services = createFakeServices(server.adapter)
  server.stories = options.stories ?? []
  if (options.isOnboarded ?? true) await seedReader(server, services.secureStorage, options)

  let isConnected = true
  const networkListeners = new Set<(state) => void>()
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener)
    listener({ isConnected })
    return () => networkListeners.delete(listener)
  })
  const appStateListeners = new Set<(state) => void>()
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })

  /** Switches airplane mode, before or after the launch. */
  async function setConnected(newIsConnected: boolean): Promise<void> {
    isConnected = newIsConnected
    server.isReachable = newIsConnected
    act(() => networkListeners.forEach((listener) => listener({ isConnected })))
    await advanceTime()
  }

  async function setAppState(appState: AppStateStatus): Promise<void> {
    act(() => appStateListeners.forEach((listener) => listener(appState)))
    await advanceTime()
  }

  return {
    server,
    services,
    setConnected,
    suspendApp: () => setAppState('background'),
    resumeApp: () => setAppState('active'),
  }
}
