import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

export const DISABLED_OPACITY = 0.4
const PRESSED_OPACITY = 0.65

export function getPressedStyle({ pressed }: PressableStateCallbackType): StyleProp<ViewStyle> {
  return pressed && { opacity: PRESSED_OPACITY }
}

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={(state) => [
        style,
        getPressedStyle(state),
        props.disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  )
}
