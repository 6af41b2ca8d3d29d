import type { ExpoConfig } from 'expo/config'
import appConfig from '../../app/app.json'

// Asset paths are relative to the project, and some are nested in plugin options.
const rebasedJson = JSON.stringify(appConfig.expo).replaceAll('"./assets/', '"../../app/assets/')
// Only paths changed, so the parsed value is still the app's valid config.
const baseConfig = JSON.parse(rebasedJson) as ExpoConfig

// A separate id lets a development build and the released app share a phone.
const APPLICATION_ID = 'app.yelpaze.dev'

const config: ExpoConfig = {
  ...baseConfig,
  slug: 'yelpaze-dev',
  scheme: 'yelpaze-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...baseConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...baseConfig.android, package: APPLICATION_ID },
  web: { lang: 'tr', favicon: baseConfig.icon },
}

export default config
