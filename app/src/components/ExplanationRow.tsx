import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import { Icon, type IconName } from './Icon'
import { IconContainer } from './IconContainer'
import { Text } from './Text'

interface ExplanationRowProps {
  icon: IconName
  title: string
  text: string
  /** How long the described data is stored. */
  retention?: string
}

export function ExplanationRow({ icon, title, text, retention }: ExplanationRowProps) {
  const styles = useStyles()
  return (
    <View accessible style={styles.row}>
      <View style={styles.heading}>
        <IconContainer icon={icon} />
        <View style={styles.titles}>
          <Text variant="rowTitle">{title}</Text>
          {retention ? (
            <View style={styles.retention}>
              <Icon name="time-outline" size={16} color="primary" />
              <Text
                variant="captionStrong"
                color="primary"
                aria-label={strings.privacy.retentionLabel(retention)}
                style={styles.titles}
              >
                {retention}
              </Text>
            </View>
          ) : null}
        </View>
      </View>
      <Text color="textSecondary">{text}</Text>
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { gap: spacing.sm, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  retention: { flexDirection: 'row', gap: spacing.xs },
}))
