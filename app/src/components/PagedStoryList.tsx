import { makeStyles } from '@rneui/themed'
import { useScrollToTop } from 'expo-router'
import { useRef, type ReactElement } from 'react'
import { FlatList, type ListRenderItem } from 'react-native'
import type { PagedList } from '../store/pagedList'
import { ErrorState } from './ErrorState'
import { ListFooter } from './ListFooter'
import { useContentStyle } from './Screen'
import { StaleDataBanner } from './StaleDataBanner'
import { StoryListSkeleton } from './StoryListSkeleton'
import { ThemedRefreshControl } from './ThemedRefreshControl'

export const INITIAL_ROW_COUNT = 6
const NEXT_PAGE_THRESHOLD_VIEWPORTS = 1.5

interface PagedStoryListProps<Item> {
  list: PagedList<Item>
  renderItem: ListRenderItem<Item>
  emptyState: ReactElement
  /** Scrolls with the rows, and stays in every state. */
  header?: ReactElement
  /** Gives the skeleton the shape of a list whose first card is large. */
  startsWithLargeCard?: boolean
}

/** A list with pull to refresh, paging, and its loading, empty, error and offline states. */
export function PagedStoryList<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  header,
  startsWithLargeCard,
}: PagedStoryListProps<Item>) {
  const styles = useStyles()
  const contentStyle = useContentStyle()
  const listRef = useRef<FlatList<Item>>(null)
  useScrollToTop(listRef)
  const hasItems = list.items.length > 0

  function renderPlaceholder(): ReactElement {
    if (list.isLoading) return <StoryListSkeleton startsWithLargeCard={startsWithLargeCard} />
    if (!list.firstPageError) return emptyState
    return <ErrorState code={list.firstPageError.code} onRetry={list.refresh} />
  }

  return (
    <>
      {hasItems && (
        <StaleDataBanner
          fetchedAt={list.fetchedAt}
          error={list.firstPageError}
          onRetry={list.refresh}
          style={styles.banner}
        />
      )}
      <FlatList
        ref={listRef}
        testID="story-list"
        data={list.items}
        renderItem={renderItem}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={list.nextPageError ? undefined : list.loadNextPage}
        onEndReachedThreshold={NEXT_PAGE_THRESHOLD_VIEWPORTS}
        refreshControl={
          <ThemedRefreshControl refreshing={list.isRefreshing} onRefresh={list.refresh} />
        }
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          hasItems ? (
            <ListFooter status={getFooterStatus(list)} onRetry={list.loadNextPage} />
          ) : null
        }
      />
    </>
  )
}

function getFooterStatus(list: PagedList<unknown>) {
  if (list.isLoadingNextPage) return 'loading'
  if (list.nextPageError) return 'failed'
  return list.hasNextPage ? 'idle' : 'end'
}

const useStyles = makeStyles(({ spacing }) => ({
  banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}))
