import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { navigateBack } from '../../lib/navigation'

/** A screen that the editor left during its request does not navigate a second time. */
export function useCloseOnSuccess(isSuccess: boolean): void {
  const shouldClose = useIsFocused() && isSuccess

  useEffect(() => {
    if (shouldClose) navigateBack()
  }, [shouldClose])
}
