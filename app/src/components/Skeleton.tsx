import { makeStyles, Skeleton as BaseSkeleton } from '@rneui/themed'
import type { ReactNode } from 'react'
import { View, type DimensionValue } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { strings } from '../i18n/tr'

interface SkeletonProps {
  width?: DimensionValue
  height?: DimensionValue
  radius?: number
}

export function Skeleton({ width = '100%', height = 14, radius = 7 }: SkeletonProps) {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  return (
    <BaseSkeleton
      aria-hidden
      animation={isMotionReduced ? 'none' : 'pulse'}
      style={[styles.base, { width, height, borderRadius: radius }]}
      skeletonStyle={styles.pulse}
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
  base: { backgroundColor: colors.mutedBackground },
  pulse: { backgroundColor: colors.divider },
  group: { gap: spacing.md },
}))
