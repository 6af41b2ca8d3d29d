import { Button as BaseButton, makeStyles, useTheme } from '@rneui/themed'
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { DISABLED_OPACITY, getPressedStyle } from './Touchable'

const CONTENT_COLORS = {
  primary: 'buttonText',
  secondary: 'textPrimary',
  text: 'primary',
  destructive: 'error',
} as const

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof CONTENT_COLORS
  icon?: IconName
  busy?: boolean
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
}: ButtonProps) {
  const styles = useStyles()
  const { theme } = useTheme()
  const color = CONTENT_COLORS[variant]
  return (
    <BaseButton
      aria-label={label}
      aria-busy={busy}
      onPress={() => onPress()}
      disabled={disabled || busy}
      radius={theme.radii.pill}
      android_ripple={null}
      style={getPressedStyle}
      containerStyle={style}
      buttonStyle={[styles.button, styles[variant]]}
      disabledStyle={[styles[variant], !busy && styles.disabled]}
    >
      {busy && <ActivityIndicator color={theme.colors[color]} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </BaseButton>
  )
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.buttonBackground },
  secondary: {
    backgroundColor: colors.cardBackground,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  text: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    backgroundColor: 'transparent',
  },
  destructive: { backgroundColor: colors.errorContainer },
  disabled: { opacity: DISABLED_OPACITY },
}))
