import { View, type StyleProp, type ViewStyle } from 'react-native'
import { strings } from '../i18n/tr'
import type { ApiError } from '../lib/api/apiError'
import { useAppSelector } from '../store/hooks'
import { selectIsOffline } from '../store/statusSlice'
import { ErrorBanner, OfflineBanner } from './Banner'

interface StaleDataBannerProps {
  fetchedAt: number | null
  error: ApiError | null
  onRetry: () => void
  style?: StyleProp<ViewStyle>
}

/** Says why the data on screen may be outdated: the app is offline, or a reload failed. */
export function StaleDataBanner({ fetchedAt, error, onRetry, style }: StaleDataBannerProps) {
  const isOffline = useAppSelector(selectIsOffline)
  if (!isOffline && !error) return null
  return (
    <View style={style}>
      {error && !isOffline ? (
        <ErrorBanner message={strings.errors[error.code]} onRetry={onRetry} />
      ) : (
        <OfflineBanner updatedAt={fetchedAt} />
      )}
    </View>
  )
}
