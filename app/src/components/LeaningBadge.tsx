import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import { BUCKET_COLORS, getLeaningBucket, type Bucket } from '../lib/leaning'
import { Text } from './Text'

export function LeaningBadge({ leaning }: { leaning: number | null }) {
  const bucket = getLeaningBucket(leaning)
  const styles = useStyles(bucket)
  return (
    <View style={styles.badge}>
      <Text variant="badge" color={BUCKET_COLORS[bucket].text} maxFontSizeMultiplier={1.5}>
        {strings.leanings.buckets[bucket]}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radii, spacing }, bucket: Bucket) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors[BUCKET_COLORS[bucket].container],
  },
}))
