import { Stack } from 'expo-router'
import { AppThemeProvider } from '../components/AppThemeProvider'
import { NotificationListener } from '../components/NotificationListener'
import { RefusalSnackbar } from '../components/RefusalSnackbar'
import { SnackbarProvider } from '../components/Snackbar'
import { useAppSelector } from '../store/hooks'
import { selectIsOnboarded } from '../store/profileSlice'

export { RenderErrorScreen as ErrorBoundary } from '../components/RenderErrorScreen'

// Keeps the tabs underneath a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' }

export default function RootLayout() {
  const isOnboarded = useAppSelector(selectIsOnboarded)
  return (
    <AppThemeProvider>
      <SnackbarProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="editor" />
            <Stack.Screen name="story/[storyId]" />
            <Stack.Screen name="reader" />
            <Stack.Screen name="perspective" />
            <Stack.Screen name="settings/index" />
            <Stack.Screen name="settings/interests" />
            <Stack.Screen name="settings/tags" />
            <Stack.Screen name="settings/privacy" />
            <Stack.Screen name="sources" />
            <Stack.Screen name="category/[category]" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
        <RefusalSnackbar />
        {isOnboarded && <NotificationListener />}
      </SnackbarProvider>
    </AppThemeProvider>
  )
}
