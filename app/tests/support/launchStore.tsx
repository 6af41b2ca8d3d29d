import { act, renderHook } from '@testing-library/react-native'
import { Provider } from 'react-redux'
import { createAppStore } from '../../src/store/createAppStore'
import { advanceTime, type TestEnvironment } from './environment'

/** Launches the real store with its listeners and no screens. */
export async function launchStore({ services }: TestEnvironment) {
  const { store, rehydration, startListeners } = createAppStore(services)
  await rehydration
  const stopListeners = startListeners()
  await advanceTime()

  /** Dispatches the actions at one instant, then lets their requests and writes finish. */
  async function dispatch(...actions): Promise<void> {
    act(() => actions.forEach((action) => store.dispatch(action)))
    await advanceTime()
  }

  async function renderStoreHook<Result, Props>(
    useHook: (props: Props) => Result,
    initialProps?: Props,
  ) {
    const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>
    const hook = renderHook(useHook, { wrapper, initialProps })
    await advanceTime()
    return hook
  }

  /** Ends the process: only what has reached storage is left for the next launch. */
  function killApp(): void {
    stopListeners()
    jest.clearAllTimers()
  }

  return {
    dispatch,
    getState: store.getState,
    getSavedIds: () => store.getState().saved.items.map((item) => item.story.id),
    getRecentIds: () => store.getState().history.recentItems.map((item) => item.story.id),
    renderStoreHook,
    killApp,
  }
}
