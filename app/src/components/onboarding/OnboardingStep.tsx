import { makeStyles } from '@rneui/themed'
import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useIsCompactHeight } from '../../lib/useIsCompactHeight'
import { FormContainer } from '../FormContainer'
import { Text } from '../Text'

interface OnboardingStepProps {
  /** Omitted where the height is compact. */
  illustration?: ReactNode
  title: string
  message: string
  children: ReactNode
  footer: ReactNode
}

export function OnboardingStep({
  illustration,
  title,
  message,
  children,
  footer,
}: OnboardingStepProps) {
  const isCompact = useIsCompactHeight()
  const styles = useStyles(isCompact)

  // Steps are not routes, so a screen reader does not report the change by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title)
  }, [title])

  return (
    <FormContainer footer={footer}>
      <Animated.View entering={FadeIn} style={styles.content}>
        {illustration && !isCompact ? (
          <View style={styles.illustration}>{illustration}</View>
        ) : null}
        <View style={styles.texts}>
          <Text variant={isCompact ? 'display' : 'screenTitle'} role="heading" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </View>
        {children}
      </Animated.View>
    </FormContainer>
  )
}

const useStyles = makeStyles(({ spacing }, isCompact: boolean) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: isCompact ? spacing.lg : spacing.xl,
    paddingTop: spacing.md,
  },
  illustration: { alignItems: 'center' },
  texts: { gap: isCompact ? spacing.sm : spacing.md },
}))
