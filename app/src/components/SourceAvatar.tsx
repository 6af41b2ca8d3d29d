import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { getInitials } from '../lib/format'
import { Text } from './Text'

export function SourceAvatar({ name, size = 42 }: { name: string; size?: number }) {
  const styles = useStyles(size)
  return (
    <View style={styles.avatar} aria-hidden>
      <Text variant="rowTitle" color="primary" allowFontScaling={false} style={styles.initials}>
        {getInitials(name)}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ colors, radii }, size: number) => ({
  avatar: {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  initials: { fontSize: Math.round(size / 3) },
}))
