import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit'
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query'
import type { SavedStory } from '../lib/api/schema'
import { localDataReset, pendingActionRolledBack, storyMerged } from './sharedActions'
import { removeStory, replaceMergedStory } from './storyLists'
import type { RootState } from './types'

export const MAX_SAVED_STORY_COUNT = 500

interface SavedState {
  /** Newest first. */
  items: SavedStory[]
}

const initialState: SavedState = { items: [] }

function compareNewestFirst(first: SavedStory, second: SavedStory): number {
  return Date.parse(second.savedAt) - Date.parse(first.savedAt)
}

function indexByStoryId(items: SavedStory[]): Map<string, SavedStory> {
  return new Map(items.map((item) => [item.story.id, item]))
}

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    storySaved(state, { payload }: PayloadAction<SavedStory>) {
      state.items = [payload, ...state.items].sort(compareNewestFirst)
    },
    storyUnsaved(state, { payload: storyId }: PayloadAction<string>) {
      state.items = removeStory(state.items, storyId)
    },
    savedStoriesReceived(state, { payload }: PayloadAction<SavedStory[]>) {
      // The server dates an undone removal as a new save; the local time keeps its position.
      const localItems = indexByStoryId(state.items)
      const items = payload
        .map(({ story, savedAt }) => ({
          story,
          savedAt: localItems.get(story.id)?.savedAt ?? savedAt,
        }))
        .sort(compareNewestFirst)
      state.items = copyWithStructuralSharing(original(state).items, items)
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(localDataReset, () => initialState)
      .addCase(storyMerged, (state, { payload }) => {
        state.items = replaceMergedStory(state.items, payload)
      })
      .addCase(pendingActionRolledBack, (state, { payload: action }) => {
        if (action.kind === 'saveStory') state.items = removeStory(state.items, action.storyId)
      }),
})

export const { storySaved, storyUnsaved, savedStoriesReceived } = savedSlice.actions

export const selectSavedStories = (state: RootState) => state.saved.items
export const selectSavedStoriesById = createSelector(selectSavedStories, indexByStoryId)

export function selectIsStorySaved(state: RootState, storyId: string): boolean {
  return selectSavedStoriesById(state).has(storyId)
}
