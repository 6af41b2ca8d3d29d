import { makeStyles, useTheme } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import { BUCKET_COLORS, getLeaningBucket } from '../lib/leaning'
import { ScaleLabels } from './ScaleLabels'

const MIN_LEANING = -2

/** The five steps from -2 to 2, with the step of `leaning` highlighted. */
export function LeaningScale({ leaning }: { leaning: number }) {
  const styles = useStyles()
  const { colors } = useTheme().theme
  const { positions, scaleLabel } = strings.sourceSheet
  const position = positions[leaning - MIN_LEANING]
  return (
    <View accessible role="img" aria-label={position && scaleLabel(position)}>
      <View style={styles.steps}>
        {positions.map((step, index) => (
          <View
            key={step}
            style={[
              styles.step,
              {
                backgroundColor: colors[BUCKET_COLORS[getLeaningBucket(MIN_LEANING + index)].chart],
              },
              step === position && styles.selectedStep,
            ]}
          />
        ))}
      </View>
      <ScaleLabels centreLabel={strings.leanings.buckets.centre} />
    </View>
  )
}

const useStyles = makeStyles({
  steps: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  step: { flex: 1, height: 8, borderRadius: 5, opacity: 0.3 },
  selectedStep: { height: 18, opacity: 1 },
})
