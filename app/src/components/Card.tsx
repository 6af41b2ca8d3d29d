import { makeStyles } from '@rneui/themed'
import { View, type ViewProps } from 'react-native'

interface CardProps extends ViewProps {
  padded?: boolean
}

export function Card({ padded = true, style, ...props }: CardProps) {
  const styles = useStyles()
  return <View style={[styles.card, padded && styles.padded, style]} {...props} />
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}))
