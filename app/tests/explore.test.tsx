import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import { buildTag } from './support/builders'
import { advanceTime, createEnvironment } from './support/environment'
import { buildErrorReply } from './support/fakeAdapter'
import { fillField } from './support/fields'
import { pressHardwareBack } from './support/hardwareBack'
import { pullToRefresh } from './support/listActions'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

test('a category opens its feed', async () => {
  const app = await renderApp(await createEnvironment(), '/explore')

  await pressElement('button', 'Bilim')

  expect(app.getPathname()).toBe('/category/science')
})

describe('popular tags', () => {
  test('replace their skeleton and show their story counts', async () => {
    const environment = await createEnvironment()
    environment.server.setReply('GET /tags/popular', { items: [buildTag({ storyCount: 14 })] })
    const sendReply = environment.server.delayNextReply('GET /tags/popular')
    await renderApp(environment, '/explore')
    expect(screen.getByRole('progressbar')).toBeOnTheScreen()

    sendReply()
    await advanceTime()

    expect(screen.getByText('14 haber')).toBeOnTheScreen()
  })

  test('explain an empty list', async () => {
    await renderApp(await createEnvironment(), '/explore')

    expect(screen.getByText('Henüz öne çıkan etiket yok')).toBeOnTheScreen()
  })

  test('load on retry after a failure', async () => {
    const environment = await createEnvironment()
    environment.server.setReply('GET /tags/popular', buildErrorReply(503, 'database_unavailable'))
    await renderApp(environment, '/explore')
    environment.server.setReply('GET /tags/popular', { items: [buildTag({ label: 'Vapur' })] })

    await pressElement('button', 'Tekrar dene')

    expect(screen.getByText('Vapur')).toBeOnTheScreen()
  })

  test('reload on pull to refresh', async () => {
    const environment = await createEnvironment()
    await renderApp(environment, '/explore')
    environment.server.setReply('GET /tags/popular', { items: [buildTag({ label: 'Vapur' })] })

    await pullToRefresh('explore-overview')

    expect(screen.getByText('Vapur')).toBeOnTheScreen()
  })
})

describe('the follow button', () => {
  const tag = buildTag({ slug: 'vapur', label: 'Vapur' })
  const getFollowButton = () => screen.getByRole('checkbox', { name: 'Vapur etiketini takip et' })

  test('follows a tag', async () => {
    const environment = await createEnvironment()
    environment.server.setReply('GET /tags/popular', { items: [tag] })
    await renderApp(environment, '/explore')

    fireEvent.press(getFollowButton())
    await advanceTime()

    expect(getFollowButton()).toBeChecked()
    expect([...environment.server.profile.tagSlugs]).toEqual(['vapur'])
  })

  test('unfollows a followed tag', async () => {
    const environment = await createEnvironment({ followedTags: [tag] })
    environment.server.setReply('GET /tags/popular', { items: [tag] })
    await renderApp(environment, '/explore')

    fireEvent.press(getFollowButton())
    await advanceTime()

    expect(getFollowButton()).not.toBeChecked()
    expect([...environment.server.profile.tagSlugs]).toEqual([])
  })
})

describe('tag search', () => {
  test('shows a hint and sends no request for one character', async () => {
    const environment = await createEnvironment()
    await renderApp(environment, '/explore')

    await fillField('Etiket ara', 'i')

    expect(screen.getByText('Aramak için en az 2 harf yaz.')).toBeOnTheScreen()
    expect(environment.server.getRequests('GET /tags')).toEqual([])
  })

  test('lists the matches of two characters', async () => {
    const environment = await createEnvironment()
    environment.server.setReply('GET /tags', { items: [buildTag({ label: 'İzmir' })] })
    await renderApp(environment, '/explore')

    await fillField('Etiket ara', 'iz')

    expect(environment.server.getRequests('GET /tags')[0].params).toEqual({ prefix: 'iz' })
    expect(screen.getByText('İzmir')).toBeOnTheScreen()
  })

  test('keeps its results above a keyboard that opened before the first character', async () => {
    await renderApp(await createEnvironment(), '/explore')
    fireEvent(screen.getByTestId('keyboard-avoiding-container'), 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout: { y: 150, height: 600 } },
    })
    const eventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' })
    act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }))

    await fillField('Etiket ara', 'iz')

    expect(screen.getByTestId('keyboard-avoiding-container')).toHaveStyle({ paddingBottom: 250 })
  })

  test('leads from an empty result back to the categories', async () => {
    await renderApp(await createEnvironment(), '/explore')
    await fillField('Etiket ara', 'zzz')
    expect(screen.getByText('Etiket bulunamadı')).toBeOnTheScreen()

    await pressElement('button', 'Öne çıkanlara dön')

    expect(screen.getByRole('button', { name: 'Bilim' })).toBeOnTheScreen()
  })

  test('shows the offline state until the connection returns', async () => {
    const environment = await createEnvironment()
    environment.server.setReply('GET /tags', { items: [buildTag({ label: 'İzmir' })] })
    await renderApp(environment, '/explore')
    await environment.setConnected(false)
    await fillField('Etiket ara', 'iz')
    expect(screen.getByText('Çevrimdışı')).toBeOnTheScreen()

    await environment.setConnected(true)

    expect(screen.getByText('İzmir')).toBeOnTheScreen()
  })
})

if (Platform.OS === 'android') {
  test('the hardware back button clears the search and stays on the tab', async () => {
    const app = await renderApp(await createEnvironment(), '/explore')
    await fillField('Etiket ara', 'iz')

    await pressHardwareBack()

    expect(screen.getByPlaceholderText('Etiket ara')).toHaveDisplayValue('')
    expect(app.getPathname()).toBe('/explore')
  })
}
