import { createAsyncThunk, createSlice } from '@reduxjs/toolkit'
import { toApiError, type ApiError } from '../lib/api/apiError'
import type { StoryCard, StoryPage } from '../lib/api/schema'
import { PROFILE_ACTION_KINDS } from './pendingActions'
import { sendAfterDelivery } from './queueDelivery'
import { appLaunched, localDataReset, storyMerged } from './sharedActions'
import { deduplicateById, PAGE_SIZE } from './storyLists'
import type { AppDispatch, AppThunk } from './types'

const MAX_CACHED_STORY_COUNT = 100

interface FeedState {
  stories: StoryCard[]
  /** The latest stories across refreshes, which are listed at launch and offline. */
  cachedStories: StoryCard[]
  /** When the first page was fetched, in epoch milliseconds. */
  fetchedAt: number | null
  nextCursor: string | null
  /** The only request whose answer is accepted; a refresh replaces it. */
  activeRequest: { id: string; isFirstPage: boolean } | null
  firstPageError: ApiError | null
  nextPageError: ApiError | null
}

const initialState: FeedState = {
  stories: [],
  cachedStories: [],
  fetchedAt: null,
  nextCursor: null,
  activeRequest: null,
  firstPageError: null,
  nextPageError: null,
}

function deduplicateStories(stories: StoryCard[]): StoryCard[] {
  return deduplicateById(stories, (story) => story.id)
}

function listKnownStories({ stories, cachedStories }: FeedState): StoryCard[] {
  return deduplicateStories([...stories, ...cachedStories])
}

/** Fetches the page after the cursor; null is the first page. */
const fetchFeedPage = createAsyncThunk<
  StoryPage & { fetchedAt: number },
  string | null,
  { dispatch: AppDispatch; serializedErrorType: ApiError }
>(
  'feed/fetchPage',
  async (cursor, { dispatch }) => {
    const request = { url: '/feed', params: { cursor, limit: PAGE_SIZE } }
    const page = await dispatch(sendAfterDelivery<StoryPage>(request, PROFILE_ACTION_KINDS))
    return { ...page, fetchedAt: Date.now() }
  },
  { serializeError: toApiError },
)

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder
      .addCase(appLaunched, (state) => {
        state.stories = listKnownStories(state)
      })
      .addCase(fetchFeedPage.pending, (state, { meta }) => {
        const isFirstPage = meta.arg === null
        state.activeRequest = { id: meta.requestId, isFirstPage }
        state.nextPageError = null
        if (isFirstPage) state.firstPageError = null
      })
      .addCase(fetchFeedPage.fulfilled, (state, { meta, payload }) => {
        if (state.activeRequest?.id !== meta.requestId) return
        if (state.activeRequest.isFirstPage) {
          state.stories = []
          state.fetchedAt = payload.fetchedAt
        }
        state.stories = deduplicateStories([...state.stories, ...payload.items])
        state.cachedStories = listKnownStories(state).slice(0, MAX_CACHED_STORY_COUNT)
        state.nextCursor = payload.nextCursor
        state.activeRequest = null
      })
      .addCase(fetchFeedPage.rejected, (state, { meta, error }) => {
        if (state.activeRequest?.id !== meta.requestId) return
        if (state.activeRequest.isFirstPage) state.firstPageError = error
        else state.nextPageError = error
        if (error.code === 'offline') state.stories = listKnownStories(state)
        state.activeRequest = null
      })
      .addCase(storyMerged, (state, { payload: { mergedStoryId, target } }) => {
        const resolveStory = (story: StoryCard) => (story.id === mergedStoryId ? target : story)
        state.stories = deduplicateStories(state.stories.map(resolveStory))
        state.cachedStories = deduplicateStories(state.cachedStories.map(resolveStory))
      })
      .addCase(localDataReset, () => initialState)
  },
})

export function refreshFeed(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().profile.isOnboarded) await dispatch(fetchFeedPage(null))
  }
}

export function fetchNextFeedPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { nextCursor, activeRequest, stories } = getState().feed
    if (nextCursor === null || activeRequest) return
    await dispatch(fetchFeedPage(nextCursor))
    // A page of repeated ids adds no row, so the list would never ask for the following page.
    const { feed } = getState()
    if (feed.nextCursor !== nextCursor && feed.stories.length === stories.length) {
      await dispatch(fetchNextFeedPage())
    }
  }
}

export function retryFailedFeedPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { firstPageError, nextPageError } = getState().feed
    if (firstPageError) await dispatch(refreshFeed())
    else if (nextPageError) await dispatch(fetchNextFeedPage())
  }
}
