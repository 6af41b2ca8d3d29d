import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { ProfileSettings, StoryTag } from '../lib/api/schema'
import { localDataReset, pendingActionRolledBack } from './sharedActions'
import type { RootState } from './types'

export const MIN_INTEREST_COUNT = 3
export const MAX_FOLLOWED_TAG_COUNT = 100

export type Settings = Required<ProfileSettings>
export type FeedMode = 'list' | 'cards'

interface ProfileState {
  isOnboarded: boolean
  settings: Settings
  /** The last settings that the server accepted, to which a refused change rolls back. */
  acceptedSettings: Settings | null
  followedTags: StoryTag[]
  feedMode: FeedMode
  installId: string | null
}

const initialState: ProfileState = {
  isOnboarded: false,
  settings: {
    categories: [],
    theme: 'system',
    notifyImportant: false,
    quietStart: null,
    quietEnd: null,
    timeZone: 'Europe/Istanbul',
    analyticsOptOut: false,
    pushDeviceId: null,
  },
  acceptedSettings: null,
  followedTags: [],
  feedMode: 'list',
  installId: null,
}

function removeTag(state: ProfileState, slug: string): void {
  state.followedTags = state.followedTags.filter((tag) => tag.slug !== slug)
}

function addTag(state: ProfileState, tag: StoryTag): void {
  removeTag(state, tag.slug)
  state.followedTags.push(tag)
}

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    onboardingCompleted(state) {
      state.isOnboarded = true
    },
    settingsChanged(state, { payload }: PayloadAction<Settings>) {
      state.settings = payload
    },
    settingsAccepted(state, { payload }: PayloadAction<Settings>) {
      state.acceptedSettings = payload
    },
    tagFollowed(state, { payload }: PayloadAction<StoryTag>) {
      addTag(state, payload)
    },
    tagUnfollowed(state, { payload: slug }: PayloadAction<string>) {
      removeTag(state, slug)
    },
    feedModeChanged(state, { payload }: PayloadAction<FeedMode>) {
      state.feedMode = payload
    },
    installIdGenerated(state, { payload }: PayloadAction<string>) {
      state.installId = payload
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(localDataReset, () => initialState)
      .addCase(pendingActionRolledBack, (state, { payload: action }) => {
        if (action.kind === 'followTag') removeTag(state, action.tag.slug)
        if (action.kind === 'unfollowTag') addTag(state, action.tag)
        if (action.kind === 'updateSettings' && state.acceptedSettings) {
          // The phone enforces the opt-out, so no answer of the server may revoke it.
          const { analyticsOptOut } = state.settings
          state.settings = { ...state.acceptedSettings, analyticsOptOut }
        }
      }),
})

export const {
  onboardingCompleted,
  settingsChanged,
  settingsAccepted,
  tagFollowed,
  tagUnfollowed,
  feedModeChanged,
  installIdGenerated,
} = profileSlice.actions

export const selectIsOnboarded = (state: RootState) => state.profile.isOnboarded
export const selectSettings = (state: RootState) => state.profile.settings
export const selectThemePreference = (state: RootState) => state.profile.settings.theme
export const selectInterests = (state: RootState) => state.profile.settings.categories
export const selectFeedMode = (state: RootState) => state.profile.feedMode

export const selectFollowedTags = createSelector(
  (state: RootState) => state.profile.followedTags,
  (tags) => [...tags].sort((first, second) => first.label.localeCompare(second.label, 'tr')),
)

export function selectIsTagFollowed(state: RootState, slug: string): boolean {
  return state.profile.followedTags.some((tag) => tag.slug === slug)
}
