import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { strings } from '../../i18n/tr'
import type { PushGateway, PushPermissionStatus } from './types'

/** Must equal the `channel_id` that the server sends. */
const ANDROID_CHANNEL_ID = 'important'

export function createPushGateway(): PushGateway {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  })
  return { getPermissionStatus, register, onOpen }
}

async function getPermissionStatus(): Promise<PushPermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

async function register(): Promise<string | null> {
  // Android 13 shows the permission prompt only after a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: strings.notificationChannelName,
      importance: Notifications.AndroidImportance.HIGH,
    })
  }
  // On Android even a granted request can pause and resume the app, and each resume registers.
  if ((await getPermissionStatus()) !== 'granted') {
    const { granted } = await Notifications.requestPermissionsAsync()
    if (!granted) return null
  }

  // The token request rejects offline or without a push service; the next launch repeats it.
  const token = await Notifications.getDevicePushTokenAsync().catch(() => null)
  return token && `${token.type}:${String(token.data)}`
}

function onOpen(listener: (storyId: string) => void): () => void {
  let handledIdentifier: string | undefined

  function handleResponse({ notification }: Notifications.NotificationResponse) {
    // A response that stays stored would open its story again for the next subscriber.
    Notifications.clearLastNotificationResponse()
    const { identifier, content } = notification.request
    const storyId = content.data?.storyId
    // A cold start can deliver one tap both as the stored response and as an event.
    if (typeof storyId !== 'string' || identifier === handledIdentifier) return
    handledIdentifier = identifier
    listener(storyId)
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}
