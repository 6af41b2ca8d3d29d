import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { SectionLabel } from './SectionLabel'
import { Text } from './Text'

export function SectionHeader({ title, hint }: { title: string; hint: string }) {
  const styles = useStyles()
  return (
    <View style={styles.header}>
      <SectionLabel>{title}</SectionLabel>
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({ header: { gap: spacing.xs } }))
