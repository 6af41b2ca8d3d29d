import { makeStyles, useTheme } from '@rneui/themed'
import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useId, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg'
import { StackHeader } from '../Header'
import { HeaderGradient } from '../HeaderGradient'
import { Text } from '../Text'

const FADE_DURATION_MS = 160
const FADE_TRANSITION = {
  transitionProperty: 'opacity',
  transitionDuration: FADE_DURATION_MS,
} as const
const HEADLINE_ANIMATION = FadeIn.duration(FADE_DURATION_MS)

interface StoryHeaderProps {
  headline: string
  actions: ReactNode
  isOpaque: boolean
  isHeadlineVisible: boolean
}

/** Stays above the scrolling story: a scrim over the cover image, then an opaque bar. */
export function StoryHeader({ headline, actions, isOpaque, isHeadlineVisible }: StoryHeaderProps) {
  const styles = useStyles(useSafeAreaInsets().top)
  const isFocused = useIsFocused()
  return (
    <View style={styles.header}>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <Scrim />
      <Animated.View style={[styles.background, FADE_TRANSITION, { opacity: isOpaque ? 1 : 0 }]}>
        <HeaderGradient />
      </Animated.View>
      <StackHeader actions={actions}>
        {isHeadlineVisible && (
          <Animated.View aria-hidden entering={HEADLINE_ANIMATION}>
            <Text variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={1.1}>
              {headline}
            </Text>
          </Animated.View>
        )}
      </StackHeader>
    </View>
  )
}

function Scrim() {
  const { colors } = useTheme().theme
  const gradientId = useId()
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.imageScrim} stopOpacity={0.6} />
            <Stop offset={0.35} stopColor={colors.imageScrim} stopOpacity={0.38} />
            <Stop offset={0.75} stopColor={colors.imageScrim} stopOpacity={0.08} />
            <Stop offset={1} stopColor={colors.imageScrim} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

const useStyles = makeStyles(({ colors }, topInset: number) => ({
  header: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, paddingTop: topInset },
  background: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
}))
