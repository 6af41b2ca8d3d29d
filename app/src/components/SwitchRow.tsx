import { makeStyles, Switch, useTheme } from '@rneui/themed'
import { View } from 'react-native'
import { ListRow, type ListRowProps } from './ListRow'

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleColor' | 'icon' | 'disabled'
> {
  value: boolean
  onValueChange: (value: boolean) => void
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps) {
  const styles = useStyles()
  const { colors } = useTheme().theme
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            color={colors.onImage}
            trackColor={{ true: colors.switchTrackOn, false: colors.switchTrackOff }}
          />
        </View>
      }
    />
  )
}

const useStyles = makeStyles({ indicator: { pointerEvents: 'none' } })
