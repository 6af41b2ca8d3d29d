import { ListItem, makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { View, type AccessibilityProps } from 'react-native'
import type { ColorName } from '../theme'
import { HeadingRow } from './HeadingRow'
import { Icon, type IconName } from './Icon'
import { IconContainer } from './IconContainer'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface ListRowProps extends AccessibilityProps {
  title: string
  /** Shares the title's line, and wraps below it when both do not fit. */
  badge?: ReactNode
  subtitle?: string
  subtitleColor?: ColorName
  value?: string
  icon?: IconName
  /** Shown in place of `icon`. */
  leading?: ReactNode
  /** May be a control only if the row has no `onPress`, because buttons must not nest. */
  trailing?: ReactNode
  chevron?: boolean
  destructive?: boolean
  disabled?: boolean
  onPress?: () => void
  onLongPress?: () => void
}

export function ListRow({
  title,
  badge,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  icon,
  leading,
  trailing,
  onPress,
  onLongPress,
  chevron = Boolean(onPress),
  destructive,
  ...props
}: ListRowProps) {
  const styles = useStyles()
  const content = (
    <ListItem pad={12} containerStyle={styles.row}>
      {icon ? <IconContainer icon={icon} tone={destructive ? 'error' : 'primary'} /> : leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <View style={styles.titles}>
            <HeadingRow>
              <Text
                variant="rowTitle"
                color={destructive ? 'error' : 'textPrimary'}
                style={styles.title}
              >
                {title}
              </Text>
              {badge}
            </HeadingRow>
            {subtitle ? (
              <Text variant="caption" color={subtitleColor}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {value ? (
            <Text variant="caption" color="textSecondary">
              {value}
            </Text>
          ) : null}
        </View>
        {trailing}
        {chevron && <Icon name="chevron-forward" size={16} color="textSecondary" />}
      </View>
    </ListItem>
  )
  if (!onPress && !onLongPress) return content
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress?.()}
      onLongPress={onLongPress}
      {...props}
    >
      {content}
    </Touchable>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: 'transparent',
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The value wraps below the title when both do not fit.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flexShrink: 1 },
  titles: { flexGrow: 1, flexShrink: 1, gap: 1 },
}))
