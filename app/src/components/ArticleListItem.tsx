import { router } from 'expo-router'
import { useState } from 'react'
import type { ArticlePreview } from '../lib/api/schema'
import { selectIsArticleRead } from '../store/historySlice'
import { useAppSelector } from '../store/hooks'
import { ArticleRow } from './ArticleRow'
import { SourceSheet } from './SourceSheet'

interface ArticleListItemProps {
  storyId: string
  article: ArticlePreview
  summary?: string | null
}

/** An ArticleRow with its read mark, which opens the reader and the source sheet. */
export function ArticleListItem({ storyId, article, summary }: ArticleListItemProps) {
  const isRead = useAppSelector((state) => selectIsArticleRead(state, article.id))
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  return (
    <>
      <ArticleRow
        article={article}
        summary={summary}
        read={isRead}
        onPress={() =>
          router.navigate({ pathname: '/reader', params: { storyId, articleId: article.id } })
        }
        onSourcePress={() => setIsSheetVisible(true)}
      />
      <SourceSheet
        source={article.source}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  )
}
