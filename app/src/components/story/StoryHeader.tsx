import { makeStyles } from '@rneui/themed'
import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StackHeader } from '../Header'
import { HeaderGradient } from '../HeaderGradient'
import { Text } from '../Text'
import { VerticalGradient } from '../VerticalGradient'

const FADE_DURATION_MS = 160
const FADE_TRANSITION = {
  transitionProperty: 'opacity',
  transitionDuration: FADE_DURATION_MS,
} as const
const HEADLINE_ANIMATION = FadeIn.duration(FADE_DURATION_MS)
const SCRIM_STOPS = [
  { offset: 0, opacity: 0.6 },
  { offset: 0.35, opacity: 0.38 },
  { offset: 0.75, opacity: 0.08 },
  { offset: 1, opacity: 0 },
]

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
      <VerticalGradient color="imageScrim" stops={SCRIM_STOPS} />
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
