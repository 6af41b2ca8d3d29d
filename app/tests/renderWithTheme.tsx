import { ThemeProvider } from '@rneui/themed'
import { render } from '@testing-library/react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { themes } from '../src/theme'

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 }

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <ThemeProvider theme={themes.light}>{children}</ThemeProvider>
    </SafeAreaInsetsContext>
  )
}

/** Renders a presentational component, without the router or the store. */
export function renderWithTheme(element) {
  return render(element, { wrapper: Providers })
}
