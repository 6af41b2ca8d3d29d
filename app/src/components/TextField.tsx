import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { Input, type InputProps } from './Input'
import { Text } from './Text'

interface TextFieldProps extends Omit<InputProps, 'invalid'> {
  label: string
  hint?: string
  error?: string
}

export function TextField({ label, hint, error, ...props }: TextFieldProps) {
  const styles = useStyles()
  const message = error ?? hint
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Input aria-label={label} accessibilityHint={message} invalid={Boolean(error)} {...props} />
      {message ? (
        <Text variant="caption" color={error ? 'error' : 'textSecondary'} aria-live="polite">
          {message}
        </Text>
      ) : null}
    </View>
  )
}

const useStyles = makeStyles({ field: { gap: 6 } })
