import { Appearance } from 'react-native'
import { ArticleView } from './ArticleView'
import { secureStorage } from './secureStorage'
import { shareLink } from './shareLink'
import { TimePicker } from './TimePicker'
import type { Services } from './types'

/** The services that need neither the operator's settings nor push credentials. */
export const nativeServices = {
  secureStorage,
  shareLink,
  setColorScheme: Appearance.setColorScheme,
  ArticleView,
  TimePicker,
} satisfies Partial<Services>
