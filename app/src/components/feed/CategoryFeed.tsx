import { router } from 'expo-router'
import { strings } from '../../i18n/tr'
import type { Category } from '../../lib/api/schema'
import { CATEGORY_ICONS } from '../../lib/categories'
import { useCategoryFeed } from '../../store/storyListHooks'
import { EmptyState } from '../EmptyState'
import { StackHeader } from '../Header'
import { PagedStoryList } from '../PagedStoryList'
import { Screen } from '../Screen'
import { renderFeedItem } from './renderFeedItem'

export function CategoryFeed({ category }: { category: Category }) {
  const categoryFeed = useCategoryFeed(category)
  const { title, message, action } = strings.categoryFeed.empty
  return (
    <Screen>
      <StackHeader title={strings.categories[category]} />
      <PagedStoryList
        list={categoryFeed}
        renderItem={renderFeedItem}
        emptyState={
          <EmptyState
            icon={`${CATEGORY_ICONS[category]}-outline`}
            title={title}
            message={message}
            action={{ label: action, onPress: () => router.dismissTo('/explore') }}
          />
        }
        startsWithLargeCard
      />
    </Screen>
  )
}
