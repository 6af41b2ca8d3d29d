import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface SegmentedControlProps<Value> {
  /** Accessibility label of the group. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
  /** `tab` switches the content below; `radio` sets a value. */
  role?: 'tab' | 'radio'
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  const isTabList = role === 'tab'
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role={role}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.mutedBackground,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs, borderRadius: radii.pill },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.raisedBackground, boxShadow: `0 1px 4px ${colors.shadow}` },
}))
