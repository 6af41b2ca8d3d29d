import { useTheme } from '@rneui/themed'
import { StyleSheet, View } from 'react-native'
import { Circle, Svg } from 'react-native-svg'
import { strings } from '../../i18n/tr'
import type { ColorName } from '../../theme'
import { Text } from '../Text'

export const DONUT_SIZE = 144
const STROKE_WIDTH = 20
const SEGMENT_GAP = 3
const CENTRE = DONUT_SIZE / 2
const RADIUS = (DONUT_SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS

export interface DonutSegment {
  count: number
  color: ColorName
}

interface DonutChartProps {
  /** Drawn clockwise from the top. */
  segments: DonutSegment[]
  centreText: string
  accessibilityLabel: string
}

function sumCounts(segments: DonutSegment[]): number {
  return segments.reduce((sum, { count }) => sum + count, 0)
}

export function DonutChart({ segments, centreText, accessibilityLabel }: DonutChartProps) {
  const { colors } = useTheme().theme
  const arcs = segments.filter(({ count }) => count > 0)
  const gap = arcs.length > 1 ? SEGMENT_GAP : 0
  const lengthPerCount = (CIRCUMFERENCE - gap * arcs.length) / sumCounts(arcs)
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.chart}>
      <View style={styles.ring}>
        <Svg width={DONUT_SIZE} height={DONUT_SIZE}>
          {arcs.map(({ count, color }, index) => {
            const start = sumCounts(arcs.slice(0, index)) * lengthPerCount + (index + 0.5) * gap
            const length = count * lengthPerCount
            return (
              <Circle
                key={index}
                cx={CENTRE}
                cy={CENTRE}
                r={RADIUS}
                fill="none"
                stroke={colors[color]}
                strokeWidth={STROKE_WIDTH}
                strokeDasharray={[length, CIRCUMFERENCE - length]}
                strokeDashoffset={CIRCUMFERENCE - start}
              />
            )
          })}
        </Svg>
      </View>
      <Text variant="display" allowFontScaling={false}>
        {centreText}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {strings.perspective.opens}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { width: DONUT_SIZE, height: DONUT_SIZE, alignItems: 'center', justifyContent: 'center' },
  // The stroke of a circle starts at its rightmost point.
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
})
