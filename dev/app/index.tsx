import { App } from '@yelpaze/app/src/App'
import { nativeServices } from '@yelpaze/app/src/lib/services/nativeServices'
import type { Services } from '@yelpaze/app/src/lib/services/types'
import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { browserServices } from './browserServices'
import { startFakePushGateway } from './fakePushGateway'
import { NotificationOverlay, showNotification } from './NotificationOverlay'

const isBrowser = Platform.OS === 'web'

/** The API runs on the machine that serves this bundle. */
function getApiBaseUrl(): string {
  const bundleHost = isBrowser ? location.host : (Constants.expoConfig?.hostUri ?? 'localhost')
  const { hostname } = new URL(`http://${bundleHost}`)
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`
}

const apiBaseUrl = getApiBaseUrl()

const services: Services = {
  apiBaseUrl,
  contactEmail: 'iletisim@yelpaze.example',
  pushGateway: startFakePushGateway(apiBaseUrl, showNotification),
  ...(isBrowser ? browserServices : nativeServices),
}

function Root() {
  return (
    <>
      <App services={services} />
      <NotificationOverlay />
    </>
  )
}

registerRootComponent(Root)
