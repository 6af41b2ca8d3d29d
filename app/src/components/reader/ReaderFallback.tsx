import { View } from 'react-native'
import type { Resource } from '../../store/resource'
import { Card } from '../Card'
import { StackHeader } from '../Header'
import { Screen, useContentStyle } from '../Screen'
import { Skeleton, SkeletonGroup } from '../Skeleton'
import { ReaderError } from './ReaderError'

type ReaderFallbackProps = Pick<Resource<unknown>, 'isLoading' | 'error' | 'refresh'>

/** The screen of an article whose URL is not known: its story is loading, failed or lacks it. */
export function ReaderFallback({ isLoading, error, refresh }: ReaderFallbackProps) {
  return (
    <Screen>
      <StackHeader />
      {isLoading ? (
        <ArticleSkeleton />
      ) : (
        <ReaderError reason={error?.code === 'offline' ? 'offline' : 'failed'} onRetry={refresh} />
      )}
    </Screen>
  )
}

function ArticleSkeleton() {
  return (
    <View style={useContentStyle()}>
      <SkeletonGroup>
        <Card>
          <Skeleton height={20} />
          <Skeleton width="65%" height={20} />
          <Skeleton height={160} radius={12} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="80%" />
        </Card>
      </SkeletonGroup>
    </View>
  )
}
