import { act, fireEvent, screen } from '@testing-library/react-native'
import { notificationAsync } from 'expo-haptics'
import { Platform } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { buildStoryCard, buildStoryCards } from './support/builders'
import { advanceTime, createEnvironment } from './support/environment'
import { TIMEOUT_REPLY } from './support/fakeAdapter'
import { pressHardwareBack } from './support/hardwareBack'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}))

function createCardsEnvironment(storyCount, options = {}) {
  return createEnvironment({ feedMode: 'cards', stories: buildStoryCards(storyCount), ...options })
}

async function layOutCarousel() {
  fireEvent(screen.getByTestId('carousel-content-container'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  })
  // The first step renders with the measured size; the second positions the slides.
  await advanceTime()
  await advanceTime()
}

async function renderCarousel(environment) {
  const app = await renderApp(environment)
  await layOutCarousel()
  return app
}

async function fireGesture(testId, event = {}) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...event },
      { state: State.END, ...event },
    ]),
  )
  await advanceTime(500)
}

async function swipeUp(swipeCount = 1) {
  for (let index = 0; index < swipeCount; index += 1) {
    await fireGesture('rnrc-gesture-handler', { translationY: -300, velocityY: -900 })
  }
}

describe('the mode', () => {
  test('hides the tab bar', async () => {
    await renderApp(await createEnvironment({ stories: buildStoryCards(2) }))

    await pressElement('button', 'Kart görünümü')

    expect(screen.getByText('1 / 2')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Radar')).toBeNull()
  })

  test('ends with the list button', async () => {
    await renderCarousel(await createCardsEnvironment(2))

    await pressElement('button', 'Liste görünümü')

    expect(screen.getByTestId('story-list')).toBeOnTheScreen()
    expect(screen.getByLabelText('Radar')).toBeOnTheScreen()
  })

  test('is restored after a restart', async () => {
    const environment = await createEnvironment({ stories: buildStoryCards(2) })
    const app = await renderApp(environment)
    await pressElement('button', 'Kart görünümü')
    app.unmount()

    await renderApp(environment)

    expect(screen.getByText('1 / 2')).toBeOnTheScreen()
  })
})

describe('gestures', () => {
  test('a swipe up shows the next story', async () => {
    await renderCarousel(await createCardsEnvironment(3))

    await swipeUp()

    expect(screen.getByRole('heading')).toHaveTextContent('Haber story-2')
    expect(screen.getByText('2 / 3')).toBeOnTheScreen()
  })

  test('a tap opens the story', async () => {
    const app = await renderCarousel(await createCardsEnvironment(2))

    await fireGesture('open-gesture-story-1')

    expect(app.getPathname()).toBe('/story/story-1')
  })

  test.each([
    ['a long drag', { translationX: 120, velocityX: 0 }, ['story-1']],
    ['a short, fast swipe', { translationX: 40, velocityX: 1200 }, ['story-1']],
    ['a short, slow drag', { translationX: 40, velocityX: 0 }, []],
  ])('%s to the right (%j) saves %j', async (_name, event, expectedStoryIds) => {
    const environment = await createCardsEnvironment(2)
    await renderCarousel(environment)

    await fireGesture('save-gesture-story-1', event)

    expect(environment.server.getSavedStoryIds()).toEqual(expectedStoryIds)
  })

  test('a save is confirmed with a message and a haptic', async () => {
    await renderCarousel(await createCardsEnvironment(2))

    await fireGesture('save-gesture-story-1', { translationX: 120 })

    expect(screen.getByText('Kaydedildi')).toBeOnTheScreen()
    expect(notificationAsync).toHaveBeenCalledWith('success')
  })

  test('undo reverts a save', async () => {
    const environment = await createCardsEnvironment(2)
    await renderCarousel(environment)
    await fireGesture('save-gesture-story-1', { translationX: 120 })

    await pressElement('button', 'Geri al')

    expect(environment.server.getSavedStoryIds()).toEqual([])
  })

  test('a swipe on a saved story keeps it saved and offers no undo', async () => {
    const environment = await createCardsEnvironment(2, { savedStories: buildStoryCards(1) })
    await renderCarousel(environment)

    await fireGesture('save-gesture-story-1', { translationX: 120 })

    expect(environment.server.getSavedStoryIds()).toEqual(['story-1'])
    expect(screen.queryByText('Geri al')).toBeNull()
  })
})

describe('buttons', () => {
  test.each([
    ['Sonraki haber', 'Haber story-3'],
    ['Önceki haber', 'Haber story-1'],
  ])('%s moves from the second story to %s', async (name, expectedHeadline) => {
    await renderCarousel(await createCardsEnvironment(3))
    await swipeUp()

    await pressElement('button', name)
    await advanceTime(500)

    expect(screen.getByRole('heading')).toHaveTextContent(expectedHeadline)
  })

  test('the save button saves the current story', async () => {
    const environment = await createCardsEnvironment(3)
    await renderCarousel(environment)
    await swipeUp()

    await pressElement('button', 'Kaydet')

    expect(environment.server.getSavedStoryIds()).toEqual(['story-2'])
  })

  test('the compare button opens the current story', async () => {
    const app = await renderCarousel(await createCardsEnvironment(3))
    await swipeUp()

    await pressElement('button', 'Kaynakları karşılaştır')

    expect(app.getPathname()).toBe('/story/story-2')
  })
})

describe('paging', () => {
  test('loads the next page when five stories remain', async () => {
    await renderCarousel(await createCardsEnvironment(45))
    await swipeUp(14)
    expect(screen.getByText('15 / 20')).toBeOnTheScreen()

    await swipeUp()
    await advanceTime()

    expect(screen.getByText('16 / 40')).toBeOnTheScreen()
  })

  test('continues with the first story of a retried page', async () => {
    const environment = await createCardsEnvironment(25)
    await renderCarousel(environment)
    environment.server.setReplyOnce('GET /feed', TIMEOUT_REPLY)
    await swipeUp(20)
    expect(screen.getByRole('heading')).toHaveTextContent('Sonraki haberler yüklenemedi')

    await pressElement('button', 'Tekrar dene')

    expect(screen.getByRole('heading')).toHaveTextContent('Haber story-21')
  })

  test('ends with a slide whose refresh restarts at the first story', async () => {
    const environment = await createCardsEnvironment(1)
    await renderCarousel(environment)
    await swipeUp()
    expect(screen.getByRole('heading')).toHaveTextContent('Şimdilik hepsi bu kadar')
    environment.server.stories = [buildStoryCard({ id: 'story-new' }), ...buildStoryCards(1)]

    await pressElement('button', 'Akışı yenile')
    await layOutCarousel()

    expect(screen.getByRole('heading')).toHaveTextContent('Haber story-new')
  })
})

describe('states', () => {
  test('a skeleton appears while the first page loads', async () => {
    const environment = await createCardsEnvironment(1)
    environment.server.delayNextReply('GET /feed')

    await renderApp(environment)

    expect(screen.getByRole('progressbar')).toBeOnTheScreen()
  })

  test('an empty feed shows the empty state', async () => {
    await renderApp(await createCardsEnvironment(0))

    expect(screen.getByText('İlgi alanlarına uygun haber henüz yok')).toBeOnTheScreen()
  })

  test('a failed first page is retried from its button', async () => {
    const environment = await createCardsEnvironment(2)
    environment.server.setReplyOnce('GET /feed', TIMEOUT_REPLY)
    await renderApp(environment)

    await pressElement('button', 'Tekrar dene')

    expect(screen.getByText('1 / 2')).toBeOnTheScreen()
  })

  test('cached stories appear offline with their age', async () => {
    const environment = await createCardsEnvironment(0, { cachedStories: buildStoryCards(2) })
    await environment.setConnected(false)

    await renderCarousel(environment)

    expect(screen.getByRole('heading')).toHaveTextContent('Haber story-1')
    expect(screen.getByText('Son güncelleme 30 dakika önce')).toBeOnTheScreen()
  })
})

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    test('returns to the list', async () => {
      await renderCarousel(await createCardsEnvironment(2))

      await pressHardwareBack()

      expect(screen.getByTestId('story-list')).toBeOnTheScreen()
    })

    test('returns from a story to its slide', async () => {
      await renderCarousel(await createCardsEnvironment(2))
      await swipeUp()
      await pressElement('button', 'Kaynakları karşılaştır')

      await pressHardwareBack()

      expect(screen.getByText('2 / 2')).toBeOnTheScreen()
    })
  })
}
