import { makeStyles } from '@rneui/themed'
import { View, type ViewProps } from 'react-native'

/** Puts a heading and its detail at opposite ends, and wraps them when they do not fit. */
export function HeadingRow({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const styles = useStyles()
  return <View style={[styles.row, style]}>{children}</View>
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}))
