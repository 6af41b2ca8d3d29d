import { makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import { navigateBack } from '../lib/navigation'
import { IconButton } from './IconButton'
import { Text } from './Text'

interface TabHeaderProps {
  title: string
  subtitle?: string
  actions?: ReactNode
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  const styles = useStyles()
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text variant="screenTitle" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
    </View>
  )
}

interface StackHeaderProps {
  title?: string
  /** Custom content between the back button and the actions. */
  children?: ReactNode
  actions?: ReactNode
}

export function StackHeader({ title, children, actions }: StackHeaderProps) {
  const styles = useStyles()
  return (
    <View style={[styles.header, styles.row]}>
      <IconButton icon="chevron-back" label={strings.actions.back} onPress={navigateBack} />
      <View style={[styles.title, styles.stackTitle]}>
        {title ? (
          <Text variant="headline" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : null}
        {children}
      </View>
      {actions}
    </View>
  )
}

const useStyles = makeStyles(({ spacing, sizes }) => ({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
  stackTitle: { marginLeft: spacing.xs },
}))
