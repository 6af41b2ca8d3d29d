import type { ApiRequest } from '../lib/api/apiClient'
import type { ProfileSettings, StoryTag, ViewEvent } from '../lib/api/schema'

/** A change to reader data. It holds ids and no story card, so a long queue stays small. */
export type ReaderChange =
  | { kind: 'updateSettings'; settings: Required<ProfileSettings> }
  | { kind: 'followTag' | 'unfollowTag'; tag: StoryTag }
  | { kind: 'saveStory' | 'unsaveStory'; storyId: string; changedAt: string }
  | { kind: 'recordView'; storyId: string; articleId: string | null; viewedAt: string }
  | { kind: 'clearRecent' }

export type PendingAction = ReaderChange & { id: string }
export type PendingActionKind = PendingAction['kind']

/** The changes that decide which stories the server puts in the feed. */
export const PROFILE_ACTION_KINDS: PendingActionKind[] = [
  'updateSettings',
  'followTag',
  'unfollowTag',
]

export function buildActionRequest(action: PendingAction): ApiRequest {
  switch (action.kind) {
    case 'updateSettings':
      return { method: 'PUT', url: '/profile', data: action.settings }
    case 'followTag':
    case 'unfollowTag':
      return {
        method: action.kind === 'followTag' ? 'POST' : 'DELETE',
        url: `/tags/${encodeURIComponent(action.tag.slug)}/follow`,
      }
    case 'saveStory':
    case 'unsaveStory':
      return {
        method: action.kind === 'saveStory' ? 'PUT' : 'DELETE',
        url: `/saved/${action.storyId}`,
        params: { changedAt: action.changedAt },
      }
    case 'recordView': {
      const { id, storyId, articleId, viewedAt } = action
      const data: ViewEvent = { id, storyId, articleId, viewedAt }
      return { method: 'POST', url: '/views', data }
    }
    case 'clearRecent':
      return { method: 'DELETE', url: '/views/recent' }
  }
}

/** Identifies the value that `change` writes; a later change with the same key supersedes it. */
export function getChangeKey(change: ReaderChange): string {
  switch (change.kind) {
    case 'followTag':
    case 'unfollowTag':
      return `tag/${change.tag.slug}`
    case 'saveStory':
    case 'unsaveStory':
      return `saved/${change.storyId}`
    case 'recordView':
      return `view/${change.articleId ?? change.storyId}`
    case 'updateSettings':
    case 'clearRecent':
      return change.kind
  }
}
