import { screen } from '@testing-library/react-native'
import { buildStoryCard, buildStoryCards } from './support/builders'
import { createEnvironment } from './support/environment'
import { getListedStoryIds, scrollToEnd } from './support/listActions'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

test('the screen lists only the stories of its category', async () => {
  const stories = [
    buildStoryCard({ id: 'story-agenda', category: 'agenda' }),
    buildStoryCard({ id: 'story-science', category: 'science' }),
  ]

  await renderApp(await createEnvironment({ stories }), '/category/science')

  expect(screen.getByRole('heading', { name: 'Bilim' })).toBeOnTheScreen()
  expect(getListedStoryIds()).toEqual(['story-science'])
})

test('the end of the list loads the next page', async () => {
  const stories = buildStoryCards(25, { category: 'science' })
  await renderApp(await createEnvironment({ stories }), '/category/science')

  await scrollToEnd()

  expect(getListedStoryIds()).toHaveLength(25)
})

test('the empty state leads to Explore', async () => {
  const app = await renderApp(await createEnvironment({ stories: [] }), '/category/science')

  await pressElement('button', 'Diğer kategorilere bak')

  expect(app.getPathname()).toBe('/explore')
})

test('a link to an unknown category redirects to Explore', async () => {
  const app = await renderApp(await createEnvironment(), '/category/astrology')

  expect(app.getPathname()).toBe('/explore')
})
