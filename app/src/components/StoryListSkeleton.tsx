import { makeStyles, useTheme } from '@rneui/themed'
import { View } from 'react-native'
import { Card } from './Card'
import { Skeleton, SkeletonGroup } from './Skeleton'
import { COVER_ASPECT_RATIO } from './StoryCard'

interface StoryListSkeletonProps {
  cardCount?: number
  startsWithLargeCard?: boolean
}

export function StoryListSkeleton({
  cardCount = 4,
  startsWithLargeCard = false,
}: StoryListSkeletonProps) {
  return (
    <SkeletonGroup>
      {Array.from({ length: cardCount }, (_, index) => (
        <StoryCardSkeleton key={index} large={startsWithLargeCard && index === 0} />
      ))}
    </SkeletonGroup>
  )
}

function StoryCardSkeleton({ large }: { large: boolean }) {
  const styles = useStyles()
  const { radii, sizes } = useTheme().theme
  const lineHeight = large ? 20 : 16
  return (
    <Card padded={false}>
      {large && (
        <View style={styles.cover}>
          <Skeleton height="100%" radius={0} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width="45%" height={12} />
            <Skeleton height={lineHeight} />
            <Skeleton width="70%" height={lineHeight} />
          </View>
          {!large && (
            <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} radius={radii.thumbnail} />
          )}
        </View>
        <Skeleton height={6} />
        <Skeleton width="50%" />
      </View>
    </Card>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  body: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
}))
