import { makeStyles, useTheme } from '@rneui/themed'
import { View } from 'react-native'
import { Rect, Svg } from 'react-native-svg'
import { strings } from '../i18n/tr'
import {
  BUCKET_COLORS,
  calculateBarSegments,
  RATED_BUCKETS,
  type BucketCounts,
} from '../lib/leaning'
import { Text } from './Text'

const SIZES = {
  regular: { height: 6, radius: 3, textVariant: 'captionStrong' },
  large: { height: 18, radius: 5, textVariant: 'rowTitle' },
} as const

interface LeaningBarProps {
  counts: BucketCounts
  size?: keyof typeof SIZES
  /** The total, unrated sources included, shown at the end of the legend. */
  sourceCount?: number
}

export function LeaningBar({ counts, size = 'regular', sourceCount }: LeaningBarProps) {
  const styles = useStyles()
  const { colors } = useTheme().theme
  const { height, radius, textVariant } = SIZES[size]
  const segments = calculateBarSegments(counts)
  return (
    <View
      accessible
      role="img"
      aria-label={strings.leanings.chartLabel(counts)}
      style={styles.chart}
    >
      <Svg width="100%" height={height}>
        {segments.length === 0 && (
          <Rect width="100%" height={height} rx={radius} fill={colors.divider} />
        )}
        {segments.map(({ bucket, offsetPercent, widthPercent }) => (
          <Rect
            key={bucket}
            // eslint-disable-next-line @typescript-eslint/no-deprecated -- only the transform prop x is deprecated, not the attribute of Rect
            x={`${offsetPercent}%`}
            width={`${widthPercent}%`}
            height={height}
            rx={radius}
            fill={colors[BUCKET_COLORS[bucket].chart]}
          />
        ))}
      </Svg>
      <View style={[styles.legend, size === 'large' && styles.spreadLegend]}>
        {RATED_BUCKETS.map((bucket) => (
          <Text key={bucket} variant={textVariant} color={BUCKET_COLORS[bucket].text}>
            {`${strings.leanings.buckets[bucket]} ${counts[`${bucket}Count`]}`}
          </Text>
        ))}
        {sourceCount !== undefined && (
          <Text variant="caption" color="textSecondary" style={styles.total}>
            {strings.counts.sources(sourceCount)}
          </Text>
        )}
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  chart: { gap: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  spreadLegend: { justifyContent: 'space-between', marginTop: 2 },
  total: { marginLeft: 'auto' },
}))
