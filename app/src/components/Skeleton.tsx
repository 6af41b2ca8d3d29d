import { makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { View, type DimensionValue } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { strings } from '../i18n/tr'

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.55 }, to: { opacity: 0.25 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const

interface SkeletonProps {
  width?: DimensionValue
  height?: DimensionValue
  radius?: number
}

/** RNEUI's Skeleton is not used, because its animation loop keeps running after it unmounts. */
export function Skeleton({ width = '100%', height = 14, radius = 7 }: SkeletonProps) {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.base,
        { width, height, borderRadius: radius },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  )
}

/** Presents its skeletons to screen readers as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={strings.states.loading} style={styles.group}>
      {children}
    </View>
  )
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  base: { backgroundColor: colors.skeleton, opacity: 0.55 },
  group: { gap: spacing.md },
}))
