import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import { BrandMark } from './BrandMark'
import { Text } from './Text'

/** A push notification as the system presents it. */
export function NotificationPreview({ message }: { message: string }) {
  const styles = useStyles()
  return (
    <View style={styles.notification}>
      <BrandMark width={44} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{strings.brand.name}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={4}>
          {message}
        </Text>
      </View>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.mutedBackground,
  },
  texts: { flex: 1, gap: 2 },
}))
