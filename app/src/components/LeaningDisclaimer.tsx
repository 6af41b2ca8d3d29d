import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import { Icon } from './Icon'
import { Text } from './Text'

export function LeaningDisclaimer() {
  const styles = useStyles()
  return (
    <View style={styles.row}>
      <Icon name="information-circle-outline" size={17} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {strings.leanings.disclaimer}
      </Text>
    </View>
  )
}

const useStyles = makeStyles({ row: { flexDirection: 'row', gap: 6 }, text: { flex: 1 } })
