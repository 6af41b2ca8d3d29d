import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useState } from 'react'
import type { Perspective, SourceList, TagList } from '../lib/api/schema'
import { api } from './api'
import { useResource, type Resource } from './resource'

export const MIN_TAG_PREFIX_LENGTH = 2
const MAX_TAG_PREFIX_LENGTH = 100
const SEARCH_DEBOUNCE_MS = 250

export function usePerspective(): Resource<Perspective> {
  return useResource(api.useGetPerspectiveQuery(undefined))
}

export function useSources(): Resource<SourceList> {
  return useResource(api.useGetSourcesQuery(undefined))
}

export function usePopularTags(): Resource<TagList> {
  return useResource(api.useGetPopularTagsQuery(undefined))
}

export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text)

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [text])

  return debouncedText
}

/** Searches once typing pauses. Returns null while `text` is too short to search. */
export function useTagSearch(text: string): Resource<TagList> | null {
  const prefix = text.trim().slice(0, MAX_TAG_PREFIX_LENGTH)
  const debouncedPrefix = useDebouncedText(prefix)
  const isSkipped = debouncedPrefix.length < MIN_TAG_PREFIX_LENGTH
  const search = useResource(api.useSearchTagsQuery(isSkipped ? skipToken : debouncedPrefix))

  if (prefix.length < MIN_TAG_PREFIX_LENGTH) return null
  return { ...search, isLoading: search.isLoading || isSkipped }
}
