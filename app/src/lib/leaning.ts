import { strings } from '../i18n/tr'
import type { ColorName } from '../theme'
import type { ArticleSource, StoryCard } from './api/schema'

export const RATED_BUCKETS = ['left', 'centre', 'right'] as const
export const BUCKETS = [...RATED_BUCKETS, 'unrated'] as const

export type RatedBucket = (typeof RATED_BUCKETS)[number]
export type Bucket = RatedBucket | 'unrated'
export type BucketCounts = Pick<StoryCard, `${RatedBucket}Count`>

export const BUCKET_COLORS: Record<Bucket, Record<'chart' | 'text' | 'container', ColorName>> = {
  left: { chart: 'leaningLeft', text: 'leaningLeftText', container: 'leaningLeftContainer' },
  centre: {
    chart: 'leaningCentre',
    text: 'leaningCentreText',
    container: 'leaningCentreContainer',
  },
  right: { chart: 'leaningRight', text: 'leaningRightText', container: 'leaningRightContainer' },
  unrated: { chart: 'leaningUnrated', text: 'textSecondary', container: 'mutedBackground' },
}

const SEGMENT_GAP_PERCENT = 0.75

export function getLeaningBucket(leaning: number | null): Bucket {
  if (leaning === null) return 'unrated'
  if (leaning === 0) return 'centre'
  return leaning < 0 ? 'left' : 'right'
}

export function countSourcesByBucket(sources: ArticleSource[]): BucketCounts {
  const counts = { leftCount: 0, centreCount: 0, rightCount: 0 }
  for (const source of sources) {
    const bucket = getLeaningBucket(source.leaning)
    if (bucket !== 'unrated') counts[`${bucket}Count`] += 1
  }
  return counts
}

/** For example "Kıyı Postası, Sol". */
export function formatSourceLabel({ name, leaning }: ArticleSource): string {
  return `${name}, ${strings.leanings.buckets[getLeaningBucket(leaning)]}`
}

/** For example "Sol · 3 kaynak". */
export function formatBucketHeading(bucket: Bucket, sourceCount: number): string {
  return `${strings.leanings.buckets[bucket]} · ${strings.counts.sources(sourceCount)}`
}

interface BarSegment {
  bucket: RatedBucket
  offsetPercent: number
  widthPercent: number
}

/** Divides a bar among the non-empty buckets, with a gap between neighbours. */
export function calculateBarSegments(counts: BucketCounts): BarSegment[] {
  const totalCount = counts.leftCount + counts.centreCount + counts.rightCount
  const buckets = RATED_BUCKETS.filter((bucket) => counts[`${bucket}Count`] > 0)
  const availablePercent = 100 - SEGMENT_GAP_PERCENT * (buckets.length - 1)

  const segments: BarSegment[] = []
  let offsetPercent = 0
  for (const bucket of buckets) {
    const widthPercent = (availablePercent * counts[`${bucket}Count`]) / totalCount
    segments.push({ bucket, offsetPercent, widthPercent })
    offsetPercent += widthPercent + SEGMENT_GAP_PERCENT
  }
  return segments
}
