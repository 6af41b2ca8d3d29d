import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons'
import { useTheme } from '@rneui/themed'
import type { ColorName } from '../theme'

export type IconName = IoniconsIconName

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  const { theme } = useTheme()
  return <Ionicons name={name} size={size} color={theme.colors[color]} aria-hidden />
}
