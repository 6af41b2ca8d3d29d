import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { PerspectiveAnalysis } from '../../lib/api/schema'
import { formatSignedNumber } from '../../lib/format'
import { Card } from '../Card'
import { HeadingRow } from '../HeadingRow'
import { LeaningDisclaimer } from '../LeaningDisclaimer'
import { ScaleLabels } from '../ScaleLabels'
import { SectionLabel } from '../SectionLabel'
import { Text } from '../Text'

const MAX_INDEX = 2
const MAX_BALANCED_INDEX = 0.5
const MARKER_SIZE = 22

export function BalanceCard({ analysis }: { analysis: PerspectiveAnalysis }) {
  const { balance, balanceIndex } = analysis
  return (
    <Card>
      <HeadingRow>
        <SectionLabel spaced={false}>{strings.perspective.period}</SectionLabel>
        {balanceIndex !== null && (
          <Text variant="caption" color="textSecondary" aria-hidden>
            {strings.perspective.balanceIndex(formatSignedNumber(balanceIndex))}
          </Text>
        )}
      </HeadingRow>
      <Text variant="headline">{strings.perspective.balances[balance ?? 'unrated']}</Text>
      {balanceIndex !== null && <BalanceScale balanceIndex={balanceIndex} />}
      <LeaningDisclaimer />
    </Card>
  )
}

function BalanceScale({ balanceIndex }: { balanceIndex: number }) {
  const styles = useStyles()
  const markerPercent = (100 * (balanceIndex + MAX_INDEX)) / (2 * MAX_INDEX)
  return (
    <View
      accessible
      role="img"
      aria-label={strings.perspective.scaleLabel(formatSignedNumber(balanceIndex))}
    >
      <View style={styles.track}>
        <View style={[styles.range, styles.leftRange]} />
        <View style={[styles.range, styles.balancedRange]} />
        <View style={[styles.range, styles.rightRange]} />
        <View style={[styles.marker, { left: `${markerPercent}%` }]} />
      </View>
      <ScaleLabels centreLabel={strings.perspective.balanced} />
    </View>
  )
}

const useStyles = makeStyles(({ colors, radii }) => ({
  track: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  range: { height: 8, borderRadius: radii.pill },
  leftRange: { flex: MAX_INDEX - MAX_BALANCED_INDEX, backgroundColor: colors.leaningLeft },
  balancedRange: { flex: 2 * MAX_BALANCED_INDEX, backgroundColor: colors.leaningCentre },
  rightRange: { flex: MAX_INDEX - MAX_BALANCED_INDEX, backgroundColor: colors.leaningRight },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.cardBackground,
    backgroundColor: colors.textPrimary,
  },
}))
