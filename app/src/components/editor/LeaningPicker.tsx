import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import { BUCKET_COLORS, RATED_BUCKETS } from '../../lib/leaning'
import { Card } from '../Card'
import { Chip } from '../Chip'
import { SegmentedControl } from '../SegmentedControl'
import { Text } from '../Text'

const LEANING_OPTIONS = [
  { value: -2, label: '−2' },
  { value: -1, label: '−1' },
  { value: 0, label: '0' },
  { value: 1, label: '+1' },
  { value: 2, label: '+2' },
]

interface LeaningPickerProps {
  value: number | null
  onChange: (leaning: number | null) => void
}

export function LeaningPicker({ value, onChange }: LeaningPickerProps) {
  const styles = useStyles()
  const isUnrated = value === null
  return (
    <Card>
      <SegmentedControl
        role="radio"
        label={strings.sourceForm.leaning}
        options={LEANING_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <View style={styles.row}>
        {RATED_BUCKETS.map((bucket) => (
          <View key={bucket} style={bucket === 'centre' ? styles.oneStep : styles.twoSteps}>
            <View style={[styles.range, styles[bucket]]} />
            <Text
              variant="badge"
              color={BUCKET_COLORS[bucket].text}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {strings.leanings.buckets[bucket]}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <Chip
          role="radio"
          icon={isUnrated ? 'radio-button-on' : 'radio-button-off'}
          label={strings.leanings.buckets.unrated}
          selected={isUnrated}
          onPress={() => onChange(null)}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {isUnrated ? strings.sourceForm.unratedHint : strings.sourceForm.leaningHint}
      </Text>
    </Card>
  )
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', marginTop: -spacing.xs },
  oneStep: { flex: 1 },
  twoSteps: { flex: 2 },
  range: { height: 6, marginHorizontal: 2, marginBottom: spacing.xs, borderRadius: radii.pill },
  left: { backgroundColor: colors.leaningLeft },
  centre: { backgroundColor: colors.leaningCentre },
  right: { backgroundColor: colors.leaningRight },
}))
