import type { AxiosAdapter } from 'axios'
import { ArticleView } from '../../src/lib/services/ArticleView'
import { TimePicker } from '../../src/lib/services/TimePicker'
import type { PushGateway, PushPermissionStatus } from '../../src/lib/services/types'

class FakePushGateway implements PushGateway {
  permission: PushPermissionStatus = 'undetermined'
  /** What the reader answers if `register` has to prompt. */
  promptResult: PushPermissionStatus = 'granted'
  deviceId: string | null = 'ios:device-1'
  private readonly listeners = new Set<(storyId: string) => void>()

  getPermissionStatus = async () => this.permission

  register = jest.fn(async () => {
    if (this.permission === 'undetermined') this.permission = this.promptResult
    return this.permission === 'granted' ? this.deviceId : null
  })

  onOpen = (listener: (storyId: string) => void) => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  openNotification(storyId: string): void {
    for (const listener of this.listeners) listener(storyId)
  }
}

/** The article view and the time picker are the real ones, over their mocked native modules. */
export function createFakeServices(httpAdapter: AxiosAdapter) {
  const values = new Map<string, string>()
  return {
    apiBaseUrl: 'https://api.example',
    contactEmail: 'iletisim@yelpaze.example',
    httpAdapter,
    secureStorage: {
      values,
      getItem: async (key: string) => values.get(key) ?? null,
      setItem: async (key: string, value: string) => void values.set(key, value),
      removeItem: async (key: string) => void values.delete(key),
    },
    pushGateway: new FakePushGateway(),
    shareLink: jest.fn().mockResolvedValue(undefined),
    setColorScheme: jest.fn(),
    ArticleView,
    TimePicker,
  }
}
