import { screen } from '@testing-library/react-native'
import { buildStoryCard, buildStoryCards } from './support/builders'
import { createEnvironment } from './support/environment'
import { getListedStoryIds } from './support/listActions'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

afterEach(() => jest.restoreAllMocks())

test('an unknown link offers the feed', async () => {
  await renderApp(await createEnvironment({ stories: buildStoryCards(1) }), '/no-such-page')

  await pressElement('button', 'Akışa göz at')

  expect(getListedStoryIds()).toEqual(['story-1'])
})

test('a render error shows a message with a retry button', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation()
  const stories = [buildStoryCard({ firstSeenAt: 'not a time' })]

  await renderApp(await createEnvironment({ stories }))

  expect(screen.getByText(/Bizden kaynaklanan bir sorun oluştu/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Tekrar dene' })).toBeOnTheScreen()
})
