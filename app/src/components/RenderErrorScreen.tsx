import type { ErrorBoundaryProps } from 'expo-router'
import { AppThemeProvider } from './AppThemeProvider'
import { ErrorState } from './ErrorState'
import { Screen } from './Screen'

/** Replaces the root layout after a render error, so it provides the theme itself. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppThemeProvider>
      <Screen edges={['top', 'bottom']}>
        <ErrorState code="internal_error" onRetry={() => void retry()} />
      </Screen>
    </AppThemeProvider>
  )
}
