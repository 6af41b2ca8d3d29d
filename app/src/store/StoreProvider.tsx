import { useEffect, useState, type PropsWithChildren } from 'react'
import { Provider } from 'react-redux'
import { useServices } from '../lib/services/ServicesContext'
import { createAppStore } from './createAppStore'

/** Renders its children once the stored state is loaded and the listeners run. */
export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices()
  const [{ store, rehydration, startListeners }] = useState(() => createAppStore(services))
  const [isReady, setIsReady] = useState(false)

  useEffect(() => {
    let isMounted = true
    let stopListeners: (() => void) | undefined
    void rehydration.then(() => {
      if (!isMounted) return
      stopListeners = startListeners()
      setIsReady(true)
    })
    return () => {
      isMounted = false
      stopListeners?.()
    }
  }, [rehydration, startListeners])

  return <Provider store={store}>{isReady && children}</Provider>
}
