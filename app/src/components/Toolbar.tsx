import { makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { View } from 'react-native'

/** The controls that stay between a screen's header and its scrolling content. */
export function Toolbar({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return <View style={styles.toolbar}>{children}</View>
}

const useStyles = makeStyles(({ spacing }) => ({
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}))
