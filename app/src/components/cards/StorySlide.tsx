import { makeStyles } from '@rneui/themed'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { StoryCard } from '../../lib/api/schema'
import { isLongHeadline } from '../../lib/headline'
import { useIsCompactHeight } from '../../lib/useIsCompactHeight'
import { selectIsStoryRead } from '../../store/historySlice'
import { useAppSelector } from '../../store/hooks'
import { LeaningBar } from '../LeaningBar'
import { StoryImage } from '../StoryImage'
import { StoryMetadata } from '../StoryMetadata'
import { StorySummary } from '../StorySummary'
import { Text } from '../Text'
import { SlideContainer } from './SlideContainer'
import { SlideScrim } from './SlideScrim'

// A slide cannot scroll, so its longer texts scale less. The Story screen shows them in full.
const MAX_FONT_SCALE = 1.3

const REGULAR_LAYOUT = {
  iconSize: 88,
  headlineVariant: 'display',
  longHeadlineVariant: 'headline',
  headlineLineCount: 6,
  summaryLineCount: 4,
} as const

const COMPACT_LAYOUT = {
  iconSize: 56,
  headlineVariant: 'headline',
  longHeadlineVariant: 'cardTitle',
  headlineLineCount: 5,
  summaryLineCount: 2,
} as const

export const StorySlide = memo(function StorySlide({ story }: { story: StoryCard }) {
  const styles = useStyles()
  const layout = useIsCompactHeight() ? COMPACT_LAYOUT : REGULAR_LAYOUT
  const isRead = useAppSelector((state) => selectIsStoryRead(state, story.id))
  return (
    <SlideContainer>
      <View style={styles.image}>
        <StoryImage
          imageUrl={story.imageUrl}
          category={story.category}
          iconSize={layout.iconSize}
          style={StyleSheet.absoluteFill}
        />
        <SlideScrim />
      </View>
      <View style={styles.body}>
        <StoryMetadata story={story} />
        <Text
          variant={
            isLongHeadline(story.headline) ? layout.longHeadlineVariant : layout.headlineVariant
          }
          color={isRead ? 'textSecondary' : 'textPrimary'}
          role="heading"
          numberOfLines={layout.headlineLineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {story.headline}
        </Text>
        <StorySummary
          story={story}
          numberOfLines={layout.summaryLineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
        <LeaningBar counts={story} sourceCount={story.sourceCount} />
      </View>
    </SlideContainer>
  )
})

const useStyles = makeStyles(({ spacing }) => ({
  image: { flex: 1 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
}))
