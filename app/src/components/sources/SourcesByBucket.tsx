import { strings } from '../../i18n/tr'
import type { Source } from '../../lib/api/schema'
import {
  BUCKET_COLORS,
  BUCKETS,
  countSourcesByBucket,
  formatBucketHeading,
  getLeaningBucket,
  type Bucket,
} from '../../lib/leaning'
import { Card } from '../Card'
import { LeaningBar } from '../LeaningBar'
import { LeaningDisclaimer } from '../LeaningDisclaimer'
import { RowSection } from '../RowSection'
import { Text } from '../Text'
import { SourceRow } from './SourceRow'

export function SourcesByBucket({ sources }: { sources: Source[] }) {
  const listSources = (bucket: Bucket) =>
    sources.filter(({ leaning }) => getLeaningBucket(leaning) === bucket)
  const countSources = (bucket: Bucket) => listSources(bucket).length

  return (
    <>
      <Card>
        <Text variant="cardTitle" role="heading">
          {strings.sourceDirectory.summary(sources.length)}
        </Text>
        <LeaningBar size="large" counts={countSourcesByBucket(sources)} />
        <LeaningDisclaimer />
      </Card>
      {BUCKETS.filter((bucket) => countSources(bucket) > 0).map((bucket) => (
        <RowSection
          key={bucket}
          title={formatBucketHeading(bucket, countSources(bucket))}
          titleColor={BUCKET_COLORS[bucket].text}
        >
          {listSources(bucket).map((source) => (
            <SourceRow key={source.id} source={source} />
          ))}
        </RowSection>
      ))}
    </>
  )
}
