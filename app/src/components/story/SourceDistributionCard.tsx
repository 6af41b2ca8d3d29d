import { strings } from '../../i18n/tr'
import type { StoryCard } from '../../lib/api/schema'
import { Card } from '../Card'
import { HeadingRow } from '../HeadingRow'
import { LeaningBar } from '../LeaningBar'
import { LeaningDisclaimer } from '../LeaningDisclaimer'
import { Text } from '../Text'

export function SourceDistributionCard({ story }: { story: StoryCard }) {
  const { sourceCount, articleCount, leftCount, centreCount, rightCount } = story
  const unratedCount = sourceCount - leftCount - centreCount - rightCount
  return (
    <Card>
      <HeadingRow>
        <Text variant="cardTitle" role="heading">
          {strings.story.chartTitle}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${strings.counts.sources(sourceCount)} · ${strings.counts.stories(articleCount)}`}
        </Text>
      </HeadingRow>
      <LeaningBar counts={story} size="large" />
      {unratedCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {strings.story.unratedSources(unratedCount)}
        </Text>
      )}
      <LeaningDisclaimer />
    </Card>
  )
}
