import { makeStyles } from '@rneui/themed'
import { View, type ViewProps } from 'react-native'

/** A card that fills a page of the carousel, from the top edge of the screen. */
export function SlideContainer(props: Omit<ViewProps, 'style'>) {
  const styles = useStyles()
  return <View {...props} style={styles.container} />
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  container: {
    flex: 1,
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
  },
}))
