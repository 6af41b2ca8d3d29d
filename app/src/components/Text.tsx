import { useTheme } from '@rneui/themed'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import type { ColorName, TextVariant } from '../theme'

// Large type scales less than body text, as in the system's own styles, so long words still fit.
const MAX_SCALED_FONT_SIZE = 40

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  color?: ColorName
  align?: 'center' | 'right'
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps) {
  const { theme } = useTheme()
  const font = theme.typography[variant]
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / font.fontSize}
      style={[font, { color: theme.colors[color], textAlign: align }, style]}
      {...props}
    />
  )
}
