import { makeStyles } from '@rneui/themed'
import { createContext, use, useEffect, useState, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { strings } from '../i18n/tr'
import { InlineAction } from './InlineAction'
import { Text } from './Text'

const DURATION_MS = 4000
const DURATION_WITH_UNDO_MS = 7000
const ENTERING_ANIMATION = FadeInDown.duration(200)

interface SnackbarOptions {
  message: string
  onUndo?: () => void
}

type ShowSnackbar = (options: SnackbarOptions) => void

const SnackbarContext = createContext<ShowSnackbar | null>(null)

/** Returns a stable function that shows a message in place of the current one. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext)
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider')
  return showSnackbar
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const styles = useStyles(useSafeAreaInsets().bottom)
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null)

  useEffect(() => {
    if (!snackbar) return
    AccessibilityInfo.announceForAccessibility(snackbar.message)
    const durationMs = snackbar.onUndo ? DURATION_WITH_UNDO_MS : DURATION_MS
    const timer = setTimeout(() => setSnackbar(null), durationMs)
    return () => clearTimeout(timer)
  }, [snackbar])

  function undoAction() {
    setSnackbar(null)
    snackbar?.onUndo?.()
  }

  return (
    <SnackbarContext value={setSnackbar}>
      {children}
      {snackbar && (
        <Animated.View entering={ENTERING_ANIMATION} role="alert" style={styles.snackbar}>
          <Text color="inverseText" style={styles.message}>
            {snackbar.message}
          </Text>
          {snackbar.onUndo && (
            <InlineAction
              label={strings.actions.undo}
              color="inversePrimary"
              onPress={undoAction}
            />
          )}
        </Animated.View>
      )}
    </SnackbarContext>
  )
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }, bottomInset: number) => ({
  // The offset clears the tab bar, and a bottom button on screens that have no tab bar.
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: bottomInset + sizes.tabBar + spacing.xl,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.inverseBackground,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}))
