import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { ApiError } from '../lib/api/apiError'
import type { PushPermissionStatus } from '../lib/services/types'
import type { RootState } from './types'

interface StatusState {
  isOffline: boolean
  pushPermission: PushPermissionStatus
  /** Why the latest change was refused, until that has been shown to the reader. */
  refusalCode: ApiError['code'] | null
}

const initialState: StatusState = {
  isOffline: false,
  pushPermission: 'undetermined',
  refusalCode: null,
}

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    connectionLost(state) {
      state.isOffline = true
    },
    connectionRestored(state) {
      state.isOffline = false
    },
    pushPermissionRead(state, { payload }: PayloadAction<PushPermissionStatus>) {
      state.pushPermission = payload
    },
    changeRefused(state, { payload }: PayloadAction<ApiError['code']>) {
      state.refusalCode = payload
    },
    refusalShown(state) {
      state.refusalCode = null
    },
  },
})

export const {
  connectionLost,
  connectionRestored,
  pushPermissionRead,
  changeRefused,
  refusalShown,
} = statusSlice.actions

export const selectIsOffline = (state: RootState) => state.status.isOffline
export const selectPushPermission = (state: RootState) => state.status.pushPermission
export const selectRefusalCode = (state: RootState) => state.status.refusalCode
