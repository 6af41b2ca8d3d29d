import { makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer'
import { useContentStyle } from './Screen'

interface FormContainerProps {
  children: ReactNode
  /** Stays below the fields and above the keyboard. */
  footer?: ReactNode
}

/** Must be a direct child of Screen, as KeyboardAvoidingContainer requires. */
export function FormContainer({ children, footer }: FormContainerProps) {
  const styles = useStyles()
  const contentStyle = useContentStyle()
  return (
    <KeyboardAvoidingContainer>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {footer ? <View style={[contentStyle, styles.footer]}>{footer}</View> : null}
    </KeyboardAvoidingContainer>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  footer: { flexGrow: 0, gap: spacing.sm, paddingTop: spacing.sm },
}))
