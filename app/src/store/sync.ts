import { createSelector, isAnyOf } from '@reduxjs/toolkit'
import { api } from './api'
import { refreshFeed, retryFailedFeedPage } from './feedSlice'
import { articleViewed } from './historySlice'
import { refreshLibrary } from './libraryThunks'
import { PROFILE_ACTION_KINDS } from './pendingActions'
import {
  onboardingCompleted,
  selectFollowedTags,
  selectInterests,
  selectIsOnboarded,
} from './profileSlice'
import { refreshDeviceSettings } from './profileThunks'
import { deliverPendingActions } from './queueDelivery'
import { pendingActionEnqueued, selectHasPendingAction } from './queueSlice'
import {
  appLaunched,
  appResumed,
  pendingActionRolledBack,
  storyMerged,
  syncFailed,
} from './sharedActions'
import { connectionLost, selectIsOffline } from './statusSlice'
import { toStoryCard } from './storyLists'
import type { AppThunk, StartListening } from './types'

const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000
const MAX_FEED_AGE_MS = 60 * 60 * 1000

/** A value that changes exactly when the interests or the followed tags do. */
const selectFeedCriteria = createSelector(selectInterests, selectFollowedTags, (categories, tags) =>
  JSON.stringify([categories, tags.map((tag) => tag.slug)]),
)

/** Delivers what is pending, refreshes the library and reloads failed reads. False on failure. */
export function synchronize(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { apiClient }) => {
    try {
      await apiClient.deletePendingProfile()
      if (selectIsOnboarded(getState())) await dispatch(refreshLibrary())
    } catch {
      dispatch(syncFailed())
      return false
    }
    dispatch(api.util.invalidateTags(['FailedRead']))
    await Promise.all([
      dispatch(retryFailedFeedPage()),
      ...dispatch(api.util.getRunningQueriesThunk()),
    ])
    return true
  }
}

function startQueueListeners(startListening: StartListening): void {
  startListening({
    actionCreator: pendingActionEnqueued,
    // A failed delivery has dispatched syncFailed, which schedules the retry.
    effect: (_action, { dispatch }) => dispatch(deliverPendingActions()).catch(() => undefined),
  })
  startListening({
    matcher: isAnyOf(appLaunched, appResumed),
    effect: (_action, { dispatch }) => dispatch(refreshDeviceSettings()),
  })
  startListening({
    matcher: isAnyOf(appLaunched, appResumed),
    effect: (_action, { dispatch }) => void dispatch(synchronize()),
  })
  startListening({
    actionCreator: pendingActionRolledBack,
    async effect(_action, { cancelActiveListeners, condition, dispatch }) {
      cancelActiveListeners()
      await condition((_nextAction, state) => !selectHasPendingAction(state))
      await dispatch(synchronize())
    },
  })
  startListening({
    matcher: isAnyOf(syncFailed, connectionLost),
    async effect(_action, listener) {
      // Further failures must not start a second retry loop.
      listener.unsubscribe()
      for (let attempt = 0; ; attempt++) {
        await listener.delay(Math.min(FIRST_RETRY_DELAY_MS * 2 ** attempt, MAX_RETRY_DELAY_MS))
        const isSynced = await listener.pause(listener.dispatch(synchronize()))
        const state = listener.getState()
        if (isSynced && !selectIsOffline(state) && !selectHasPendingAction(state)) break
      }
      listener.subscribe()
    },
  })
}

function startReloadListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appLaunched, onboardingCompleted),
    effect: (_action, { dispatch }) => dispatch(refreshFeed()),
  })
  startListening({
    predicate: (action, { feed }) =>
      appResumed.match(action) && Date.now() - (feed.fetchedAt ?? 0) > MAX_FEED_AGE_MS,
    effect: (_action, { dispatch }) => dispatch(refreshFeed()),
  })
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnboarded(state) && selectFeedCriteria(state) !== selectFeedCriteria(previousState),
    async effect(_action, listener) {
      listener.cancelActiveListeners()
      const isDelivered = () => !selectHasPendingAction(listener.getState(), PROFILE_ACTION_KINDS)
      if (!isDelivered()) await listener.condition(isDelivered)
      await listener.dispatch(refreshFeed())
    },
  })
  startListening({
    actionCreator: articleViewed,
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['Perspective'])),
  })
  startListening({
    matcher: api.endpoints.getStory.matchFulfilled,
    effect({ meta, payload: story }, { dispatch }) {
      const requestedId = meta.arg.originalArgs
      if (story.id === requestedId) return
      dispatch(storyMerged({ mergedStoryId: requestedId, target: toStoryCard(story) }))
    },
  })
}

export function startSyncListeners(startListening: StartListening): void {
  startQueueListeners(startListening)
  startReloadListeners(startListening)
}
