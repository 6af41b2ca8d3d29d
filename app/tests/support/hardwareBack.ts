import { act } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'
import { advanceTime } from './environment'

/** Emits the native event of Android's back button. */
export async function pressHardwareBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await advanceTime()
}
