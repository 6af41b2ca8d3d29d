import { router } from 'expo-router'
import { strings } from '../../i18n/tr'
import { useAppDispatch } from '../../store/hooks'
import { feedModeChanged } from '../../store/profileSlice'
import { useFeed } from '../../store/storyListHooks'
import { TabHeader } from '../Header'
import { IconButton } from '../IconButton'
import { PagedStoryList } from '../PagedStoryList'
import { Screen } from '../Screen'
import { FeedEmptyState } from './FeedEmptyState'
import { renderFeedItem } from './renderFeedItem'

export function FeedList() {
  const dispatch = useAppDispatch()
  const feed = useFeed()
  return (
    <Screen>
      <TabHeader
        title={strings.tabs.feed}
        actions={
          <>
            <IconButton
              icon="albums-outline"
              label={strings.feed.openCards}
              onPress={() => dispatch(feedModeChanged('cards'))}
            />
            <IconButton
              icon="pie-chart-outline"
              label={strings.feed.openPerspective}
              onPress={() => router.navigate('/perspective')}
            />
            <IconButton
              icon="settings-outline"
              label={strings.feed.openSettings}
              onPress={() => router.navigate('/settings')}
            />
          </>
        }
      />
      <PagedStoryList
        list={feed}
        renderItem={renderFeedItem}
        emptyState={<FeedEmptyState />}
        startsWithLargeCard
      />
    </Screen>
  )
}
