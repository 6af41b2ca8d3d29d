import type { Category, StoryCard } from '../lib/api/schema'
import { api } from './api'
import { fetchNextFeedPage, refreshFeed } from './feedSlice'
import { useAppDispatch, useAppSelector } from './hooks'
import { toSinglePageList, usePagedQuery, type PagedList } from './pagedList'
import { useRefresh, useResource } from './resource'

export function useFeed(): PagedList<StoryCard> {
  const dispatch = useAppDispatch()
  const feed = useAppSelector((state) => state.feed)
  const refreshState = useRefresh(() => dispatch(refreshFeed()))

  return {
    ...refreshState,
    items: feed.stories,
    fetchedAt: feed.fetchedAt,
    isLoading: feed.activeRequest !== null && feed.stories.length === 0,
    isLoadingNextPage: feed.activeRequest?.isFirstPage === false,
    hasNextPage: feed.nextCursor !== null,
    firstPageError: feed.firstPageError,
    nextPageError: feed.nextPageError,
    loadNextPage: () => void dispatch(fetchNextFeedPage()),
  }
}

export function useCategoryFeed(category: Category): PagedList<StoryCard> {
  return usePagedQuery(api.useGetCategoryFeedInfiniteQuery(category))
}

/** The Radar as a list of one page; a null category means all of them. */
export function useRadar(category: Category | null): PagedList<StoryCard> {
  return toSinglePageList(useResource(api.useGetRadarQuery(category)))
}
