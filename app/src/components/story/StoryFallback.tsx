import { ScrollView } from 'react-native'
import { strings } from '../../i18n/tr'
import type { ApiError } from '../../lib/api/apiError'
import { navigateToFeed } from '../../lib/navigation'
import { Card } from '../Card'
import { EmptyState } from '../EmptyState'
import { ErrorState } from '../ErrorState'
import { StackHeader } from '../Header'
import { Screen, useContentStyle } from '../Screen'
import { Skeleton, SkeletonGroup } from '../Skeleton'

interface StoryFallbackProps {
  error: ApiError | null
  onRetry: () => void
}

/** The screen of a story for which the phone has no card: loading, failed or missing. */
export function StoryFallback({ error, onRetry }: StoryFallbackProps) {
  const isMissing = error?.code === 'not_found'
  return (
    <Screen>
      <StackHeader />
      <ScrollView contentContainerStyle={useContentStyle()}>
        {!error && <StorySkeleton />}
        {error && !isMissing && <ErrorState code={error.code} onRetry={onRetry} />}
        {isMissing && (
          <EmptyState
            icon="newspaper-outline"
            title={strings.story.missingTitle}
            message={strings.story.missingMessage}
            action={{ label: strings.story.browseFeed, onPress: navigateToFeed }}
          />
        )}
      </ScrollView>
    </Screen>
  )
}

function StorySkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton height={140} radius={12} />
        <Skeleton width="35%" height={12} />
        <Skeleton height={20} />
        <Skeleton width="70%" height={20} />
      </Card>
      <Card>
        <Skeleton width="40%" />
        <Skeleton height={18} />
        <Skeleton width="75%" height={12} />
      </Card>
      <Card>
        <Skeleton width="40%" height={12} />
        <Skeleton />
        <Skeleton width="60%" />
      </Card>
    </SkeletonGroup>
  )
}
