import { makeStyles } from '@rneui/themed'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from './Button'
import type { IconName } from './Icon'
import { IconContainer } from './IconContainer'
import type { Action } from './InlineAction'
import { Text } from './Text'

interface EmptyStateProps extends Pick<ComponentProps<typeof IconContainer>, 'tone'> {
  icon: IconName | ReactElement
  title: string
  message: string
  action?: Action
  secondaryAction?: Action
  /** Shown between the message and the actions. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  children,
}: EmptyStateProps) {
  const styles = useStyles()
  return (
    <View style={styles.container}>
      {typeof icon === 'string' ? <IconContainer icon={icon} tone={tone} size={92} /> : icon}
      <Text variant="headline" align="center" role="heading" style={styles.spaced}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
      {action && <Button {...action} style={styles.spaced} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  message: { maxWidth: 300 },
  spaced: { marginTop: spacing.sm },
}))
