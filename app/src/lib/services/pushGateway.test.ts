import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { createPushGateway } from './pushGateway'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}))

afterEach(() => jest.restoreAllMocks())

function buildResponse(data) {
  return { notification: { request: { identifier: 'notification-1', content: { data } } } }
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response)
}

function subscribeToOpens() {
  const storyIds = []
  createPushGateway().onOpen((storyId) => storyIds.push(storyId))
  return storyIds
}

test('shows a notification that arrives in the foreground', async () => {
  createPushGateway()

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true })
})

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(permission)

  expect(await createPushGateway().getPermissionStatus()).toBe(expected)
})

describe('register', () => {
  test('prefixes the native token with its platform', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: true })
    Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'ios', data: 'a1b2' })

    expect(await createPushGateway().register()).toBe('ios:a1b2')
  })

  test('does not request a permission that is already granted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: true })
    Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: 'android', data: 'a1b2' })

    expect(await createPushGateway().register()).toBe('android:a1b2')
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
  })

  test('returns null when the permission is denied', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false })

    expect(await createPushGateway().register()).toBeNull()
  })

  test('returns null when the token request rejects', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: true })
    Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'))

    expect(await createPushGateway().register()).toBeNull()
  })

  test('creates the Android channel before it prompts', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false })

    await createPushGateway().register()

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder
    expect(channelCallIndex).toBeLessThan(promptCallIndex)
  })
})

describe('onOpen', () => {
  test('reports a tap while the app runs', () => {
    const storyIds = subscribeToOpens()

    emitResponse(buildResponse({ storyId: 'story-1' }))

    expect(storyIds).toEqual(['story-1'])
  })

  test('reports the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      buildResponse({ storyId: 'story-1' }),
    )

    expect(subscribeToOpens()).toEqual(['story-1'])
  })

  test('clears the launch response after reading it', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      buildResponse({ storyId: 'story-1' }),
    )

    subscribeToOpens()

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
  })

  test('reports a launch tap once when it also arrives as an event', () => {
    const response = buildResponse({ storyId: 'story-1' })
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response)
    const storyIds = subscribeToOpens()

    emitResponse(response)

    expect(storyIds).toEqual(['story-1'])
  })

  test('ignores a notification without a story id', () => {
    const storyIds = subscribeToOpens()

    emitResponse(buildResponse({}))

    expect(storyIds).toEqual([])
  })

  test('removes the native listener on unsubscribe', () => {
    const remove = jest.fn()
    Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove })
    const unsubscribe = createPushGateway().onOpen(jest.fn())

    unsubscribe()

    expect(remove).toHaveBeenCalledTimes(1)
  })
})
