import { randomUUID } from 'expo-crypto'
import type { ApiRequest } from '../lib/api/apiClient'
import { isRefusal, toApiError } from '../lib/api/apiError'
import {
  buildActionRequest,
  getChangeKey,
  type PendingAction,
  type PendingActionKind,
  type ReaderChange,
} from './pendingActions'
import { settingsAccepted } from './profileSlice'
import { pendingActionDequeued, selectHasPendingAction, uploadEnqueued } from './queueSlice'
import { pendingActionRolledBack, syncFailed } from './sharedActions'
import { changeRefused } from './statusSlice'
import type { AppThunk, RootState } from './types'

/** Builds the actions that copy the phone's data to an empty profile, except those queued. */
function buildUploadActions({ profile, saved, history, queue }: RootState): PendingAction[] {
  const changes: ReaderChange[] = []
  if (profile.isOnboarded) changes.push({ kind: 'updateSettings', settings: profile.settings })
  for (const tag of profile.followedTags) changes.push({ kind: 'followTag', tag })
  for (const { story, savedAt } of saved.items) {
    changes.push({ kind: 'saveStory', storyId: story.id, changedAt: savedAt })
  }
  for (const { story, viewedAt } of history.recentItems) {
    changes.push({ kind: 'recordView', storyId: story.id, articleId: null, viewedAt })
  }

  const queuedKeys = new Set(queue.actions.map(getChangeKey))
  return changes
    .filter((change) => !queuedKeys.has(getChangeKey(change)))
    .map((change) => ({ ...change, id: randomUUID() }))
}

/** Compares two stored ids, so it also detects a session that an earlier launch created. */
function enqueueUploadForNewSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const { profileId } = await apiClient.getReaderSession()
    if (profileId === getState().queue.profileId) return
    dispatch(uploadEnqueued({ profileId, actions: buildUploadActions(getState()) }))
  }
}

function deliverFirstAction(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const action = getState().queue.actions[0]
    if (!action) return
    try {
      await apiClient.sendReaderRequest(buildActionRequest(action))
      if (action.kind === 'updateSettings') dispatch(settingsAccepted(action.settings))
    } catch (cause) {
      const error = toApiError(cause)
      if (!isRefusal(error)) throw cause
      const isSuperseded = getState().queue.actions.some(
        (other) => other.id !== action.id && getChangeKey(other) === getChangeKey(action),
      )
      if (!isSuperseded) {
        dispatch(pendingActionRolledBack(action))
        dispatch(changeRefused(error.code))
      }
    }
    dispatch(pendingActionDequeued(action.id))
  }
}

/**
 * Delivers the queue in order until no action of `kinds`, by default none at all, remains.
 * Rejects with the error of the first delivery that has to be retried.
 */
export function deliverPendingActions(kinds?: PendingActionKind[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { activeDelivery }) => {
    try {
      await dispatch(enqueueUploadForNewSession())
      while (selectHasPendingAction(getState(), kinds)) {
        activeDelivery.promise ??= dispatch(deliverFirstAction()).finally(() => {
          activeDelivery.promise = null
        })
        await activeDelivery.promise
        await dispatch(enqueueUploadForNewSession())
      }
    } catch (error) {
      dispatch(syncFailed())
      throw error
    }
  }
}

/** Sends a read whose answer depends on queued actions of `kinds`, once the server has them. */
export function sendAfterDelivery<Body>(
  request: ApiRequest,
  kinds?: PendingActionKind[],
): AppThunk<Promise<Body>> {
  return (dispatch, _getState, { apiClient }) =>
    apiClient.sendReaderRequest(request, () => dispatch(deliverPendingActions(kinds)))
}
