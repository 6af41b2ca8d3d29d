import { makeStyles } from '@rneui/themed'
import { useWindowDimensions, View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { PerspectiveAnalysis } from '../../lib/api/schema'
import { formatPercent } from '../../lib/format'
import { addPercentages } from '../../lib/percentages'
import { Card } from '../Card'
import { SectionLabel } from '../SectionLabel'
import { Text } from '../Text'

export function CategoryShares({ categories }: Pick<PerspectiveAnalysis, 'categories'>) {
  const styles = useStyles(useWindowDimensions().fontScale)
  const shares = addPercentages(
    categories.map(({ category, openCount }) => ({ category, count: openCount })),
  )
  return (
    <>
      <SectionLabel>{strings.perspective.categoriesTitle}</SectionLabel>
      <Card>
        {shares.map(({ category, percent }) => (
          <View key={category} accessible style={styles.row}>
            <Text style={styles.name}>{strings.categories[category]}</Text>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${percent}%` }]} />
            </View>
            <Text variant="rowTitle" align="right" style={styles.percent}>
              {formatPercent(percent / 100)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  )
}

// The text columns have one width in every row, so that the bars are comparable.
const useStyles = makeStyles(({ colors, radii, spacing }, fontScale: number) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { minWidth: 72 * fontScale },
  percent: { minWidth: 42 * fontScale },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.mutedBackground },
  bar: { height: 8, minWidth: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
}))
