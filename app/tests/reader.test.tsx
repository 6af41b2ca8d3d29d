import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { WebView } from 'react-native-webview'
import { buildArticle, buildArticleSource, buildStoryCard } from './support/builders'
import { createEnvironment } from './support/environment'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

const READER_URL = '/reader?storyId=story-1&articleId=article-1'

async function renderReader({ isConnected = true, ...articleOverrides } = {}) {
  const story = buildStoryCard({ representativeArticles: [buildArticle(articleOverrides)] })
  const environment = await createEnvironment({ savedStories: [story] })
  await environment.setConnected(isConnected)
  await renderApp(environment, READER_URL)
  return environment
}

const queryWebView = () => screen.UNSAFE_queryByType(WebView)

test('loads the article below its source and leaning', async () => {
  await renderReader({
    url: 'https://kiyi.example/zam',
    source: buildArticleSource({ name: 'Kıyı', leaning: -1 }),
  })

  expect(queryWebView().props.source).toEqual({ uri: 'https://kiyi.example/zam' })
  expect(screen.getByRole('button', { name: 'Kaynak hakkında: Kıyı, Sol' })).toBeVisible()
})

test('shows the load progress until the page has loaded', async () => {
  await renderReader()

  fireEvent(queryWebView(), 'loadProgress', { nativeEvent: { progress: 0.4 } })
  expect(screen.getByLabelText('Sayfa yükleniyor')).toHaveAccessibilityValue({ now: 40 })

  fireEvent(queryWebView(), 'loadProgress', { nativeEvent: { progress: 1 } })
  expect(screen.queryByLabelText('Sayfa yükleniyor')).toBeNull()
})

test('shares the title and the URL of the article', async () => {
  const { services } = await renderReader({ title: 'Zam', url: 'https://kiyi.example/zam' })

  await pressElement('button', 'Paylaş')

  expect(services.shareLink).toHaveBeenCalledWith({ title: 'Zam', url: 'https://kiyi.example/zam' })
})

test('opens the article in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true)
  await renderReader({ url: 'https://kiyi.example/zam' })

  await pressElement('button', 'Tarayıcıda aç')

  expect(openUrl).toHaveBeenCalledWith('https://kiyi.example/zam')
})

test('reports a browser that fails to open', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'))
  await renderReader()

  await pressElement('button', 'Tarayıcıda aç')

  expect(screen.getByText('Tarayıcı açılamadı.')).toBeOnTheScreen()
})

test('replaces a broken page with a message', async () => {
  await renderReader()

  fireEvent(queryWebView(), 'httpError')

  expect(screen.getByText('Bu haber açılamıyor')).toBeVisible()
  expect(queryWebView()).toBeNull()
})

test('reloads a broken page on a retry without recording a second view', async () => {
  const { server } = await renderReader()
  fireEvent(queryWebView(), 'error')

  await pressElement('button', 'Tekrar dene')

  expect(queryWebView()).toBeOnTheScreen()
  expect(server.getRequests('POST /views')).toMatchObject([
    { body: { storyId: 'story-1', articleId: 'article-1' } },
  ])
})

test('asks for a connection offline and records no view', async () => {
  const { server, setConnected } = await renderReader({ isConnected: false })
  expect(screen.getByText('Bu haber için bağlantı gerekiyor')).toBeVisible()

  await pressElement('button', 'Geri dön')
  await setConnected(true)

  expect(server.getRequests('POST /views')).toEqual([])
})

test('opens the page when the connection returns', async () => {
  const { setConnected } = await renderReader({ isConnected: false })

  await setConnected(true)

  expect(queryWebView()).toBeOnTheScreen()
})

test('keeps a loaded page when the connection drops', async () => {
  const { setConnected } = await renderReader()
  const webView = queryWebView()
  fireEvent(webView, 'loadProgress', { nativeEvent: { progress: 1 } })

  await setConnected(false)

  expect(webView).toBeOnTheScreen()
})

test('attributes a load error to the connection while offline', async () => {
  const { setConnected } = await renderReader()
  await setConnected(false)

  fireEvent(queryWebView(), 'error')

  expect(screen.getByText('Bu haber için bağlantı gerekiyor')).toBeVisible()
})

test('attributes a load error to a lost connection that is detected after it', async () => {
  const { setConnected } = await renderReader()
  fireEvent(queryWebView(), 'error')

  await setConnected(false)

  expect(screen.getByText('Bu haber için bağlantı gerekiyor')).toBeVisible()
})

test('says that an unknown article cannot be opened', async () => {
  await renderApp(await createEnvironment({ stories: [buildStoryCard()] }), READER_URL)

  expect(screen.getByText('Bu haber açılamıyor')).toBeVisible()
})
