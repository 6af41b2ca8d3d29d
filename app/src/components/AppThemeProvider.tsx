import { ThemeProvider, useTheme } from '@rneui/themed'
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useMemo, type PropsWithChildren } from 'react'
import { useColorScheme } from 'react-native'
import { useServices } from '../lib/services/ServicesContext'
import { useAppSelector } from '../store/hooks'
import { selectThemePreference } from '../store/profileSlice'
import { themes } from '../theme'

export function AppThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppSelector(selectThemePreference)
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light'
  const { setColorScheme } = useServices()

  useEffect(() => {
    setColorScheme(preference === 'system' ? 'unspecified' : preference)
  }, [preference, setColorScheme])
  return (
    <ThemeProvider theme={themes[preference === 'system' ? systemMode : preference]}>
      <SystemAppearance>{children}</SystemAppearance>
    </ThemeProvider>
  )
}

/** Applies the theme to the navigators, the status bar and the native root view. */
function SystemAppearance({ children }: PropsWithChildren) {
  const { colors, mode } = useTheme().theme

  const navigationTheme = useMemo(() => {
    const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.primary,
        background: colors.background,
        card: colors.cardBackground,
        text: colors.textPrimary,
        border: colors.divider,
      },
    }
  }, [colors, mode])

  useEffect(() => {
    void setBackgroundColorAsync(colors.background)
  }, [colors.background])

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  )
}
