import { renderRouter } from 'expo-router/testing-library'
import path from 'node:path'
import { AppProviders } from '../../src/components/AppProviders'
import { advanceTime, type TestEnvironment } from './environment'

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app')

/** Launches the real routes and the real store at `initialUrl`, and lets the first reads finish. */
export async function renderApp({ services }: TestEnvironment, initialUrl = '/') {
  const result = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  })
  // The first step rehydrates the store and mounts the screen; the second answers its requests.
  await advanceTime()
  await advanceTime()
  return result
}
