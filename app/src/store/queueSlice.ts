import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { randomUUID } from 'expo-crypto'
import type { PendingAction, PendingActionKind, ReaderChange } from './pendingActions'
import { localDataReset } from './sharedActions'
import type { AppThunk, RootState } from './types'

interface QueueState {
  /** Oldest first. An action stays here until the server has accepted or refused it. */
  actions: PendingAction[]
  lastChangedAtMs: number
  /** The server profile that equals the phone's data once `actions` are delivered. */
  profileId: string | null
}

const initialState: QueueState = { actions: [], lastChangedAtMs: 0, profileId: null }

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    pendingActionEnqueued(
      state,
      { payload }: PayloadAction<{ action: PendingAction; changedAtMs: number }>,
    ) {
      state.actions.push(payload.action)
      state.lastChangedAtMs = payload.changedAtMs
    },
    pendingActionDequeued(state, { payload: actionId }: PayloadAction<string>) {
      const index = state.actions.findIndex((action) => action.id === actionId)
      if (index !== -1) state.actions.splice(index, 1)
    },
    uploadEnqueued(
      state,
      { payload }: PayloadAction<{ profileId: string; actions: PendingAction[] }>,
    ) {
      state.profileId = payload.profileId
      state.actions.unshift(...payload.actions)
    },
  },
  extraReducers: (builder) => builder.addCase(localDataReset, () => initialState),
})

export const { pendingActionEnqueued, pendingActionDequeued, uploadEnqueued } = queueSlice.actions

/** Whether an action of one of `kinds`, by default of any kind, is queued or in flight. */
export function selectHasPendingAction(state: RootState, kinds?: PendingActionKind[]): boolean {
  return state.queue.actions.some((action) => kinds?.includes(action.kind) ?? true)
}

/** Queues a change and returns its time, which increases even if the clock is set back. */
export function enqueuePendingAction(
  buildChange: (changedAt: string) => ReaderChange,
): AppThunk<string> {
  return (dispatch, getState) => {
    const changedAtMs = Math.max(Date.now(), getState().queue.lastChangedAtMs + 1)
    const changedAt = new Date(changedAtMs).toISOString()
    const action = { ...buildChange(changedAt), id: randomUUID() }
    dispatch(pendingActionEnqueued({ action, changedAtMs }))
    return changedAt
  }
}
