import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import { Text } from './Text'

/** The axis labels below a scale that runs from left to right. */
export function ScaleLabels({ centreLabel }: { centreLabel: string }) {
  const styles = useStyles()
  const { left, right } = strings.leanings.buckets
  return (
    <View style={styles.labels}>
      {[left, centreLabel, right].map((label) => (
        <Text key={label} variant="caption" color="textSecondary">
          {label}
        </Text>
      ))}
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.sm },
}))
