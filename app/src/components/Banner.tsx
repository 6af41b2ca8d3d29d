import { makeStyles } from '@rneui/themed'
import { useEffect } from 'react'
import { AccessibilityInfo, Platform, View } from 'react-native'
import { strings } from '../i18n/tr'
import { formatRelativeTime, type Timestamp } from '../lib/time'
import { useNow } from '../lib/useNow'
import { Icon, type IconName } from './Icon'
import { InlineAction, type Action } from './InlineAction'
import { Text } from './Text'

interface BannerProps {
  tone: 'primary' | 'warning' | 'error'
  icon: IconName
  title?: string
  message?: string
  action?: Action
}

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const styles = useStyles(tone)
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="captionStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <InlineAction {...action} color={tone} />}
    </View>
  )
}

interface OfflineBannerProps {
  updatedAt?: Timestamp | null
  /** Shown when there is no `updatedAt`. */
  message?: string
}

export function OfflineBanner({ updatedAt, message }: OfflineBannerProps) {
  const now = useNow()
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={strings.states.offline}
      message={updatedAt ? strings.states.lastUpdated(formatRelativeTime(updatedAt, now)) : message}
    />
  )
}

export function ErrorBanner({ message, onRetry }: { message: string; onRetry?: () => void }) {
  // iOS has no live regions, so VoiceOver would not report a failed request.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={message}
      action={onRetry && { label: strings.actions.retry, onPress: onRetry }}
    />
  )
}

const useStyles = makeStyles(({ colors, radii, spacing }, tone: BannerProps['tone']) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors[`${tone}Container`],
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.md,
  },
}))
