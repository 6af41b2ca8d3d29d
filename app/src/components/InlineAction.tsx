import { makeStyles } from '@rneui/themed'
import type { ColorName } from '../theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Action {
  label: string
  onPress: () => void
}

/** A small text button at the end of a banner, snackbar or section heading. */
export function InlineAction({
  label,
  onPress,
  color = 'primary',
}: Action & { color?: ColorName }) {
  const styles = useStyles()
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = makeStyles(({ sizes }) => ({
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}))
