import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { navigateBack } from './navigation'

/**
 * Navigates back in an effect, after the render that disables UnsavedChangesGuard. A screen that
 * was left during its request does not navigate a second time.
 */
export function useCloseOnSuccess(isSuccess: boolean): void {
  const shouldClose = useIsFocused() && isSuccess

  useEffect(() => {
    if (shouldClose) navigateBack()
  }, [shouldClose])
}
