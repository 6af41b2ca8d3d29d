import { makeStyles } from '@rneui/themed'
import { Text, type TextProps } from './Text'

interface SectionLabelProps extends Pick<TextProps, 'color'> {
  children: string
  /** Whether to add space that separates the label from the section above. */
  spaced?: boolean
}

export function SectionLabel({
  children,
  color = 'textSecondary',
  spaced = true,
}: SectionLabelProps) {
  const styles = useStyles()
  return (
    <Text
      variant="sectionLabel"
      color={color}
      role="heading"
      aria-label={children}
      style={spaced && styles.spaced}
    >
      {children.toLocaleUpperCase('tr')}
    </Text>
  )
}

const useStyles = makeStyles(({ spacing }) => ({ spaced: { marginTop: spacing.sm } }))
