import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { RecentStory } from '../lib/api/schema'
import { localDataReset, pendingActionRolledBack, storyMerged } from './sharedActions'
import { removeStory, replaceMergedStory } from './storyLists'
import type { RootState } from './types'

const MAX_RECENT_STORY_COUNT = 50
const MAX_READ_MARK_COUNT = 2000

/** Each list is newest first. */
interface HistoryState {
  recentItems: RecentStory[]
  readStoryIds: string[]
  readArticleIds: string[]
}

const initialState: HistoryState = { recentItems: [], readStoryIds: [], readArticleIds: [] }

function addReadMark(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids : [id, ...ids].slice(0, MAX_READ_MARK_COUNT)
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    storyViewed(state, { payload }: PayloadAction<RecentStory>) {
      const otherItems = removeStory(state.recentItems, payload.story.id)
      state.recentItems = [payload, ...otherItems].slice(0, MAX_RECENT_STORY_COUNT)
      state.readStoryIds = addReadMark(state.readStoryIds, payload.story.id)
    },
    articleViewed(state, { payload: articleId }: PayloadAction<string>) {
      state.readArticleIds = addReadMark(state.readArticleIds, articleId)
    },
    recentStoriesReceived(state, { payload }: PayloadAction<RecentStory[]>) {
      state.recentItems = payload
    },
    // Read marks reveal the same history as the list, so they are cleared with it.
    historyCleared: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(localDataReset, () => initialState)
      .addCase(storyMerged, (state, { payload }) => {
        state.recentItems = replaceMergedStory(state.recentItems, payload)
        if (state.readStoryIds.includes(payload.mergedStoryId)) {
          state.readStoryIds = addReadMark(state.readStoryIds, payload.target.id)
        }
      })
      .addCase(pendingActionRolledBack, (state, { payload: action }) => {
        if (action.kind === 'recordView' && action.articleId === null) {
          state.recentItems = removeStory(state.recentItems, action.storyId)
        }
      }),
})

export const { storyViewed, articleViewed, recentStoriesReceived, historyCleared } =
  historySlice.actions

export const selectRecentStories = (state: RootState) => state.history.recentItems

const selectReadStoryIds = createSelector(
  (state: RootState) => state.history.readStoryIds,
  (ids) => new Set(ids),
)

export function selectIsStoryRead(state: RootState, storyId: string): boolean {
  return selectReadStoryIds(state).has(storyId)
}

export function selectIsArticleRead(state: RootState, articleId: string): boolean {
  return state.history.readArticleIds.includes(articleId)
}
