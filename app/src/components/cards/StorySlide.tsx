import { makeStyles } from '@rneui/themed'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { StoryCard } from '../../lib/api/schema'
import { useIsCompactHeight } from '../../lib/useIsCompactHeight'
import { selectIsStoryRead } from '../../store/historySlice'
import { useAppSelector } from '../../store/hooks'
import { LeaningBar } from '../LeaningBar'
import { StoryImage } from '../StoryImage'
import { StoryMetadata } from '../StoryMetadata'
import { Text } from '../Text'
import { SlideContainer } from './SlideContainer'
import { SlideScrim } from './SlideScrim'

// A slide cannot scroll, so its longer texts scale less. The Story screen shows them in full.
const MAX_FONT_SCALE = 1.3

export const StorySlide = memo(function StorySlide({ story }: { story: StoryCard }) {
  const styles = useStyles()
  const isCompact = useIsCompactHeight()
  const isRead = useAppSelector((state) => selectIsStoryRead(state, story.id))
  return (
    <SlideContainer>
      <View style={styles.image}>
        <StoryImage
          imageUrl={story.imageUrl}
          category={story.category}
          iconSize={isCompact ? 56 : 88}
          style={StyleSheet.absoluteFill}
        />
        <SlideScrim />
      </View>
      <View style={styles.body}>
        <StoryMetadata story={story} />
        <Text
          variant={isCompact ? 'headline' : 'display'}
          color={isRead ? 'textSecondary' : 'textPrimary'}
          role="heading"
          numberOfLines={isCompact ? 4 : 6}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {story.headline}
        </Text>
        {story.summary ? (
          <Text
            color="textSecondary"
            numberOfLines={isCompact ? 2 : 4}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {story.summarySourceName ? (
              <Text
                variant="rowTitle"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.credit}
              >
                {`${story.summarySourceName}: `}
              </Text>
            ) : null}
            {story.summary}
          </Text>
        ) : null}
        <View style={styles.chart}>
          <LeaningBar counts={story} sourceCount={story.sourceCount} />
        </View>
      </View>
    </SlideContainer>
  )
})

const useStyles = makeStyles(({ spacing, typography }) => ({
  image: { flex: 1 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  credit: { lineHeight: typography.body.lineHeight },
  chart: { marginTop: spacing.sm },
}))
