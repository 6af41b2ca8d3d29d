import { useLocalSearchParams } from 'expo-router'
import { Banner } from '../../components/Banner'
import { StaleDataBanner } from '../../components/StaleDataBanner'
import { ArticlesByBucket } from '../../components/story/ArticlesByBucket'
import { SourceDistributionCard } from '../../components/story/SourceDistributionCard'
import { StoryActions } from '../../components/story/StoryActions'
import { StoryFallback } from '../../components/story/StoryFallback'
import { StoryLayout } from '../../components/story/StoryLayout'
import { StoryTags } from '../../components/story/StoryTags'
import { TitleComparison } from '../../components/story/TitleComparison'
import { StorySummary } from '../../components/StorySummary'
import { strings } from '../../i18n/tr'
import { useStory } from '../../store/storyHooks'

export default function StoryScreen() {
  const { storyId } = useLocalSearchParams<{ storyId: string }>()
  const { story, articles, fetchedAt, isLoading, isRefreshing, error, refresh } = useStory(storyId)

  if (!story) return <StoryFallback error={error} onRetry={refresh} />
  return (
    <StoryLayout
      key={storyId}
      story={story}
      actions={<StoryActions story={story} articles={articles} />}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      <StorySummary story={story} />
      <StaleDataBanner
        fetchedAt={fetchedAt ?? Date.parse(story.lastUpdatedAt)}
        error={error}
        onRetry={refresh}
      />
      {story.id !== storyId && (
        <Banner tone="primary" icon="git-merge-outline" message={strings.story.merged} />
      )}
      {story.status === 'archived' && (
        <Banner tone="primary" icon="archive-outline" message={strings.story.archived} />
      )}
      <SourceDistributionCard story={story} />
      <TitleComparison story={story} />
      <StoryTags tags={story.tags} />
      <ArticlesByBucket articles={articles} isLoading={isLoading} />
    </StoryLayout>
  )
}
