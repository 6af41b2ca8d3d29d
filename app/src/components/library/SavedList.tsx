import { strings } from '../../i18n/tr'
import { useAppSelector } from '../../store/hooks'
import { MAX_SAVED_STORY_COUNT, selectSavedStories } from '../../store/savedSlice'
import { Banner } from '../Banner'
import { Text } from '../Text'
import { LibraryList } from './LibraryList'
import { SavedStoryItem } from './SavedStoryItem'

export function SavedList() {
  const items = useAppSelector(selectSavedStories)
  const { emptyTitle, emptyMessage, swipeHint } = strings.library.saved
  return (
    <LibraryList
      items={items}
      renderItem={({ item }) => <SavedStoryItem story={item.story} />}
      emptyState={{ icon: 'bookmark-outline', title: emptyTitle, message: emptyMessage }}
      banner={
        items.length >= MAX_SAVED_STORY_COUNT && (
          <Banner
            tone="warning"
            icon="bookmarks-outline"
            message={strings.errors.saved_limit_reached}
          />
        )
      }
      headerAccessory={
        <Text variant="caption" color="textSecondary" aria-hidden>
          {swipeHint}
        </Text>
      }
    />
  )
}
