import { render, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { advanceTime, createEnvironment } from '../../tests/support/environment'
import { ServicesContext } from '../lib/services/ServicesContext'
import { useAppSelector } from './hooks'
import { selectThemePreference } from './profileSlice'
import { StoreProvider } from './StoreProvider'

function ThemePreference() {
  return <Text>{useAppSelector(selectThemePreference)}</Text>
}

function renderProvider({ services }) {
  render(
    <ServicesContext value={services}>
      <StoreProvider>
        <ThemePreference />
      </StoreProvider>
    </ServicesContext>,
  )
}

test('renders its children only with the stored state', async () => {
  renderProvider(await createEnvironment({ settings: { theme: 'dark' } }))
  expect(screen.toJSON()).toBeNull()

  await advanceTime()

  expect(screen.getByText('dark')).toBeOnTheScreen()
})

test('stops syncing when it unmounts', async () => {
  const environment = await createEnvironment()
  await environment.setConnected(false)
  renderProvider(environment)
  await advanceTime()

  screen.unmount()
  await environment.setConnected(true)
  await advanceTime(60_000)

  expect(environment.server.requests).toEqual([])
})
