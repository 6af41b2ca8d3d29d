import NetInfo from '@react-native-community/netinfo'
import { AppState } from 'react-native'
import { appResumed } from './sharedActions'
import { connectionLost, connectionRestored, selectIsOffline } from './statusSlice'
import { synchronize } from './sync'
import type { AppThunk } from './types'

/** Follows the network and the app state. Returns the function that unsubscribes from both. */
export function startDeviceListeners(): AppThunk<() => void> {
  return (dispatch, getState) => {
    // NetInfo would otherwise poll a third-party URL; API requests show reachability instead.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) {
        dispatch(connectionLost())
      } else if (isConnected && selectIsOffline(getState())) {
        dispatch(connectionRestored())
        void dispatch(synchronize())
      }
    })
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(appResumed())
    })

    return () => {
      unsubscribeNetInfo()
      appStateSubscription.remove()
    }
  }
}
