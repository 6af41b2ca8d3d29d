import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { makeStyles, useTheme } from '@rneui/themed'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { Platform, Text, TouchableOpacity } from 'react-native'
import type { TimePickerProps } from './types'

// A day without a daylight saving change, so that every time of day exists.
const REFERENCE_DATE = '2025-01-15'

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const styles = useStyles()
  const { theme } = useTheme()
  const pickerProps = {
    mode: 'time',
    value: parseISO(`${REFERENCE_DATE}T${value}`),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'HH:mm')),
  } as const

  if (Platform.OS === 'android') {
    return (
      <TouchableOpacity
        accessibilityRole="button"
        aria-label={`${label}, ${value}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
        style={styles.button}
      >
        <Text style={styles.value}>{value}</Text>
      </TouchableOpacity>
    )
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      locale="tr-TR"
      themeVariant={theme.mode}
      accentColor={theme.colors.primary}
    />
  )
}

const useStyles = makeStyles(({ colors, radii, sizes, spacing, typography }) => ({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  value: { ...typography.button, color: colors.primary },
}))
