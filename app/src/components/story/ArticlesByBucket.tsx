import { makeStyles } from '@rneui/themed'
import { useState } from 'react'
import { strings } from '../../i18n/tr'
import type { Article } from '../../lib/api/schema'
import {
  BUCKET_COLORS,
  BUCKETS,
  formatBucketHeading,
  getLeaningBucket,
  type Bucket,
} from '../../lib/leaning'
import { ArticleListItem } from '../ArticleListItem'
import { InlineAction } from '../InlineAction'
import { RowListSkeleton } from '../RowListSkeleton'
import { RowSection } from '../RowSection'
import { Text } from '../Text'

// Keeps every bucket within reach, and the first render short, on a story with many articles.
const COLLAPSED_ROW_COUNT = 8

interface ArticlesByBucketProps {
  articles: Article[] | undefined
  isLoading: boolean
}

export function ArticlesByBucket({ articles, isLoading }: ArticlesByBucketProps) {
  const styles = useStyles()
  if (articles?.length === 0) return null
  return (
    <>
      <Text variant="headline" role="heading" style={styles.title}>
        {strings.story.articlesTitle}
      </Text>
      {isLoading && <RowListSkeleton rowCount={3} />}
      {!isLoading && !articles && (
        <Text color="textSecondary">{strings.story.articlesUnavailable}</Text>
      )}
      {articles &&
        BUCKETS.map((bucket) => (
          <BucketSection
            key={bucket}
            bucket={bucket}
            articles={articles.filter(({ source }) => getLeaningBucket(source.leaning) === bucket)}
          />
        ))}
    </>
  )
}

function BucketSection({ bucket, articles }: { bucket: Bucket; articles: Article[] }) {
  const [isExpanded, setIsExpanded] = useState(false)
  if (articles.length === 0) return null

  const sourceCount = new Set(articles.map(({ source }) => source.id)).size
  const visibleArticles = isExpanded ? articles : articles.slice(0, COLLAPSED_ROW_COUNT)
  const hiddenCount = articles.length - visibleArticles.length
  return (
    <RowSection
      title={formatBucketHeading(bucket, sourceCount)}
      titleColor={BUCKET_COLORS[bucket].text}
    >
      {visibleArticles.map((article) => (
        <ArticleListItem
          key={article.id}
          storyId={article.storyId}
          article={article}
          summary={article.summary}
        />
      ))}
      {hiddenCount > 0 && (
        <InlineAction
          label={strings.story.showMoreArticles(hiddenCount)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowSection>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  title: { marginTop: spacing.lg, marginBottom: -spacing.xs },
}))
