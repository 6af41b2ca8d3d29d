import { screen } from '@testing-library/react-native'
import { buildStoryCard, buildStoryCards } from './support/builders'
import { createEnvironment } from './support/environment'
import { TIMEOUT_REPLY } from './support/fakeAdapter'
import { getListedStoryIds, pullToRefresh } from './support/listActions'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

test('stories are ranked in the order of the server', async () => {
  await renderApp(await createEnvironment({ stories: buildStoryCards(2) }), '/radar')

  expect(screen.getByRole('button', { name: /^1\. sıra, Haber story-1/ })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^2\. sıra, Haber story-2/ })).toBeOnTheScreen()
})

test('a category chip filters the stories', async () => {
  const stories = [
    buildStoryCard({ id: 'story-agenda', category: 'agenda' }),
    buildStoryCard({ id: 'story-sports', category: 'sports' }),
  ]
  await renderApp(await createEnvironment({ stories }), '/radar')

  await pressElement('radio', 'Spor')

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Spor')
  expect(getListedStoryIds()).toEqual(['story-sports'])
})

test('the empty state of a category clears the filter', async () => {
  const stories = [buildStoryCard({ id: 'story-agenda', category: 'agenda' })]
  await renderApp(await createEnvironment({ stories }), '/radar')
  await pressElement('radio', 'Spor')

  await pressElement('button', 'Tüm kategorileri göster')

  expect(getListedStoryIds()).toEqual(['story-agenda'])
})

test('the empty state without a filter reloads the Radar', async () => {
  const environment = await createEnvironment({ stories: [] })
  await renderApp(environment, '/radar')
  environment.server.stories = buildStoryCards(1)

  await pressElement('button', 'Yenile')

  expect(getListedStoryIds()).toEqual(['story-1'])
})

test('a failed refresh keeps the stories', async () => {
  const environment = await createEnvironment({ stories: buildStoryCards(1) })
  await renderApp(environment, '/radar')
  environment.server.setReply('GET /radar', TIMEOUT_REPLY)

  await pullToRefresh()

  expect(screen.getByText('Bağlantı çok yavaş, yanıt alınamadı.')).toBeOnTheScreen()
  expect(getListedStoryIds()).toEqual(['story-1'])
})

test('the offline state appears when no story was loaded', async () => {
  const environment = await createEnvironment()
  await environment.setConnected(false)

  await renderApp(environment, '/radar')

  expect(screen.getByRole('heading', { name: 'Çevrimdışı' })).toBeOnTheScreen()
})
