import { useEffect, useMemo, useRef } from 'react'
import type { ApiError } from '../lib/api/apiError'
import { getQueryError, useRefresh, type QueryResult, type Resource } from './resource'
import { deduplicateById } from './storyLists'

/** What a list component needs, whichever part of the store supplies the items. */
export interface PagedList<Item> {
  items: Item[]
  /** When the items were fetched, in epoch milliseconds. */
  fetchedAt: number | null
  /** The first page is loading and there is no item to show. */
  isLoading: boolean
  /** True only during a call of `refresh`, never for a background reload. */
  isRefreshing: boolean
  isLoadingNextPage: boolean
  hasNextPage: boolean
  firstPageError: ApiError | null
  nextPageError: ApiError | null
  refresh: () => void
  /** Also retries a failed page. Does nothing during a request or after the last page. */
  loadNextPage: () => void
}

export function toSinglePageList<Item>(resource: Resource<{ items: Item[] }>): PagedList<Item> {
  const { data, error, ...status } = resource

  return {
    ...status,
    items: data?.items ?? [],
    isLoadingNextPage: false,
    hasNextPage: false,
    firstPageError: error,
    nextPageError: null,
    loadNextPage: () => undefined,
  }
}

interface InfiniteQueryResult<Item> extends QueryResult<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  isFetchNextPageError: boolean
  fetchNextPage: () => unknown
  refetch: (options: { refetchCachedPages: boolean }) => Promise<unknown>
}

/** Adapts the result of an RTK Query infinite query hook. */
export function usePagedQuery<Item extends { id: string }>(
  query: InfiniteQueryResult<Item>,
): PagedList<Item> {
  const pages = query.currentData?.pages
  const items = useMemo(
    () => deduplicateById(pages?.flatMap((page) => page.items) ?? [], (item) => item.id),
    [pages],
  )
  const error = getQueryError(query)
  const refreshState = useRefresh(async () => {
    const fetchFirstPage = () => query.refetch({ refetchCachedPages: false })
    // During another request, refetch only waits for that request.
    if (query.isFetchingNextPage) await fetchFirstPage()
    await fetchFirstPage()
  })

  const hasFailedNextPage = useRef(false)

  function loadNextPage(): void {
    if (!query.hasNextPage || query.isFetching) return
    hasFailedNextPage.current = false
    query.fetchNextPage()
  }

  // Reloading a failed query fetches only its cached pages, so the failed page has to follow.
  useEffect(() => {
    if (query.isFetchNextPageError) hasFailedNextPage.current = true
    else if (hasFailedNextPage.current && !error) loadNextPage()
  })

  return {
    ...refreshState,
    items,
    fetchedAt: query.fulfilledTimeStamp ?? null,
    isLoading: query.isFetching && items.length === 0,
    isLoadingNextPage: query.isFetchingNextPage,
    hasNextPage: query.hasNextPage,
    firstPageError: query.isFetchNextPageError ? null : error,
    nextPageError: query.isFetchNextPageError ? error : null,
    loadNextPage,
  }
}
