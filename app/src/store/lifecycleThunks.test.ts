import AsyncStorage from '@react-native-async-storage/async-storage'
import { buildStoryCard, buildStoryCards, buildTag } from '../../tests/support/builders'
import { advanceTime, createEnvironment } from '../../tests/support/environment'
import { buildErrorReply } from '../../tests/support/fakeAdapter'
import { launchStore } from '../../tests/support/launchStore'
import { saveStory } from './libraryThunks'
import { resetLocalData } from './lifecycleThunks'
import { selectIsOnboarded } from './profileSlice'
import { completeOnboarding } from './profileThunks'
import { selectRefusalCode } from './statusSlice'

const INTERESTS = ['health', 'science', 'world']

function createReaderEnvironment() {
  const stories = buildStoryCards(2)
  return createEnvironment({
    stories,
    savedStories: stories,
    recentStories: stories,
    followedTags: [buildTag()],
    isEditor: true,
  })
}

function getSecureValues({ services }) {
  return Object.fromEntries(services.secureStorage.values)
}

test('a launch after a reinstall discards the surviving tokens', async () => {
  const environment = await createReaderEnvironment()
  await AsyncStorage.clear()

  await launchStore(environment)

  expect(getSecureValues(environment)).toEqual({})
})

test('a reset leaves no reader data in storage', async () => {
  const app = await launchStore(await createReaderEnvironment())

  await app.dispatch(resetLocalData())

  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify(storedValues)).not.toMatch(/story-|ulasim|profile-1|politics/)
  expect(selectIsOnboarded(app.getState())).toBe(false)
})

test('an online reset deletes the server profile and every token', async () => {
  const environment = await createReaderEnvironment()
  const app = await launchStore(environment)

  await app.dispatch(resetLocalData())

  expect(environment.server.profilesByToken.size).toBe(0)
  expect(getSecureValues(environment)).toEqual({})
})

test('an offline reset keeps only pendingDeletionToken until a later launch deletes the profile', async () => {
  const environment = await createReaderEnvironment()
  await environment.setConnected(false)
  const firstLaunch = await launchStore(environment)
  await firstLaunch.dispatch(resetLocalData())
  expect(getSecureValues(environment)).toEqual({ pendingDeletionToken: 'token-1' })
  firstLaunch.killApp()

  await environment.setConnected(true)
  await launchStore(environment)

  expect(environment.server.profilesByToken.size).toBe(0)
  expect(getSecureValues(environment)).toEqual({})
})

test('a 401 to the deletion discards the token and creates no session', async () => {
  const environment = await createReaderEnvironment()
  const app = await launchStore(environment)
  environment.server.profilesByToken.clear()

  await app.dispatch(resetLocalData())

  expect(getSecureValues(environment)).toEqual({})
  expect(environment.server.getRequests('POST /session/anonymous')).toEqual([])
})

test('a 503 to the deletion is retried', async () => {
  const environment = await createReaderEnvironment()
  environment.server.setReplyOnce('DELETE /profile', buildErrorReply(503, 'database_unavailable'))
  const app = await launchStore(environment)

  await app.dispatch(resetLocalData())
  await advanceTime(1000)

  expect(environment.server.profilesByToken.size).toBe(0)
})

test('onboarding after an offline reset gets a new, empty profile', async () => {
  const environment = await createReaderEnvironment()
  await environment.setConnected(false)
  const app = await launchStore(environment)
  await app.dispatch(resetLocalData())
  await app.dispatch(completeOnboarding(INTERESTS))

  await environment.setConnected(true)

  expect([...environment.server.profilesByToken.keys()]).toEqual(['token-2'])
  expect(app.getSavedIds()).toEqual([])
})

test('a reset rotates the install id', async () => {
  const environment = await createReaderEnvironment()
  const app = await launchStore(environment)

  await app.dispatch(resetLocalData())
  await app.dispatch(completeOnboarding(INTERESTS))

  const [oldEvent, newEvent] = environment.server.getRequests('POST /analytics')
  expect(newEvent.body.installId).not.toBe(oldEvent.body.installId)
})

test('a list that arrives after a reset is dropped', async () => {
  const environment = await createReaderEnvironment()
  const sendSavedList = environment.server.delayNextReply('GET /saved')
  const app = await launchStore(environment)
  await app.dispatch(resetLocalData())

  sendSavedList()
  await advanceTime()

  expect(app.getSavedIds()).toEqual([])
})

test('a save that gets 401 after a reset is not sent to a new session', async () => {
  const environment = await createReaderEnvironment()
  environment.server.setReplyOnce('PUT /saved/:id', buildErrorReply(401, 'unauthorized'))
  const sendReply = environment.server.delayNextReply('PUT /saved/:id')
  const app = await launchStore(environment)
  await app.dispatch(saveStory(buildStoryCard({ id: 'story-3' })))
  await app.dispatch(resetLocalData())

  sendReply()
  await advanceTime(5000)

  expect(environment.server.profilesByToken.size).toBe(0)
})

test('a reset that secureStorage fails is reported and keeps the data', async () => {
  const environment = await createEnvironment({ savedStories: buildStoryCards(1) })
  const app = await launchStore(environment)
  environment.services.secureStorage.setItem = () => Promise.reject(new Error('Keystore error'))

  await app.dispatch(resetLocalData())

  expect(selectRefusalCode(app.getState())).toBe('internal_error')
  expect(app.getSavedIds()).toEqual(['story-1'])
})
