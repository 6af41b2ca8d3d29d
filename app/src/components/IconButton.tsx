import { makeStyles } from '@rneui/themed'
import type { ColorName } from '../theme'
import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

interface IconButtonProps {
  icon: IconName
  /** Accessibility label. */
  label: string
  onPress: () => void
  /** `large` matches the height of a Button; `plain` has no circle. */
  variant?: 'regular' | 'large' | 'plain'
  color?: ColorName
  disabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'regular',
  color,
  disabled,
}: IconButtonProps) {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        variant !== 'plain' && styles.circle,
        variant === 'large' && styles.large,
      ]}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  circle: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.cardBackground },
  large: { width: sizes.button, height: sizes.button },
}))
