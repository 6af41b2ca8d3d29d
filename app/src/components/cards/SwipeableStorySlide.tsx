import { makeStyles, useTheme } from '@rneui/themed'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { StoryCard } from '../../lib/api/schema'
import { openStory } from '../../lib/navigation'
import { IconContainer } from '../IconContainer'
import { useSavedStory } from '../useSavedStory'
import { StorySlide } from './StorySlide'

/** The distances, in points, after which a drag counts as horizontal or as vertical. */
export const HORIZONTAL_SLOP = 16
export const VERTICAL_SLOP = 12

const SAVE_DISTANCE = 96
// A short, fast swipe counts with the distance that it would travel in this time.
const MOMENTUM_SECONDS = 0.08
const ROTATION_DEGREES_PER_POINT = 0.025

/** A slide that follows a drag to the right and then saves its story. A tap opens the story. */
export function SwipeableStorySlide({ story }: { story: StoryCard }) {
  const styles = useStyles()
  const cornerRadius = useTheme().theme.radii.sheet
  const { addToSaved } = useSavedStory(story)
  const offsetX = useSharedValue(0)
  const saveProgress = useDerivedValue(() => Math.min(offsetX.get() / SAVE_DISTANCE, 1))

  const saveGesture = Gesture.Pan()
    .withTestId(`save-gesture-${story.id}`)
    .activeOffsetX(HORIZONTAL_SLOP)
    .failOffsetY([-VERTICAL_SLOP, VERTICAL_SLOP])
    .onUpdate(({ translationX }) => offsetX.set(Math.max(translationX, 0)))
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const projectedDistance = translationX + velocityX * MOMENTUM_SECONDS
      if (isSuccessful && projectedDistance >= SAVE_DISTANCE) scheduleOnRN(addToSaved)
      offsetX.set(withSpring(0, { overshootClamping: true }))
    })
  const openGesture = Gesture.Tap()
    .withTestId(`open-gesture-${story.id}`)
    .maxDistance(VERTICAL_SLOP)
    .runOnJS(true)
    .onStart(() => openStory(story.id))

  const slideStyle = useAnimatedStyle(() => ({
    borderRadius: saveProgress.get() * cornerRadius,
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${offsetX.get() * ROTATION_DEGREES_PER_POINT}deg` },
    ],
  }))
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: saveProgress.get(),
    transform: [{ scale: interpolate(saveProgress.get(), [0, 1], [0.6, 1]) }],
  }))

  return (
    <GestureDetector gesture={Gesture.Race(saveGesture, openGesture)}>
      <View style={styles.container}>
        <Animated.View style={[styles.indicator, indicatorStyle]}>
          <IconContainer icon="bookmark" size={56} />
        </Animated.View>
        <Animated.View style={[styles.slide, slideStyle]}>
          <StorySlide story={story} />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  indicator: { position: 'absolute', left: spacing.lg },
  slide: { flex: 1, overflow: 'hidden' },
}))
