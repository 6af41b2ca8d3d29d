import { Chip as BaseChip, makeStyles } from '@rneui/themed'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { DISABLED_OPACITY, getPressedStyle } from './Touchable'

interface ChipProps {
  label: string
  onPress: () => void
  /** Omit for an action chip. A selectable chip is a checkbox unless `role` says otherwise. */
  selected?: boolean
  role?: 'checkbox' | 'radio'
  icon?: IconName
  size?: 'regular' | 'large'
  accessibilityLabel?: string
  disabled?: boolean
}

export function Chip({
  label,
  onPress,
  selected,
  role = 'checkbox',
  icon,
  size = 'regular',
  accessibilityLabel = label,
  disabled,
}: ChipProps) {
  const styles = useStyles()
  const isLarge = size === 'large'
  const color = selected ? 'primary' : 'textSecondary'
  const stateStyle = selected ? styles.selected : styles.unselected
  return (
    <BaseChip
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled}
      android_ripple={null}
      style={getPressedStyle}
      containerStyle={styles.container}
      buttonStyle={[styles.chip, styles[size], stateStyle]}
      disabledStyle={[stateStyle, styles.disabled]}
    >
      {icon && <Icon name={icon} size={isLarge ? 18 : 15} color={color} />}
      <Text
        variant={isLarge ? 'rowTitle' : 'captionStrong'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </BaseChip>
  )
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  container: { maxWidth: '100%', borderRadius: 0 },
  chip: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  // The margin is inside the pressable, so the touch target keeps its full height.
  regular: { minHeight: sizes.touchTarget - 2 * spacing.xs, marginVertical: spacing.xs },
  large: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  unselected: { borderColor: colors.divider, backgroundColor: colors.cardBackground },
  disabled: { opacity: DISABLED_OPACITY },
}))
