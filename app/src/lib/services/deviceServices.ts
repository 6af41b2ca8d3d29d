import Constants from 'expo-constants'
import { z } from 'zod'
import { ArticleView } from './ArticleView'
import { createPushGateway } from './pushGateway'
import { secureStorage } from './secureStorage'
import { shareLink } from './shareLink'
import { TimePicker } from './TimePicker'
import type { Services } from './types'

const settingsSchema = z.object({ apiBaseUrl: z.string(), contactEmail: z.string() })

export function createDeviceServices(): Services {
  return {
    ...settingsSchema.parse(Constants.expoConfig?.extra),
    pushGateway: createPushGateway(),
    secureStorage,
    shareLink,
    ArticleView,
    TimePicker,
  }
}
