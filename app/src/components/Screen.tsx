import { makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context'
import { HeaderGradient } from './HeaderGradient'

interface ScreenProps {
  children: ReactNode
  /** The safe-area edges to pad. Scrolling content pads its own end with `useContentStyle`. */
  edges?: ('top' | 'bottom')[]
}

export function Screen({ children, edges = ['top'] }: ScreenProps) {
  const styles = useStyles(useSafeAreaInsets())
  return (
    <View style={[styles.screen, edges.map((edge) => styles[edge])]}>
      <HeaderGradient />
      {children}
    </View>
  )
}

/** The `contentContainerStyle` of a screen's ScrollView or FlatList. */
export function useContentStyle(): ViewStyle {
  return useStyles(useSafeAreaInsets()).content
}

const useStyles = makeStyles(({ colors, spacing }, insets: EdgeInsets) => ({
  screen: {
    flex: 1,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.background,
  },
  top: { paddingTop: insets.top },
  bottom: { paddingBottom: insets.bottom },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: insets.bottom + spacing.lg,
  },
}))
