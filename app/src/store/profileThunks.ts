import { copyWithStructuralSharing } from '@reduxjs/toolkit/query'
import type { Category, ProfileSettings, StoryTag } from '../lib/api/schema'
import {
  MAX_FOLLOWED_TAG_COUNT,
  onboardingCompleted,
  selectIsOnboarded,
  selectIsTagFollowed,
  selectSettings,
  settingsChanged,
  tagFollowed,
  tagUnfollowed,
} from './profileSlice'
import { enqueuePendingAction } from './queueSlice'
import { changeRefused, pushPermissionRead } from './statusSlice'
import type { AppThunk } from './types'

// A phone can report an offset such as `GMT+03:00`, for which the server refuses all settings.
const IANA_TIME_ZONE_PATTERN = /^(UTC|[A-Z][a-z]+\/(?!Unknown).+)$/

function enqueueSettings(): AppThunk {
  return (dispatch, getState) => {
    const settings = selectSettings(getState())
    dispatch(enqueuePendingAction(() => ({ kind: 'updateSettings', settings })))
  }
}

export function updateSettings(changes: Partial<ProfileSettings>): AppThunk {
  return (dispatch, getState) => {
    const oldSettings = selectSettings(getState())
    const newSettings = copyWithStructuralSharing(oldSettings, { ...oldSettings, ...changes })
    if (newSettings === oldSettings) return
    dispatch(settingsChanged(newSettings))
    // The server refuses settings without interests, which onboarding sets last.
    if (selectIsOnboarded(getState())) dispatch(enqueueSettings())
  }
}

export function completeOnboarding(categories: Category[]): AppThunk {
  return (dispatch) => {
    dispatch(updateSettings({ categories }))
    dispatch(enqueueSettings())
    dispatch(onboardingCompleted())
  }
}

export function toggleTagFollow({ slug, label }: StoryTag): AppThunk {
  return (dispatch, getState) => {
    const tag = { slug, label }
    if (selectIsTagFollowed(getState(), slug)) {
      dispatch(enqueuePendingAction(() => ({ kind: 'unfollowTag', tag })))
      dispatch(tagUnfollowed(slug))
    } else if (getState().profile.followedTags.length >= MAX_FOLLOWED_TAG_COUNT) {
      dispatch(changeRefused('tag_limit_reached'))
    } else {
      dispatch(enqueuePendingAction(() => ({ kind: 'followTag', tag })))
      dispatch(tagFollowed(tag))
    }
  }
}

/** Prompts for the permission. After a denial, granting it in the system settings is enough. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pushGateway }) => {
    dispatch(updateSettings({ notifyImportant: true }))
    await dispatch(registerPushDevice())
    dispatch(pushPermissionRead(await pushGateway.getPermissionStatus()))
  }
}

function registerPushDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { pushGateway }) => {
    const pushDeviceId = await pushGateway.register()
    // An offline phone can fail to return its token; the stored one is then still valid.
    if (pushDeviceId !== null) dispatch(updateSettings({ pushDeviceId }))
  }
}

/** Reads what can change outside the app: the time zone, the push permission and the token. */
export function refreshDeviceSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { pushGateway }) => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
    if (IANA_TIME_ZONE_PATTERN.test(timeZone)) dispatch(updateSettings({ timeZone }))
    const permission = await pushGateway.getPermissionStatus()
    dispatch(pushPermissionRead(permission))
    // Android 12 and earlier grant the permission without a prompt, so it is not consent.
    const { notifyImportant } = selectSettings(getState())
    if (permission === 'granted' && notifyImportant) await dispatch(registerPushDevice())
    else dispatch(updateSettings({ pushDeviceId: null }))
  }
}
