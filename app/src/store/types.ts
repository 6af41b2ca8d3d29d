import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit'
import type { ApiClient } from '../lib/api/apiClient'
import type { PushGateway } from '../lib/services/types'
import type { createRootReducer } from './rootReducer'

export interface ThunkExtra {
  apiClient: ApiClient
  pushGateway: PushGateway
  /** The delivery of the queue's first action, shared by every caller that waits for the queue. */
  activeDelivery: { promise: Promise<void> | null }
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>
export type StartListening = TypedStartListening<RootState, AppDispatch>
