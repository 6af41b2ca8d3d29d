import type { ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet } from 'react-native'

/**
 * Must be a direct child of Screen, because the overlap is measured relative to the parent, and
 * must mount before the keyboard opens, because it reads only the keyboard's events.
 */
export function KeyboardAvoidingContainer({ children }: { children: ReactNode }) {
  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView
      testID="keyboard-avoiding-container"
      behavior="padding"
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({ container: { flex: 1 } })
