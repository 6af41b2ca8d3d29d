import { makeStyles, useTheme } from '@rneui/themed'
import { useId } from 'react'
import { View } from 'react-native'
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg'

const GRADIENT_STOPS = [
  { offset: 0, opacity: 0.75 },
  { offset: 0.1, opacity: 0.45 },
  { offset: 0.2, opacity: 0.12 },
  { offset: 0.3, opacity: 0 },
  { offset: 0.68, opacity: 0 },
  { offset: 0.76, opacity: 0.15 },
  { offset: 0.92, opacity: 0.85 },
  { offset: 0.99, opacity: 1 },
]

/** Fades an image into its slide, behind the status bar and above the slide's text. */
export function SlideScrim() {
  const styles = useStyles()
  const { colors } = useTheme().theme
  const gradientId = useId()
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {GRADIENT_STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={colors.cardBackground}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

// The extra point covers the image's last row of pixels when its height is fractional.
const useStyles = makeStyles({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -1 },
})
