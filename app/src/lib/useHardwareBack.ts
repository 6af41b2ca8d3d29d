import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Handles Android's back button while the screen is focused. Without `onBack` it is not handled. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused()

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !onBack) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [isFocused, onBack])
}
