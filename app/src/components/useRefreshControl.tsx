import { useTheme } from '@rneui/themed'
import { RefreshControl } from 'react-native'

interface Refreshable {
  isRefreshing: boolean
  refresh: () => void
}

/** Returns the `refreshControl` of a scroll view that shows a Resource or a PagedList. */
export function useRefreshControl({ isRefreshing, refresh }: Refreshable) {
  const { colors } = useTheme().theme
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.cardBackground}
    />
  )
}
