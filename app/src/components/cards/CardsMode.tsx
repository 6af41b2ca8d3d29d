import { makeStyles } from '@rneui/themed'
import { ScrollView } from 'react-native'
import { useHardwareBack } from '../../lib/useHardwareBack'
import { useAppDispatch } from '../../store/hooks'
import { feedModeChanged } from '../../store/profileSlice'
import { useFeed } from '../../store/storyListHooks'
import { ErrorState } from '../ErrorState'
import { FeedEmptyState } from '../feed/FeedEmptyState'
import { Screen, useContentStyle } from '../Screen'
import { CardsFooter } from './CardsFooter'
import { CardsHeader } from './CardsHeader'
import { SlideSkeleton } from './SlideSkeleton'
import { StoryCarousel } from './StoryCarousel'

export function CardsMode() {
  const styles = useStyles()
  const contentStyle = useContentStyle()
  const dispatch = useAppDispatch()
  const feed = useFeed()
  const showList = () => dispatch(feedModeChanged('list'))
  useHardwareBack(showList)

  // A refresh replaces the stories, so the key restarts the carousel at the first one.
  if (feed.items.length > 0) {
    return <StoryCarousel key={feed.fetchedAt} feed={feed} onClose={showList} />
  }
  return (
    <Screen edges={[]}>
      <CardsHeader onClose={showList} />
      {feed.isLoading ? (
        <>
          <SlideSkeleton />
          <CardsFooter feed={feed} />
        </>
      ) : (
        <ScrollView contentContainerStyle={[contentStyle, styles.belowHeader]}>
          {feed.firstPageError ? (
            <ErrorState code={feed.firstPageError.code} onRetry={feed.refresh} />
          ) : (
            <FeedEmptyState />
          )}
        </ScrollView>
      )}
    </Screen>
  )
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  belowHeader: { paddingTop: sizes.touchTarget + spacing.md },
}))
