import { skipToken } from '@reduxjs/toolkit/query'
import type { EditorSourceList, StoryCard, StoryDetail } from '../lib/api/schema'
import { editorApi } from './editorApi'
import { toSinglePageList, usePagedQuery, type PagedList } from './pagedList'
import { useResource, type Resource } from './resource'

const HEALTH_POLLING_INTERVAL_MS = 10_000

/** Polls, so that the result of a new RSS feed's first download appears without a refresh. */
export function useEditorSources(): Resource<EditorSourceList> {
  // Polling stops at an error, which each new attempt would otherwise hide and show again.
  const { isError } = editorApi.endpoints.getEditorSources.useQueryState(undefined)
  const pollingInterval = isError ? 0 : HEALTH_POLLING_INTERVAL_MS
  return useResource(editorApi.useGetEditorSourcesQuery(undefined, { pollingInterval }))
}

/** An empty `search` lists every open story. */
export function useStorySearch(search: string): PagedList<StoryCard> {
  return usePagedQuery(editorApi.useSearchStoriesInfiniteQuery(search))
}

/** The stories most similar to `storyId`, or the other stories that match a non-empty `search`. */
export function useMergeCandidates(storyId: string, search: string): PagedList<StoryCard> {
  const similarStories = useResource(editorApi.useGetMergeCandidatesQuery(storyId))
  const matches = usePagedQuery(editorApi.useSearchStoriesInfiniteQuery(search || skipToken))
  if (!search) return toSinglePageList(similarStories)
  return { ...matches, items: matches.items.filter(({ id }) => id !== storyId) }
}

/** Unlike `useStory`, records no view. */
export function useEditorStory(storyId: string): Resource<StoryDetail> {
  return useResource(editorApi.useGetStoryQuery(storyId, { refetchOnMountOrArgChange: true }))
}
