import { createApi } from '@reduxjs/toolkit/query/react'
import type {
  Category,
  Perspective,
  SourceList,
  StoryDetail,
  StoryList,
  StoryPage,
  TagList,
} from '../lib/api/schema'
import { baseQuery } from './baseQuery'
import { PAGE_SIZE } from './storyLists'

const STALE_AFTER_SECONDS = 30
const KEEP_UNUSED_SECONDS = 15 * 60
const TAG_TYPES = ['FailedRead', 'Story', 'Source', 'Perspective'] as const

type TagType = (typeof TAG_TYPES)[number]

/** Provides `tags`, plus `FailedRead` after an error so that the next sync reloads the query. */
export function provideTags(...tags: TagType[]) {
  return (_result: unknown, error: unknown): TagType[] => (error ? [...tags, 'FailedRead'] : tags)
}

export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (page: StoryPage) => page.nextCursor,
}

export function getStoryPath(storyId: string): string {
  return `/stories/${encodeURIComponent(storyId)}`
}

export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  keepUnusedDataFor: KEEP_UNUSED_SECONDS,
  endpoints: (build) => ({
    getRadar: build.query<StoryList, Category | null>({
      query: (category) => ({ url: '/radar', params: { category } }),
      providesTags: provideTags('Story'),
    }),
    getCategoryFeed: build.infiniteQuery<StoryPage, Category, string | null>({
      query: ({ queryArg: category, pageParam: cursor }) => ({
        url: `/categories/${category}/feed`,
        params: { cursor, limit: PAGE_SIZE },
      }),
      infiniteQueryOptions: CURSOR_PAGINATION,
      providesTags: provideTags('Story'),
    }),
    getStory: build.query<StoryDetail, string>({
      query: (storyId) => ({ url: getStoryPath(storyId) }),
      providesTags: provideTags('Story'),
    }),
    searchTags: build.query<TagList, string>({
      query: (prefix) => ({ url: '/tags', params: { prefix } }),
      providesTags: provideTags(),
    }),
    getPopularTags: build.query<TagList, undefined>({
      query: () => ({ url: '/tags/popular' }),
      providesTags: provideTags(),
    }),
    getSources: build.query<SourceList, undefined>({
      query: () => ({ url: '/sources' }),
      providesTags: provideTags('Source'),
    }),
    getPerspective: build.query<Perspective, undefined>({
      query: () => ({ url: '/perspective' }),
      extraOptions: { waitsFor: ['recordView'] },
      providesTags: provideTags('Perspective'),
    }),
  }),
})
