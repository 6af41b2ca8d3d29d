import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

const REFRESH_INTERVAL_MS = 60_000

/** Epoch milliseconds, refreshed every minute and when the app returns to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    const refreshTime = () => setNow(Date.now())
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', refreshTime)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [])

  return now
}
