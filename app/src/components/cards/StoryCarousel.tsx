import { makeStyles } from '@rneui/themed'
import { useEffect, useMemo, useRef, useState } from 'react'
import { clamp, Easing } from 'react-native-reanimated'
import {
  Carousel,
  type CarouselAnimation,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel'
import type { StoryCard } from '../../lib/api/schema'
import type { PagedList } from '../../store/pagedList'
import { Screen } from '../Screen'
import { StaleDataBanner } from '../StaleDataBanner'
import { CardsFooter } from './CardsFooter'
import { CardsHeader } from './CardsHeader'
import { CardsPagination } from './CardsPagination'
import { PagingSlide } from './PagingSlide'
import { HORIZONTAL_SLOP, SwipeableStorySlide, VERTICAL_SLOP } from './SwipeableStorySlide'

const NEXT_PAGE_THRESHOLD_SLIDES = 5
const RENDER_WINDOW_SIZE = 3
const SNAP_ANIMATION: CarouselAnimation = {
  type: 'timing',
  duration: 320,
  easing: Easing.out(Easing.cubic),
}

interface StoryCarouselProps {
  feed: PagedList<StoryCard>
  onClose: () => void
}

export function StoryCarousel({ feed, onClose }: StoryCarouselProps) {
  const styles = useStyles()
  const carouselRef = useRef<CarouselRef>(null)
  const [slideIndex, setSlideIndex] = useState(0)
  const { items: stories, nextPageError, loadNextPage } = feed
  // The null entry is the PagingSlide.
  const slides = useMemo(() => [...stories, null], [stories])

  const isNearEnd = stories.length - slideIndex <= NEXT_PAGE_THRESHOLD_SLIDES
  useEffect(() => {
    if (isNearEnd && !nextPageError) loadNextPage()
  }, [isNearEnd, nextPageError, loadNextPage])

  return (
    <Screen edges={[]}>
      <CardsHeader
        onClose={onClose}
        pagination={
          <CardsPagination
            slideIndex={slideIndex}
            storyCount={stories.length}
            onPrevious={() => carouselRef.current?.prev()}
            onNext={() => carouselRef.current?.next()}
          />
        }
        banner={
          <StaleDataBanner
            fetchedAt={feed.fetchedAt}
            error={feed.firstPageError}
            onRetry={feed.refresh}
          />
        }
      />
      <Carousel
        ref={carouselRef}
        data={slides}
        orientation="vertical"
        animation={SNAP_ANIMATION}
        renderWindowSize={RENDER_WINDOW_SIZE}
        onConfigurePanGesture={restrictToVerticalPan}
        onProgressChange={(progress) =>
          setSlideIndex(clamp(Math.round(progress), 0, stories.length))
        }
        renderItem={({ item: story }) =>
          story ? <SwipeableStorySlide story={story} /> : <PagingSlide feed={feed} />
        }
        style={styles.carousel}
      />
      <CardsFooter feed={feed} story={stories[slideIndex]} />
    </Screen>
  )
}

function restrictToVerticalPan(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetY([-VERTICAL_SLOP, VERTICAL_SLOP])
    .failOffsetX([-HORIZONTAL_SLOP, HORIZONTAL_SLOP])
}

const useStyles = makeStyles({ carousel: { flex: 1 } })
