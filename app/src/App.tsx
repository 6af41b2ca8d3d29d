import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'
import { useFonts } from 'expo-font'
import { ExpoRoot } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { AppProviders } from './components/AppProviders'
import type { Services } from './lib/services/types'

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Ionicons: ioniconsFont,
}

const routeContext = require.context('./app', true, /\.tsx$/)

void SplashScreen.preventAutoHideAsync()

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  // After a font error the app is still usable in the system font.
  const canRenderText = areFontsLoaded || fontError !== null
  return <AppProviders services={services}>{canRenderText && <Routes />}</AppProviders>
}

/** Mounts once the fonts and the persisted state have loaded. */
function Routes() {
  useEffect(() => SplashScreen.hide(), [])
  return <ExpoRoot context={routeContext} />
}
