import { useState } from 'react'
import { toApiError, type ApiError } from '../lib/api/apiError'

/** One server read, as a screen shows it. `data` stays available after a failed reload. */
export interface Resource<Data> {
  data: Data | undefined
  /** When `data` was fetched, in epoch milliseconds. */
  fetchedAt: number | null
  /** A request is running and there is no data to show. */
  isLoading: boolean
  /** True only during a call of `refresh`, never for a background reload. */
  isRefreshing: boolean
  error: ApiError | null
  refresh: () => void
}

export interface QueryResult<Data> {
  currentData?: Data
  error?: unknown
  fulfilledTimeStamp?: number
  isFetching: boolean
}

/** RTK Query keeps the previous error during a reload; screens show none then. */
export function getQueryError(query: QueryResult<unknown>): ApiError | null {
  return query.error && !query.isFetching ? toApiError(query.error) : null
}

/** Tracks a pull to refresh, whose indicator must not appear for background reloads. */
export function useRefresh(reload: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false)

  function refresh(): void {
    setIsRefreshing(true)
    void reload().finally(() => setIsRefreshing(false))
  }

  return { isRefreshing, refresh }
}

/** Adapts the result of an RTK Query query hook. */
export function useResource<Data>(
  query: QueryResult<Data> & { refetch: () => Promise<unknown> },
): Resource<Data> {
  const refreshState = useRefresh(query.refetch)

  return {
    ...refreshState,
    data: query.currentData,
    fetchedAt: query.fulfilledTimeStamp ?? null,
    isLoading: query.isFetching && query.currentData === undefined,
    error: getQueryError(query),
  }
}
