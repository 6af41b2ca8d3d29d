import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'
import { createApiClient } from '../lib/api/apiClient'
import type { Services } from '../lib/services/types'
import { startAnalyticsListeners } from './analytics'
import { api } from './api'
import { startDeviceListeners } from './deviceListeners'
import { prepareLaunch } from './lifecycleThunks'
import { createRootReducer } from './rootReducer'
import { appLaunched } from './sharedActions'
import { connectionLost, connectionRestored } from './statusSlice'
import { startSyncListeners } from './sync'
import type { AppDispatch, RootState, ThunkExtra } from './types'

export function createAppStore(services: Services) {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch>()
  const extraArgument: ThunkExtra = {
    apiClient: createApiClient({ ...services, onReachabilityResult }),
    pushGateway: services.pushGateway,
    activeDelivery: { promise: null },
  }
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks would walk up to 650 story cards on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
  })

  function onReachabilityResult(isReachable: boolean): void {
    store.dispatch(isReachable ? connectionRestored() : connectionLost())
  }

  async function rehydrate(): Promise<void> {
    await new Promise<void>((resolve) => persistStore(store, null, resolve))
    await store.dispatch(prepareLaunch())
  }

  /** Call after `rehydration` has resolved. Returns the function that stops the listeners. */
  function startListeners(): () => void {
    startSyncListeners(listenerMiddleware.startListening)
    startAnalyticsListeners(listenerMiddleware.startListening)
    const stopDeviceListeners = store.dispatch(startDeviceListeners())
    store.dispatch(appLaunched())
    return () => {
      stopDeviceListeners()
      listenerMiddleware.clearListeners()
    }
  }

  return { store, rehydration: rehydrate(), startListeners }
}
