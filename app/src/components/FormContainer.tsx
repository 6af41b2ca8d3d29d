import { makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useContentStyle } from './Screen'

interface FormContainerProps {
  children: ReactNode
  /** Stays below the fields and above the keyboard. */
  footer?: ReactNode
}

/** Must be a direct child of Screen: the keyboard overlap is measured relative to the parent. */
export function FormContainer({ children, footer }: FormContainerProps) {
  const styles = useStyles()
  const contentStyle = useContentStyle()
  return (
    // Edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {footer ? <View style={[contentStyle, styles.footer]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { flex: 1 },
  footer: { flexGrow: 0, gap: spacing.sm, paddingTop: spacing.sm },
}))
