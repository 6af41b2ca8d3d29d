import { useEffect, useRef, useState } from 'react'
import type { ArticlePreview, StoryCard, StoryDetail } from '../lib/api/schema'
import { api } from './api'
import { useAppDispatch, useAppSelector } from './hooks'
import { recordStoryView } from './libraryThunks'
import { useResource, type Resource } from './resource'
import type { RootState } from './types'

type RequestStatus = Omit<Resource<unknown>, 'data'>

/** Yields lazily, so that a search stops at the first list that has the story. */
function* iterateKnownCards(state: RootState): Generator<StoryCard> {
  const { getRadar, getCategoryFeed } = api.endpoints
  yield* state.feed.stories
  for (const category of api.util.selectCachedArgsForQuery(state, 'getRadar')) {
    yield* getRadar.select(category)(state).data?.items ?? []
  }
  for (const category of api.util.selectCachedArgsForQuery(state, 'getCategoryFeed')) {
    for (const page of getCategoryFeed.select(category)(state).data?.pages ?? []) yield* page.items
  }
  for (const item of state.history.recentItems) yield item.story
  for (const item of state.saved.items) yield item.story
}

function selectStoryCard(state: RootState, storyId: string): StoryCard | undefined {
  for (const card of iterateKnownCards(state)) {
    if (card.id === storyId) return card
  }
  return undefined
}

function selectKnownArticle(state: RootState, storyId: string, articleId: string) {
  const { data: perspective } = api.endpoints.getPerspective.select(undefined)(state)
  return [
    ...(selectStoryCard(state, storyId)?.representativeArticles ?? []),
    ...(perspective?.analysis?.suggestions ?? []),
  ].find((article) => article.id === articleId)
}

/**
 * Loads a story and records its view. `story` is any known card until `articles` have loaded;
 * its id differs from `storyId` if that story was merged.
 */
export function useStory(
  storyId: string,
): RequestStatus & { story?: StoryCard; articles?: StoryDetail['articles'] } {
  const dispatch = useAppDispatch()
  // The cached story shows at once, but an editor may have merged or corrected it since.
  const query = api.useGetStoryQuery(storyId, { refetchOnMountOrArgChange: true })
  const { data: detail, ...status } = useResource(query)
  const story = useAppSelector((state) => detail ?? selectStoryCard(state, storyId))
  const recordedStoryId = useRef<string>(null)

  useEffect(() => {
    if (!story || recordedStoryId.current === storyId) return
    recordedStoryId.current = storyId
    dispatch(recordStoryView(story))
  }, [dispatch, story, storyId])

  return { ...status, story, articles: detail?.articles }
}

/** Finds an article by id, so that no route has to accept a URL as a parameter. */
export function useArticle(
  storyId: string,
  articleId: string,
): RequestStatus & { article?: ArticlePreview } {
  const { data: detail, ...status } = useResource(api.useGetStoryQuery(storyId))
  const article = useAppSelector(
    (state) =>
      detail?.articles.find(({ id }) => id === articleId) ??
      selectKnownArticle(state, storyId, articleId),
  )
  // A suggestion leaves the perspective once it is read, possibly before its story has loaded.
  const [lastArticle, setLastArticle] = useState(article)
  if (article && article !== lastArticle) setLastArticle(article)

  return { ...status, article: lastArticle?.id === articleId ? lastArticle : undefined }
}
