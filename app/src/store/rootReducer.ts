import AsyncStorage from '@react-native-async-storage/async-storage'
import { combineReducers, type Reducer } from '@reduxjs/toolkit'
import { createTransform, persistReducer, type PersistConfig } from 'redux-persist'
import { z } from 'zod'
import { api } from './api'
import { editorSessionSlice } from './editorSessionSlice'
import { feedSlice } from './feedSlice'
import { historySlice } from './historySlice'
import { profileSlice } from './profileSlice'
import { queueSlice } from './queueSlice'
import { savedSlice } from './savedSlice'
import { statusSlice } from './statusSlice'

const cachedStoriesSchema = z.array(z.looseObject({ id: z.string(), headline: z.string() }))

/** A cache that fails the schema throws, and the feed then starts empty. */
const cachedStoriesTransform = createTransform<unknown[], unknown>(
  (stories) => stories,
  (storedValue) => cachedStoriesSchema.parse(storedValue),
  { whitelist: ['cachedStories'] },
)

/** Stores a slice under its own key, so that an unreadable value never affects another slice. */
function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  config: Partial<PersistConfig<State>> & { version: number },
) {
  // With a timeout, a slow read would rehydrate as empty and then overwrite the stored value.
  const baseConfig = { key: slice.name, storage: AsyncStorage, timeout: 0 }
  return persistReducer({ ...baseConfig, ...config }, slice.reducer)
}

/** Persisted reducers hold their own write state, so each store needs new ones. */
export function createRootReducer() {
  return combineReducers({
    queue: persistSlice(queueSlice, { version: 1 }),
    profile: persistSlice(profileSlice, { version: 1 }),
    saved: persistSlice(savedSlice, { version: 1 }),
    history: persistSlice(historySlice, { version: 1 }),
    feed: persistSlice(feedSlice, {
      version: 1,
      whitelist: ['cachedStories', 'fetchedAt'],
      transforms: [cachedStoriesTransform],
    }),
    status: statusSlice.reducer,
    editorSession: editorSessionSlice.reducer,
    [api.reducerPath]: api.reducer,
  })
}
