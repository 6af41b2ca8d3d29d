import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { StoryCard } from '../../lib/api/schema'
import { getLeaningBucket, RATED_BUCKETS, type RatedBucket } from '../../lib/leaning'
import { ArticleListItem } from '../ArticleListItem'
import { LeaningBadge } from '../LeaningBadge'
import { RowList } from '../RowList'
import { SectionLabel } from '../SectionLabel'
import { Text } from '../Text'

const BADGE_LEANINGS: Record<RatedBucket, number> = { left: -1, centre: 0, right: 1 }

/** One title from each bucket. It needs only the story card, so it also works offline. */
export function TitleComparison({ story }: { story: StoryCard }) {
  return (
    <>
      <SectionLabel>{strings.story.comparisonTitle}</SectionLabel>
      <RowList>
        {RATED_BUCKETS.map((bucket) => {
          const article = story.representativeArticles.find(
            ({ source }) => getLeaningBucket(source.leaning) === bucket,
          )
          return article ? (
            <ArticleListItem key={bucket} storyId={story.id} article={article} />
          ) : (
            <EmptyBucketRow key={bucket} bucket={bucket} />
          )
        })}
      </RowList>
    </>
  )
}

function EmptyBucketRow({ bucket }: { bucket: RatedBucket }) {
  const styles = useStyles()
  return (
    <View accessible style={styles.emptyRow}>
      <LeaningBadge leaning={BADGE_LEANINGS[bucket]} />
      <Text variant="caption" color="textSecondary">
        {strings.story.emptyBucket[bucket]}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  emptyRow: {
    alignItems: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}))
