import { ScrollView } from 'react-native'
import { strings } from '../../i18n/tr'
import type { ApiError } from '../../lib/api/apiError'
import { navigateToFeed } from '../../lib/navigation'
import { EmptyState } from '../EmptyState'
import { ErrorState } from '../ErrorState'
import { StackHeader } from '../Header'
import { Screen, useContentStyle } from '../Screen'
import { StorySkeleton } from './StorySkeleton'

interface StoryFallbackProps {
  error: ApiError | null
  onRetry: () => void
}

/** The screen of a story for which the phone has no card: loading, failed or missing. */
export function StoryFallback({ error, onRetry }: StoryFallbackProps) {
  const contentStyle = useContentStyle()
  if (!error) return <StorySkeleton />
  return (
    <Screen>
      <StackHeader />
      <ScrollView contentContainerStyle={contentStyle}>
        {error.code === 'not_found' ? (
          <EmptyState
            icon="newspaper-outline"
            title={strings.story.missingTitle}
            message={strings.story.missingMessage}
            action={{ label: strings.story.browseFeed, onPress: navigateToFeed }}
          />
        ) : (
          <ErrorState code={error.code} onRetry={onRetry} />
        )}
      </ScrollView>
    </Screen>
  )
}
