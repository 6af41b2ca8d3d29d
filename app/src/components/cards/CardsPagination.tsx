import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import { IconButton } from '../IconButton'
import { Text } from '../Text'

interface CardsPaginationProps {
  /** Equals `storyCount` on the slide after the last story. */
  slideIndex: number
  storyCount: number
  onPrevious: () => void
  onNext: () => void
}

export function CardsPagination({
  slideIndex,
  storyCount,
  onPrevious,
  onNext,
}: CardsPaginationProps) {
  const styles = useStyles()
  const position = Math.min(slideIndex + 1, storyCount)
  return (
    <View style={styles.pagination}>
      <IconButton
        variant="plain"
        icon="chevron-up"
        label={strings.cards.previous}
        disabled={slideIndex === 0}
        onPress={onPrevious}
      />
      <Text
        variant="captionStrong"
        aria-label={strings.cards.positionLabel(position, storyCount)}
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        style={styles.position}
      >
        {strings.cards.position(position, storyCount)}
      </Text>
      <IconButton
        variant="plain"
        icon="chevron-down"
        label={strings.cards.next}
        disabled={slideIndex === storyCount}
        onPress={onNext}
      />
    </View>
  )
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  pagination: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  position: { fontVariant: ['tabular-nums'] },
}))
