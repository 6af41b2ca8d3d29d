import { makeStyles, useTheme } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { PerspectiveAnalysis } from '../../lib/api/schema'
import { formatNumber, formatPercent } from '../../lib/format'
import { BUCKET_COLORS, BUCKETS, RATED_BUCKETS, type Bucket } from '../../lib/leaning'
import { addPercentages } from '../../lib/percentages'
import { Card } from '../Card'
import { Text } from '../Text'
import { DonutChart } from './DonutChart'

interface BucketSharesCardProps {
  analysis: PerspectiveAnalysis
  openCount: number
}

export function BucketSharesCard({ analysis, openCount }: BucketSharesCardProps) {
  const styles = useStyles()
  const buckets = analysis.unratedCount > 0 ? BUCKETS : RATED_BUCKETS
  const shares = addPercentages(
    buckets.map((bucket) => ({ bucket, count: analysis[`${bucket}Count`] })),
  )
  const ratedShares = shares.filter(({ bucket }) => bucket !== 'unrated')
  const unratedShare = shares.find(({ bucket }) => bucket === 'unrated')
  const shareLabels = shares.map(
    ({ bucket, percent }) => `${strings.leanings.buckets[bucket]} ${formatPercent(percent / 100)}`,
  )

  return (
    <Card>
      <View style={styles.chart}>
        <DonutChart
          segments={shares.map(({ bucket, count }) => ({
            count,
            color: BUCKET_COLORS[bucket].chart,
          }))}
          centreText={formatNumber(openCount)}
          accessibilityLabel={strings.perspective.donutLabel(openCount, shareLabels.join(', '))}
        />
        <View style={styles.legend}>
          {ratedShares.map((share) => (
            <LegendRow key={share.bucket} {...share} />
          ))}
        </View>
      </View>
      {unratedShare && <LegendRow {...unratedShare} />}
    </Card>
  )
}

/** Hidden from screen readers, because the chart's label has the same values. */
function LegendRow({ bucket, percent }: { bucket: Bucket; percent: number }) {
  const styles = useStyles()
  const { colors } = useTheme().theme
  return (
    <View aria-hidden style={styles.legendRow}>
      <View style={[styles.swatch, { backgroundColor: colors[BUCKET_COLORS[bucket].chart] }]} />
      <Text style={styles.name}>{strings.leanings.buckets[bucket]}</Text>
      <Text variant="cardTitle">{formatPercent(percent / 100)}</Text>
    </View>
  )
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  // The legend wraps below the donut when both do not fit.
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.md,
  },
  legend: { flexGrow: 1, gap: spacing.md },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  name: { flexGrow: 1, flexShrink: 1 },
}))
