import { fireEvent, screen } from '@testing-library/react-native'
import { FlatList } from 'react-native'
import { StoryCard } from '../src/components/StoryCard'
import { buildStoryCard, buildStoryCards } from './support/builders'
import { advanceTime, createEnvironment } from './support/environment'
import { buildErrorReply, TIMEOUT_REPLY } from './support/fakeAdapter'
import { getListedStoryIds, pullToRefresh, scrollToEnd } from './support/listActions'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

test('the first page replaces the skeleton', async () => {
  const environment = await createEnvironment({ stories: buildStoryCards(1) })
  const sendReply = environment.server.delayNextReply('GET /feed')
  await renderApp(environment)
  expect(screen.getByRole('progressbar')).toBeOnTheScreen()

  sendReply()
  await advanceTime()

  expect(screen.getByText('Haber story-1')).toBeOnTheScreen()
  expect(screen.queryByRole('progressbar')).toBeNull()
})

test('the first, every fifth and each important story get the large card', async () => {
  const stories = buildStoryCards(6)
  stories[2].important = true

  await renderApp(await createEnvironment({ stories }))

  const largeCards = screen
    .UNSAFE_getAllByType(StoryCard)
    .filter(({ props }) => props.variant === 'large')
  expect(largeCards.map(({ props }) => props.story.id)).toEqual(['story-1', 'story-3', 'story-6'])
})

test('a card opens its story', async () => {
  const app = await renderApp(await createEnvironment({ stories: buildStoryCards(2) }))

  await pressElement('button', /Haber story-2/)

  expect(app.getPathname()).toBe('/story/story-2')
})

test('only an opened story is marked as read', async () => {
  await renderApp(await createEnvironment({ stories: buildStoryCards(2) }))

  await pressElement('button', /Haber story-2/)
  await pressElement('button', 'Geri')

  expect(screen.getByRole('button', { name: /Okundu/ })).toHaveAccessibleName(/Haber story-2/)
})

test.each([
  ['Perspektifim', '/perspective'],
  ['Ayarlar', '/settings'],
])('the header button %s opens %s', async (name, expectedPathname) => {
  const app = await renderApp(await createEnvironment())

  await pressElement('button', name)

  expect(app.getPathname()).toBe(expectedPathname)
})

test('pressing the active tab scrolls to the top', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset')
  await renderApp(await createEnvironment({ stories: buildStoryCards(10) }))

  fireEvent.press(screen.getByLabelText('Akış'))
  await advanceTime()

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true })
})

test('pull to refresh replaces the stories', async () => {
  const environment = await createEnvironment({ stories: buildStoryCards(2) })
  await renderApp(environment)
  environment.server.stories = [buildStoryCard({ id: 'story-new' })]

  await pullToRefresh()

  expect(getListedStoryIds()).toEqual(['story-new'])
})

test('the empty state leads to the interest settings', async () => {
  const app = await renderApp(await createEnvironment({ stories: [] }))
  expect(screen.getByText('İlgi alanlarına uygun haber henüz yok')).toBeOnTheScreen()

  await pressElement('button', 'İlgi alanlarını düzenle')

  expect(app.getPathname()).toBe('/settings/interests')
})

describe('paging', () => {
  test('appends 20 stories at the end of the list', async () => {
    await renderApp(await createEnvironment({ stories: buildStoryCards(45) }))

    await scrollToEnd()

    expect(getListedStoryIds()).toHaveLength(40)
    expect(screen.queryByText('Şimdilik hepsi bu kadar')).toBeNull()
  })

  test('marks the end after the last page', async () => {
    await renderApp(await createEnvironment({ stories: buildStoryCards(25) }))

    await scrollToEnd()

    expect(screen.getByText('Şimdilik hepsi bu kadar')).toBeOnTheScreen()
  })

  test('shows a skeleton while the next page loads', async () => {
    const environment = await createEnvironment({ stories: buildStoryCards(25) })
    await renderApp(environment)
    environment.server.delayNextReply('GET /feed')

    await scrollToEnd()

    expect(screen.getByRole('progressbar')).toBeOnTheScreen()
  })

  test('retries a failed page from its button, not on scrolling', async () => {
    const environment = await createEnvironment({ stories: buildStoryCards(25) })
    await renderApp(environment)
    environment.server.setReplyOnce('GET /feed', TIMEOUT_REPLY)
    await scrollToEnd()
    await scrollToEnd()
    expect(getListedStoryIds()).toHaveLength(20)

    await pressElement('button', 'Tekrar dene')

    expect(getListedStoryIds()).toHaveLength(25)
  })
})

describe('a failed first page', () => {
  test('keeps the cached stories below the error', async () => {
    const environment = await createEnvironment({ cachedStories: buildStoryCards(1) })
    environment.server.setReply('GET /feed', TIMEOUT_REPLY)

    await renderApp(environment)

    expect(screen.getByText('Bağlantı çok yavaş, yanıt alınamadı.')).toBeOnTheScreen()
    expect(screen.getByText('Haber story-1')).toBeOnTheScreen()
  })

  test.each([0, 1])('is retried from its button with %i cached stories', async (cachedCount) => {
    const environment = await createEnvironment({
      stories: [buildStoryCard({ id: 'story-new' })],
      cachedStories: buildStoryCards(cachedCount),
    })
    environment.server.setReplyOnce('GET /feed', buildErrorReply(503, 'database_unavailable'))
    await renderApp(environment)

    await pressElement('button', 'Tekrar dene')

    expect(getListedStoryIds()).toEqual(['story-new'])
    expect(screen.queryByText('Tekrar dene')).toBeNull()
  })
})

describe('offline', () => {
  test('the cached stories appear with their age', async () => {
    const environment = await createEnvironment({ cachedStories: buildStoryCards(1) })
    await environment.setConnected(false)

    await renderApp(environment)

    expect(screen.getByText('Çevrimdışı')).toBeOnTheScreen()
    expect(screen.getByText('Son güncelleme 30 dakika önce')).toBeOnTheScreen()
    expect(screen.getByText('Haber story-1')).toBeOnTheScreen()
  })

  test('reconnecting removes the banner and loads the feed', async () => {
    const environment = await createEnvironment({
      stories: [buildStoryCard({ id: 'story-new' })],
      cachedStories: buildStoryCards(1),
    })
    await environment.setConnected(false)
    await renderApp(environment)

    await environment.setConnected(true)

    expect(screen.queryByText('Çevrimdışı')).toBeNull()
    expect(getListedStoryIds()).toEqual(['story-new'])
  })
})
