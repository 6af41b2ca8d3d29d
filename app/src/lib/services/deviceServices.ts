import Constants from 'expo-constants'
import { z } from 'zod'
import { nativeServices } from './nativeServices'
import { createPushGateway } from './pushGateway'
import type { Services } from './types'

const settingsSchema = z.object({ apiBaseUrl: z.string(), contactEmail: z.string() })

export function createDeviceServices(): Services {
  return {
    ...settingsSchema.parse(Constants.expoConfig?.extra),
    pushGateway: createPushGateway(),
    ...nativeServices,
  }
}
