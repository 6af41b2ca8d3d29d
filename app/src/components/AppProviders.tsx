import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ServicesContext } from '../lib/services/ServicesContext'
import type { Services } from '../lib/services/types'
import { StoreProvider } from '../store/StoreProvider'

/** The providers above the router. The router adds the safe-area provider itself. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <StoreProvider>{children}</StoreProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  )
}
