import { strings } from '../i18n/tr'
import type { ApiError } from '../lib/api/apiError'
import { EmptyState } from './EmptyState'

interface ErrorStateProps {
  code: ApiError['code']
  onRetry: () => void
}

/** Fills a screen that has nothing to show. Beside loaded content, use ErrorBanner. */
export function ErrorState({ code, onRetry }: ErrorStateProps) {
  const isOffline = code === 'offline'
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={isOffline ? strings.states.offline : strings.states.loadFailed}
      message={strings.errors[code]}
      action={{ label: strings.actions.retry, onPress: onRetry }}
    />
  )
}
