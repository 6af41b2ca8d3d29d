import { useLocalSearchParams } from 'expo-router'
import { ArticlePage } from '../components/reader/ArticlePage'
import { ReaderFallback } from '../components/reader/ReaderFallback'
import { ReaderHeader } from '../components/reader/ReaderHeader'
import { Screen } from '../components/Screen'
import { useArticle } from '../store/storyHooks'

export default function ReaderScreen() {
  const { storyId, articleId } = useLocalSearchParams<{ storyId: string; articleId: string }>()
  const { article, isLoading, error, refresh } = useArticle(storyId, articleId)

  if (!article) return <ReaderFallback isLoading={isLoading} error={error} refresh={refresh} />
  return (
    <Screen edges={['top', 'bottom']}>
      <ReaderHeader article={article} />
      <ArticlePage key={article.id} storyId={storyId} article={article} />
    </Screen>
  )
}
