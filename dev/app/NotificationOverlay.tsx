import { makeStyles, ThemeProvider } from '@rneui/themed'
import { NotificationPreview } from '@yelpaze/app/src/components/NotificationPreview'
import { Touchable } from '@yelpaze/app/src/components/Touchable'
import { themes } from '@yelpaze/app/src/theme'
import { useEffect, useState } from 'react'
import { DeviceEventEmitter, useColorScheme } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { initialWindowMetrics } from 'react-native-safe-area-context'

const NOTIFICATION_EVENT = 'dev:notification'
const VISIBLE_DURATION_MS = 12_000

export interface Notification {
  message: string
  onPress?: () => void
}

export function showNotification(notification: Notification): void {
  DeviceEventEmitter.emit(NOTIFICATION_EVENT, notification)
}

/** Stands in for the system's notification banner, so it follows the system's colour scheme. */
export function NotificationOverlay() {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light'
  const [notification, setNotification] = useState<Notification | null>(null)

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(NOTIFICATION_EVENT, setNotification)
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), VISIBLE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [notification])

  if (!notification) return null
  return (
    <ThemeProvider theme={themes[mode]}>
      <NotificationBanner
        message={notification.message}
        onPress={() => {
          setNotification(null)
          notification.onPress?.()
        }}
      />
    </ThemeProvider>
  )
}

function NotificationBanner({ message, onPress }: Notification) {
  const styles = useStyles()
  return (
    <Animated.View entering={FadeInUp} style={styles.banner}>
      <Touchable aria-label={`Bildirim: ${message}`} onPress={onPress}>
        <NotificationPreview message={message} />
      </Touchable>
    </Animated.View>
  )
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.mutedBackground,
    boxShadow: `0 10px 36px -6px ${colors.scrim}`,
  },
}))
