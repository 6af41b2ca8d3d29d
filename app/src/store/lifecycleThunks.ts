import { api } from './api'
import { refreshDeviceSettings } from './profileThunks'
import { restoreEditorSession } from './editorSessionSlice'
import { localDataReset } from './sharedActions'
import { changeRefused } from './statusSlice'
import { synchronize } from './sync'
import type { AppThunk } from './types'

export function prepareLaunch(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiClient }) => {
    const { profile, queue } = getState()
    try {
      // The iOS keychain survives a reinstall, while the stored state does not.
      if (!profile.isOnboarded && queue.profileId === null) await apiClient.discardSessions()
      await dispatch(restoreEditorSession())
    } catch (error) {
      // Cached and saved stories need no token, so the launch continues.
      console.warn('secureStorage failed at launch', error)
    }
  }
}

/** Clears the phone at once; the server profile is deleted as soon as the server is reachable. */
export function resetLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    try {
      await apiClient.scheduleProfileDeletion()
    } catch {
      // Without pendingDeletionToken in secureStorage, the server profile could never be deleted.
      dispatch(changeRefused('internal_error'))
      return
    }
    dispatch(localDataReset())
    dispatch(api.util.resetApiState())
    void dispatch(refreshDeviceSettings())
    void dispatch(synchronize())
  }
}
