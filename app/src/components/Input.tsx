import { Input as BaseInput } from '@rneui/base'
import { makeStyles, useTheme } from '@rneui/themed'
import { useState, type ReactElement, type Ref } from 'react'
import type { StyleProp, TextInput, TextInputProps, ViewStyle } from 'react-native'

export type InputRef = BaseInput & TextInput

export interface InputProps extends TextInputProps {
  ref?: Ref<InputRef>
  invalid?: boolean
  leftIcon?: ReactElement<object>
  rightIcon?: ReactElement<object>
  frameStyle?: StyleProp<ViewStyle>
}

/** The themed text input under TextField and SearchField. */
export function Input({ invalid, frameStyle, onFocus, onBlur, ...props }: InputProps) {
  const styles = useStyles()
  const { theme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <BaseInput
      keyboardAppearance={theme.mode}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.primary}
      renderErrorMessage={false}
      // iOS moves a multiline field above the keyboard only if the field does not scroll itself.
      scrollEnabled={false}
      containerStyle={styles.container}
      inputContainerStyle={[
        styles.frame,
        frameStyle,
        isFocused && styles.focused,
        invalid && styles.invalid,
      ]}
      inputStyle={[styles.input, props.multiline && styles.multiline]}
      leftIconContainerStyle={styles.leftIcon}
      rightIconContainerStyle={styles.rightIcon}
      onFocus={(event) => {
        setIsFocused(true)
        onFocus?.(event)
      }}
      onBlur={(event) => {
        setIsFocused(false)
        onBlur?.(event)
      }}
      {...props}
    />
  )
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing, typography }) => ({
  container: { paddingHorizontal: 0 },
  frame: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // No lineHeight: it shifts single-line text on iOS. The frame shows focus in place of an outline.
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.button, paddingVertical: spacing.md, textAlignVertical: 'top' },
  leftIcon: { marginVertical: 0, paddingRight: spacing.sm },
  rightIcon: { height: sizes.touchTarget, marginVertical: 0, marginRight: -spacing.lg },
}))
