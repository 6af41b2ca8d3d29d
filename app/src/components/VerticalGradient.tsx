import { useTheme } from '@rneui/themed'
import { useId } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg'
import type { ColorName } from '../theme'

interface VerticalGradientProps {
  color: ColorName
  /** `offset` runs from 0 at the top to 1 at the bottom. */
  stops: { offset: number; opacity: number }[]
  style?: ViewStyle
}

/** Covers its parent with one colour of varying opacity. */
export function VerticalGradient({ color, stops, style }: VerticalGradientProps) {
  const { colors } = useTheme().theme
  const gradientId = useId()
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {stops.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={colors[color]} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}
