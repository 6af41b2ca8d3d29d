import { makeStyles } from '@rneui/themed'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { strings } from '../../i18n/tr'
import { IconButton } from '../IconButton'

interface CardsHeaderProps {
  onClose: () => void
  pagination?: ReactNode
  banner?: ReactNode
}

/** Overlays the top of the current slide. */
export function CardsHeader({ onClose, pagination, banner }: CardsHeaderProps) {
  const styles = useStyles(useSafeAreaInsets().top)
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View>{pagination}</View>
        <IconButton icon="list-outline" label={strings.cards.openList} onPress={onClose} />
      </View>
      {banner}
    </View>
  )
}

const useStyles = makeStyles(({ spacing }, topInset: number) => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: topInset + spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
}))
