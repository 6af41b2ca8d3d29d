import { fireEvent, screen } from '@testing-library/react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { buildStoryCards } from './support/builders'
import { advanceTime, createEnvironment } from './support/environment'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

async function renderLibrary(segmentName, options = {}) {
  const environment = await createEnvironment(options)
  await renderApp(environment, '/library')
  await pressElement('tab', segmentName)
  return environment
}

const getHeadlines = () => screen.queryAllByText(/^Haber story-/).map(({ props }) => props.children)

describe('saved stories', () => {
  // Swipeable measures native views, which Jest lacks, so the swipe starts at its callback.
  async function swipeRow(index) {
    fireEvent(screen.UNSAFE_getAllByType(Swipeable)[index], 'swipeableOpen')
    await advanceTime()
  }

  test('the empty state leads to the feed', async () => {
    await renderLibrary('Kaydedilenler')
    expect(screen.getByText('Henüz kaydın yok')).toBeVisible()

    await pressElement('button', 'Akışa göz at')

    expect(screen.getByRole('heading', { name: 'Akış' })).toBeVisible()
  })

  test('the most recently saved story is first', async () => {
    const [olderStory, newerStory] = buildStoryCards(2)
    await renderLibrary('Son bakılanlar', {
      savedStories: [olderStory],
      recentStories: [newerStory],
    })

    await pressElement('button', 'Kaydet')
    await pressElement('tab', 'Kaydedilenler')

    expect(getHeadlines()).toEqual(['Haber story-2', 'Haber story-1'])
  })

  test('a swipe removes the story', async () => {
    const { server } = await renderLibrary('Kaydedilenler', { savedStories: buildStoryCards(3) })

    await swipeRow(1)

    expect(getHeadlines()).toEqual(['Haber story-1', 'Haber story-3'])
    expect(server.getSavedStoryIds()).toEqual(['story-1', 'story-3'])
  })

  test('the release of a swipe does not open the story', async () => {
    await renderLibrary('Kaydedilenler', { savedStories: buildStoryCards(1) })
    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpenStartDrag')

    await pressElement('button', /^Haber story-1/)

    expect(screen.getByRole('heading', { name: 'Kitaplık' })).toBeVisible()
  })

  test('the story opens again after a cancelled swipe', async () => {
    await renderLibrary('Kaydedilenler', { savedStories: buildStoryCards(1) })
    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableOpenStartDrag')
    fireEvent(screen.UNSAFE_getByType(Swipeable), 'swipeableClose')

    await pressElement('button', /^Haber story-1/)

    expect(screen.getByRole('heading', { name: 'Haber story-1' })).toBeVisible()
  })

  test('undo restores a removed story at its index', async () => {
    await renderLibrary('Kaydedilenler', { savedStories: buildStoryCards(3) })
    await swipeRow(1)

    await pressElement('button', 'Geri al')

    expect(getHeadlines()).toEqual(['Haber story-1', 'Haber story-2', 'Haber story-3'])
  })

  test('the accessibility action removes the story', async () => {
    await renderLibrary('Kaydedilenler', { savedStories: buildStoryCards(2) })

    fireEvent(screen.getByRole('button', { name: /^Haber story-1/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    })
    await advanceTime()

    expect(getHeadlines()).toEqual(['Haber story-2'])
  })

  test('the list stays available offline', async () => {
    const { setConnected } = await renderLibrary('Kaydedilenler', {
      savedStories: buildStoryCards(1),
    })

    await setConnected(false)

    expect(screen.getByText('Çevrimdışı')).toBeVisible()
    expect(getHeadlines()).toEqual(['Haber story-1'])
  })

  test.each([
    [499, false],
    [500, true],
  ])('with %i stories the limit message is shown: %s', async (savedCount, expected) => {
    await renderLibrary('Kaydedilenler', { savedStories: buildStoryCards(savedCount) })

    expect(screen.queryByText(/^Kaydettiğin haberlerden bazılarını kaldır/) !== null).toBe(expected)
  })
})

describe('recent stories', () => {
  test('the most recently opened story is first', async () => {
    await renderLibrary('Son bakılanlar', { recentStories: buildStoryCards(2) })

    await pressElement('button', /^Haber story-2/)
    await pressElement('button', 'Geri')

    expect(getHeadlines()).toEqual(['Haber story-2', 'Haber story-1'])
  })

  test('confirming clear-all empties the list', async () => {
    const { server } = await renderLibrary('Son bakılanlar', { recentStories: buildStoryCards(2) })
    await pressElement('button', 'Tümünü temizle')
    expect(screen.getByText(/Perspektifim olduğu gibi kalır/)).toBeOnTheScreen()

    await pressElement('button', 'Temizle')

    expect(screen.getByText('Burası şimdilik boş')).toBeVisible()
    expect(server.profile.viewedAtByStoryId.size).toBe(0)
  })

  test('cancelling clear-all keeps the list', async () => {
    await renderLibrary('Son bakılanlar', { recentStories: buildStoryCards(2) })
    await pressElement('button', 'Tümünü temizle')

    await pressElement('button', 'Vazgeç')

    expect(getHeadlines()).toEqual(['Haber story-1', 'Haber story-2'])
  })
})
