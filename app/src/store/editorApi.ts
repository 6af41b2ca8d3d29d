import type {
  EditorSource,
  EditorSourceList,
  NotificationPreview,
  SourceInput,
  StoryCard,
  StoryDetail,
  StoryEdit,
  StoryList,
  StoryMerge,
  StoryPage,
  StorySplit,
} from '../lib/api/schema'
import { api, CURSOR_PAGINATION, getStoryPath, provideTags } from './api'
import { refreshFeed } from './feedSlice'
import { PAGE_SIZE } from './storyLists'
import type { AppDispatch } from './types'

type WithStoryId<Body> = Body & { storyId: string }

const EDITOR_REQUEST = { extraOptions: { usesEditorToken: true } }
// A preview precedes an irreversible action, so it is never served from the cache.
const PREVIEW = { ...EDITOR_REQUEST, keepUnusedDataFor: 0, providesTags: provideTags() }
const STORY_CHANGE = {
  ...EDITOR_REQUEST,
  invalidatesTags: ['Story'] as const,
  onQueryStarted: refreshFeedAfterMutation,
}

/** The feed is a slice of its own, which tag invalidation does not reach. */
async function refreshFeedAfterMutation(
  _argument: unknown,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<unknown> },
): Promise<void> {
  const [result] = await Promise.allSettled([queryFulfilled])
  if (result.status === 'fulfilled') await dispatch(refreshFeed())
}

export const editorApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEditorSources: build.query<EditorSourceList, undefined>({
      ...EDITOR_REQUEST,
      query: () => ({ url: '/editor/sources' }),
      providesTags: provideTags('Source'),
    }),
    /** Creates a source if `sourceId` is undefined. */
    saveSource: build.mutation<EditorSource, SourceInput & { sourceId?: string }>({
      ...STORY_CHANGE,
      query: ({ sourceId, ...data }) =>
        sourceId
          ? { method: 'PUT', url: `/sources/${sourceId}`, data }
          : { method: 'POST', url: '/sources', data },
      invalidatesTags: ['Story', 'Source'],
    }),
    searchStories: build.infiniteQuery<StoryPage, string, string | null>({
      ...EDITOR_REQUEST,
      query: ({ queryArg: search, pageParam: cursor }) => ({
        url: '/editor/stories',
        params: { search, cursor, limit: PAGE_SIZE },
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      providesTags: provideTags('Story'),
    }),
    getMergeCandidates: build.query<StoryList, string>({
      ...EDITOR_REQUEST,
      query: (storyId) => ({ url: `/editor${getStoryPath(storyId)}/merge-candidates` }),
      providesTags: provideTags('Story'),
    }),
    getMergePreview: build.query<StoryCard, WithStoryId<StoryMerge>>({
      ...PREVIEW,
      query: ({ storyId, ...params }) => ({
        url: `/editor${getStoryPath(storyId)}/merge-preview`,
        params,
      }),
    }),
    getNotificationPreview: build.query<NotificationPreview, string>({
      ...PREVIEW,
      query: (storyId) => ({ url: `/editor${getStoryPath(storyId)}/notification-preview` }),
    }),
    editStory: build.mutation<StoryDetail, WithStoryId<StoryEdit>>({
      ...STORY_CHANGE,
      query: ({ storyId, ...data }) => ({ method: 'PATCH', url: getStoryPath(storyId), data }),
    }),
    mergeStory: build.mutation<StoryDetail, WithStoryId<StoryMerge>>({
      ...STORY_CHANGE,
      query: ({ storyId, ...data }) => ({
        method: 'POST',
        url: `${getStoryPath(storyId)}/merge`,
        data,
      }),
    }),
    splitStory: build.mutation<StoryDetail, WithStoryId<StorySplit>>({
      ...STORY_CHANGE,
      query: ({ storyId, ...data }) => ({
        method: 'POST',
        url: `${getStoryPath(storyId)}/split`,
        data,
      }),
    }),
    markStoryImportant: build.mutation<StoryDetail, string>({
      ...STORY_CHANGE,
      query: (storyId) => ({ method: 'POST', url: `${getStoryPath(storyId)}/important` }),
    }),
  }),
})
