import type { RecentStoryList, SavedStory, SavedStoryList, StoryCard } from '../lib/api/schema'
import { articleViewed, historyCleared, recentStoriesReceived, storyViewed } from './historySlice'
import { sendAfterDelivery } from './queueDelivery'
import { enqueuePendingAction } from './queueSlice'
import {
  MAX_SAVED_STORY_COUNT,
  savedStoriesReceived,
  selectSavedStoriesById,
  storySaved,
  storyUnsaved,
} from './savedSlice'
import { changeRefused } from './statusSlice'
import { toStoryCard } from './storyLists'
import type { AppThunk } from './types'

/** Returns false at the cap. `savedAt` restores the position of a removed story. */
export function saveStory(story: StoryCard, savedAt?: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const savedStories = selectSavedStoriesById(getState())
    if (savedStories.has(story.id)) return true
    if (savedStories.size >= MAX_SAVED_STORY_COUNT) {
      dispatch(changeRefused('saved_limit_reached'))
      return false
    }
    const changedAt = dispatch(
      enqueuePendingAction((changedAt) => ({ kind: 'saveStory', storyId: story.id, changedAt })),
    )
    dispatch(storySaved({ story: toStoryCard(story), savedAt: savedAt ?? changedAt }))
    return true
  }
}

export function unsaveStory(storyId: string): AppThunk {
  return (dispatch) => {
    dispatch(enqueuePendingAction((changedAt) => ({ kind: 'unsaveStory', storyId, changedAt })))
    dispatch(storyUnsaved(storyId))
  }
}

export function restoreSavedStory({ story, savedAt }: SavedStory): AppThunk<boolean> {
  return saveStory(story, savedAt)
}

export function recordStoryView(story: StoryCard): AppThunk {
  return (dispatch) => {
    const viewedAt = dispatch(enqueueView(story.id, null))
    dispatch(storyViewed({ story: toStoryCard(story), viewedAt }))
  }
}

export function recordArticleView(storyId: string, articleId: string): AppThunk {
  return (dispatch) => {
    dispatch(enqueueView(storyId, articleId))
    dispatch(articleViewed(articleId))
  }
}

function enqueueView(storyId: string, articleId: string | null): AppThunk<string> {
  return enqueuePendingAction((viewedAt) => ({ kind: 'recordView', storyId, articleId, viewedAt }))
}

export function clearRecentStories(): AppThunk {
  return (dispatch) => {
    dispatch(enqueuePendingAction(() => ({ kind: 'clearRecent' })))
    dispatch(historyCleared())
  }
}

/** Delivers the queue, then accepts the server's lists. Rejects if a request fails. */
export function refreshLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { lastChangedAtMs } = getState().queue
    const [saved, recent] = await Promise.all([
      dispatch(sendAfterDelivery<SavedStoryList>({ url: '/saved' })),
      dispatch(sendAfterDelivery<RecentStoryList>({ url: '/views/recent' })),
    ])
    // The lists can predate a change made during the requests, and would revert it.
    if (getState().queue.lastChangedAtMs !== lastChangedAtMs) return dispatch(refreshLibrary())
    dispatch(savedStoriesReceived(saved.items))
    dispatch(recentStoriesReceived(recent.items))
  }
}
