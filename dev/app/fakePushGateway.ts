import AsyncStorage from '@react-native-async-storage/async-storage'
import { nanoid } from '@reduxjs/toolkit'
import type { PushGateway } from '@yelpaze/app/src/lib/services/types'
import axios from 'axios'
import type { Notification } from './NotificationOverlay'

const DEVICE_ID_KEY = 'dev:pushDeviceId'
const LAST_PUSH_ID_KEY = 'dev:lastPushId'
const POLL_INTERVAL_MS = 1000
const REQUEST_TIMEOUT_MS = 5000

interface RecordedPush {
  id: string
  title: string
  storyId: string
}

function isBlockedByBrowser(): boolean {
  // An insecure origin reports 'denied' whatever its settings.
  if (!('Notification' in globalThis) || !globalThis.isSecureContext) return false
  return globalThis.Notification.permission === 'denied'
}

/**
 * Polls the dev server's recorded sends. Registering grants the permission, unless the browser's
 * site settings block notifications.
 */
export function startFakePushGateway(
  apiBaseUrl: string,
  showNotification: (notification: Notification) => void,
): PushGateway {
  const listeners = new Set<(storyId: string) => void>()

  async function showNewPush() {
    const deviceId = await AsyncStorage.getItem(DEVICE_ID_KEY)
    if (!deviceId) return
    const { data } = await axios.get<{ items: RecordedPush[] }>(`${apiBaseUrl}/dev/pushes`, {
      params: { deviceId },
      timeout: REQUEST_TIMEOUT_MS,
    })
    const push = data.items.at(-1)
    const pushId = push?.id ?? ''
    if (pushId === (await AsyncStorage.getItem(LAST_PUSH_ID_KEY))) return
    await AsyncStorage.setItem(LAST_PUSH_ID_KEY, pushId)
    if (!push) return
    showNotification({
      message: push.title,
      onPress: () => listeners.forEach((listener) => listener(push.storyId)),
    })
  }

  async function pollPushes() {
    // The dev server may be starting or restarting; the next poll retries.
    await showNewPush().catch(() => undefined)
    setTimeout(() => void pollPushes(), POLL_INTERVAL_MS)
  }
  void pollPushes()

  return {
    async getPermissionStatus() {
      if (isBlockedByBrowser()) return 'denied'
      return (await AsyncStorage.getItem(DEVICE_ID_KEY)) ? 'granted' : 'undetermined'
    },
    async register() {
      if (isBlockedByBrowser()) return null
      const deviceId = (await AsyncStorage.getItem(DEVICE_ID_KEY)) ?? `android:dev-${nanoid()}`
      await AsyncStorage.setItem(DEVICE_ID_KEY, deviceId)
      return deviceId
    },
    onOpen(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
