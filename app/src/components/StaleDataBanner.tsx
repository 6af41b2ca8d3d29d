import { strings } from '../i18n/tr'
import type { ApiError } from '../lib/api/apiError'
import { useAppSelector } from '../store/hooks'
import { selectIsOffline } from '../store/statusSlice'
import { ErrorBanner, OfflineBanner } from './Banner'

interface StaleDataBannerProps {
  error: ApiError | null
  fetchedAt: number | null
  onRetry: () => void
}

/** Says why the data beside it may be out of date: no connection, or a failed reload. */
export function StaleDataBanner({ error, fetchedAt, onRetry }: StaleDataBannerProps) {
  const isOffline = useAppSelector(selectIsOffline)
  if (isOffline) return <OfflineBanner updatedAt={fetchedAt} />
  return error && <ErrorBanner message={strings.errors[error.code]} onRetry={onRetry} />
}
