import type { ArticlePreview, StoryCard } from '../../lib/api/schema'
import { SaveButton } from '../SaveButton'
import { ShareButton } from '../ShareButton'

interface StoryActionsProps {
  story: StoryCard
  articles?: ArticlePreview[]
}

export function StoryActions({
  story,
  articles = story.representativeArticles,
}: StoryActionsProps) {
  // A story has no web page, so the shared link is an article of the source that it credits.
  const sharedArticle =
    articles.find(({ source }) => source.name === story.summarySourceName) ?? articles[0]
  return (
    <>
      {sharedArticle && <ShareButton title={story.headline} url={sharedArticle.url} />}
      <SaveButton story={story} />
    </>
  )
}
