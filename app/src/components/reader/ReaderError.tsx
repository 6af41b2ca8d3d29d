import { ScrollView } from 'react-native'
import { strings } from '../../i18n/tr'
import { navigateBack } from '../../lib/navigation'
import { EmptyState } from '../EmptyState'
import { useContentStyle } from '../Screen'

interface ReaderErrorProps {
  reason: 'offline' | 'failed'
  onRetry: () => void
}

export function ReaderError({ reason, onRetry }: ReaderErrorProps) {
  const backAction = { label: strings.reader.goBack, onPress: navigateBack }
  return (
    <ScrollView contentContainerStyle={useContentStyle()}>
      {reason === 'offline' ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={strings.reader.offlineTitle}
          message={strings.reader.offlineMessage}
          action={backAction}
        />
      ) : (
        <EmptyState
          icon="unlink-outline"
          tone="error"
          title={strings.reader.failedTitle}
          message={strings.reader.failedMessage}
          action={{ label: strings.actions.retry, onPress: onRetry }}
          secondaryAction={backAction}
        />
      )}
    </ScrollView>
  )
}
