import { makeStyles, useTheme } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { PerspectiveAnalysis } from '../../lib/api/schema'
import { formatNumber, formatPercent } from '../../lib/format'
import { BUCKET_COLORS, BUCKETS, RATED_BUCKETS } from '../../lib/leaning'
import { addPercentages } from '../../lib/percentages'
import { Card } from '../Card'
import { Text } from '../Text'
import { DonutChart } from './DonutChart'

const LEGEND_NAMES = { ...strings.leanings.buckets, unrated: strings.perspective.unrated }

interface BucketSharesCardProps {
  analysis: PerspectiveAnalysis
  openCount: number
}

export function BucketSharesCard({ analysis, openCount }: BucketSharesCardProps) {
  const styles = useStyles()
  const { colors } = useTheme().theme
  const buckets = analysis.unratedCount > 0 ? BUCKETS : RATED_BUCKETS
  const shares = addPercentages(
    buckets.map((bucket) => ({
      name: LEGEND_NAMES[bucket],
      color: BUCKET_COLORS[bucket].chart,
      count: analysis[`${bucket}Count`],
    })),
  )
  const shareLabels = shares.map(({ name, percent }) => `${name} ${formatPercent(percent / 100)}`)

  return (
    <Card style={styles.card}>
      <DonutChart
        segments={shares}
        centreText={formatNumber(openCount)}
        accessibilityLabel={strings.perspective.donutLabel(openCount, shareLabels.join(', '))}
      />
      <View aria-hidden style={styles.legend}>
        {shares.map(({ name, color, percent }) => (
          <View key={name} style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text style={styles.name}>{name}</Text>
            <Text variant="cardTitle">{formatPercent(percent / 100)}</Text>
          </View>
        ))}
      </View>
    </Card>
  )
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  // The legend wraps below the chart when both do not fit.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  legend: { flexGrow: 1, maxWidth: '100%', gap: spacing.md },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  name: { flexGrow: 1, flexShrink: 1 },
}))
