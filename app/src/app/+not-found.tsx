import { EmptyState } from '../components/EmptyState'
import { Screen } from '../components/Screen'
import { strings } from '../i18n/tr'
import { navigateToFeed } from '../lib/navigation'

export default function NotFoundScreen() {
  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        icon="compass-outline"
        title={strings.missingPage.title}
        message={strings.missingPage.message}
        action={{ label: strings.story.browseFeed, onPress: navigateToFeed }}
      />
    </Screen>
  )
}
