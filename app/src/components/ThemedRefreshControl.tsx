import { useTheme } from '@rneui/themed'
import { RefreshControl, type RefreshControlProps } from 'react-native'

/** Forwards every prop, because on Android the scroll view arrives as this control's child. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const { colors } = useTheme().theme
  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.cardBackground}
      {...props}
    />
  )
}
