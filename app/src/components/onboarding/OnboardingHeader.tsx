import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { strings } from '../../i18n/tr'
import { BrandMark } from '../BrandMark'
import { IconButton } from '../IconButton'
import { Text } from '../Text'

interface OnboardingHeaderProps {
  /** Starts at 1. */
  stepNumber: number
  stepCount: number
  onBack?: () => void
}

export function OnboardingHeader({ stepNumber, stepCount, onBack }: OnboardingHeaderProps) {
  const styles = useStyles()
  const progressStyle = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * stepNumber) / stepCount}%`),
  }))
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {onBack ? (
          <IconButton icon="chevron-back" label={strings.actions.back} onPress={onBack} />
        ) : (
          <View style={styles.mark}>
            <BrandMark width={40} />
          </View>
        )}
        <Text variant="headline" maxFontSizeMultiplier={1.3}>
          {strings.brand.name}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={strings.onboarding.progress(stepNumber, stepCount)}
        style={styles.track}
      >
        <Animated.View style={[styles.progress, progressStyle]} />
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  mark: { width: sizes.touchTarget },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.raisedBackground },
  progress: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}))
