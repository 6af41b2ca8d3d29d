import { makeStyles, useTheme } from '@rneui/themed'
import { useState, type ReactNode } from 'react'
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { StoryCard } from '../../lib/api/schema'
import { Screen, useContentStyle } from '../Screen'
import { StoryImage } from '../StoryImage'
import { StoryMetadata } from '../StoryMetadata'
import { Text } from '../Text'
import { ThemedRefreshControl } from '../ThemedRefreshControl'
import { StoryHeader } from './StoryHeader'

// The cover's height below the status bar, as a ratio of the window's height.
export const IMAGE_HEIGHT_RATIO = 0.28
const ARTWORK_HEIGHT_RATIO = 0.2

interface StoryLayoutProps {
  story: StoryCard
  actions: ReactNode
  isRefreshing: boolean
  onRefresh: () => void
  children: ReactNode
}

/** The cover and the headline above `children`, and a header that replaces them on scrolling. */
export function StoryLayout({
  story,
  actions,
  isRefreshing,
  onRefresh,
  children,
}: StoryLayoutProps) {
  const styles = useStyles()
  const contentStyle = useContentStyle()
  const { sizes, spacing } = useTheme().theme
  const topInset = useSafeAreaInsets().top
  const windowHeight = useWindowDimensions().height
  const [headlineHeight, setHeadlineHeight] = useState(0)
  const [isPastCover, setIsPastCover] = useState(false)
  const [isPastHeadline, setIsPastHeadline] = useState(false)
  const coverHeight = windowHeight * (story.imageUrl ? IMAGE_HEIGHT_RATIO : ARTWORK_HEIGHT_RATIO)
  const headerHeight = sizes.touchTarget + 2 * spacing.md

  function updateHeader({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // A hidden scroll view has no size, and its offset then reads as 0.
    if (nativeEvent.layoutMeasurement.height === 0) return
    const offsetPastCover = nativeEvent.contentOffset.y + headerHeight - coverHeight
    setIsPastCover(offsetPastCover > 0)
    setIsPastHeadline(offsetPastCover > headlineHeight)
  }

  return (
    <Screen edges={[]}>
      <StoryHeader
        headline={story.headline}
        actions={actions}
        isOpaque={isPastCover}
        isHeadlineVisible={isPastHeadline}
      />
      <ScrollView
        onScroll={updateHeader}
        scrollEventThrottle={16}
        refreshControl={
          <ThemedRefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            progressViewOffset={topInset}
          />
        }
      >
        <StoryImage
          imageUrl={story.imageUrl}
          category={story.category}
          style={{ height: topInset + coverHeight }}
        />
        <View style={contentStyle}>
          <View
            onLayout={({ nativeEvent }) => setHeadlineHeight(nativeEvent.layout.height)}
            style={styles.headline}
          >
            <StoryMetadata story={story} />
            <Text variant="headline" role="heading">
              {story.headline}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </Screen>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  headline: { gap: spacing.sm, marginTop: spacing.md },
}))
