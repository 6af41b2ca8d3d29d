import { makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '../Icon'
import { Touchable } from '../Touchable'

const ICONS = {
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
} as const

interface SelectableRowProps {
  role: keyof typeof ICONS
  /** Accessibility label. */
  label: string
  selected: boolean
  onPress: () => void
  children: ReactNode
}

export function SelectableRow({ role, label, selected, onPress, children }: SelectableRowProps) {
  const styles = useStyles()
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon
        name={selected ? ICONS[role].selected : ICONS[role].unselected}
        size={24}
        color={selected ? 'primary' : 'textSecondary'}
      />
      <View style={styles.content}>{children}</View>
    </Touchable>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  content: { flex: 1, gap: 6, paddingRight: spacing.xs },
}))
