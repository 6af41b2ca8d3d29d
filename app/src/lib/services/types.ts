import type { AxiosAdapter } from 'axios'
import type { ComponentType } from 'react'
import type { ColorSchemeName } from 'react-native'

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

/** `denied` means that only the system settings can grant the permission. */
export type PushPermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface PushGateway {
  /** Reads the permission without prompting. */
  getPermissionStatus: () => Promise<PushPermissionStatus>
  /** Prompts if necessary. Resolves to the device id, or to null without permission or a token. */
  register: () => Promise<string | null>
  /** Reports each tapped notification, including the one that launched the app. */
  onOpen: (listener: (storyId: string) => void) => () => void
}

export interface ArticleViewProps {
  url: string
  /** Receives values from 0 to 1. */
  onProgress: (progress: number) => void
  onError: () => void
}

export interface TimePickerProps {
  /** Accessibility label; the caller renders the visible one. */
  label: string
  /** 24-hour time as `HH:mm`. */
  value: string
  onChange: (value: string) => void
}

export interface SharedLink {
  title: string
  url: string
}

/** Everything that an entry point chooses for the app. */
export interface Services {
  apiBaseUrl: string
  /** The operator's address, shown on the privacy page. */
  contactEmail: string
  httpAdapter?: AxiosAdapter
  secureStorage: SecureStorage
  pushGateway: PushGateway
  shareLink: (link: SharedLink) => Promise<void>
  /** Themes what the system draws: dialogs, the share sheet, the keyboard and scroll bars. */
  setColorScheme: (colorScheme: ColorSchemeName) => void
  ArticleView: ComponentType<ArticleViewProps>
  TimePicker: ComponentType<TimePickerProps>
}
