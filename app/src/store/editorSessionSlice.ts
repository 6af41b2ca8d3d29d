import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { toApiError, type ApiError } from '../lib/api/apiError'
import type { EditorCredentials, Session } from '../lib/api/schema'
import { localDataReset } from './sharedActions'
import type { AppThunk, RootState } from './types'

/** `expired` follows a 401 and `forbidden` a 403. */
type EditorSessionStatus = 'signedIn' | 'signedOut' | 'expired' | 'forbidden'

const initialState: { status: EditorSessionStatus } = { status: 'signedOut' }

export const editorSessionSlice = createSlice({
  name: 'editorSession',
  initialState,
  reducers: {
    editorSessionChanged(state, { payload }: PayloadAction<EditorSessionStatus>) {
      state.status = payload
    },
  },
  extraReducers: (builder) => builder.addCase(localDataReset, () => initialState),
})

const { editorSessionChanged } = editorSessionSlice.actions

export const selectEditorSessionStatus = (state: RootState) => state.editorSession.status
export const selectIsEditor = (state: RootState) => state.editorSession.status === 'signedIn'

/** Resolves to the error, or to null once signed in. */
export function signInEditor(data: EditorCredentials): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, _getState, { apiClient }) => {
    try {
      const request = { method: 'POST', url: '/session/editor', data }
      const { token } = await apiClient.sendRequest<Session>(request)
      await apiClient.storeEditorToken(token)
      dispatch(editorSessionChanged('signedIn'))
      return null
    } catch (error) {
      return toApiError(error)
    }
  }
}

export function signOutEditor(
  status: Exclude<EditorSessionStatus, 'signedIn'> = 'signedOut',
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    dispatch(editorSessionChanged(status))
    await apiClient.discardEditorToken()
  }
}

export function restoreEditorSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient }) => {
    if (await apiClient.hasEditorToken()) dispatch(editorSessionChanged('signedIn'))
  }
}
