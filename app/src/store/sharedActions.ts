import { createAction } from '@reduxjs/toolkit'
import type { StoryCard } from '../lib/api/schema'
import type { PendingAction } from './pendingActions'

export const appLaunched = createAction('app/launched')
export const appResumed = createAction('app/resumed')
export const localDataReset = createAction('app/localDataReset')
export const syncFailed = createAction('app/syncFailed')

/** The server answered the id `mergedStoryId` with the story that it was merged into. */
export const storyMerged = createAction<{ mergedStoryId: string; target: StoryCard }>(
  'app/storyMerged',
)

/** Slices undo the refused change; removed story cards return with the refresh that follows. */
export const pendingActionRolledBack = createAction<PendingAction>('app/pendingActionRolledBack')
