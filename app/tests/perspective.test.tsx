import { screen } from '@testing-library/react-native'
import { buildArticle, buildPerspectiveAnalysis } from './support/builders'
import { advanceTime, createEnvironment } from './support/environment'
import { buildErrorReply } from './support/fakeAdapter'
import { pullToRefresh } from './support/listActions'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

async function renderPerspective(reply) {
  const environment = await createEnvironment()
  environment.server.setReply('GET /perspective', reply)
  await renderApp(environment, '/perspective')
  return environment
}

function buildPerspective({ openCount = 10, ...analysisOverrides } = {}) {
  return { openCount, analysis: buildPerspectiveAnalysis(analysisOverrides) }
}

test('shows the progress towards 10 opens while there is no analysis', async () => {
  await renderPerspective({ openCount: 9, analysis: null })

  expect(screen.getByText('Analizini görmek için birkaç haber daha oku.')).toBeVisible()
  expect(screen.getByText('9/10')).toBeVisible()
  expect(screen.getByText(/^1 okuma kaldı/)).toBeVisible()
})

test('shows the balance as a sentence and as an index', async () => {
  await renderPerspective(buildPerspective({ balance: 'centreLeft', balanceIndex: -0.75 }))

  expect(screen.getByText('Okumaların merkez-sola yakın görünüyor')).toBeVisible()
  expect(screen.getByRole('img', { name: /^Denge endeksi −0,75/ })).toBeVisible()
})

test('shows no scale when every opened source is unrated', async () => {
  await renderPerspective(buildPerspective({ balance: null, balanceIndex: null }))

  expect(screen.getByText('Okuduğun kaynaklar henüz değerlendirilmedi')).toBeVisible()
  expect(screen.queryByLabelText(/^Denge endeksi/)).toBeNull()
})

test('rounds three equal shares so that they add up to 100', async () => {
  await renderPerspective(
    buildPerspective({ openCount: 12, leftCount: 4, centreCount: 4, rightCount: 4 }),
  )

  expect(screen.getByLabelText('12 okuma: Sol %34, Merkez %33, Sağ %33')).toBeVisible()
})

test('gives unrated opens their own share', async () => {
  await renderPerspective(
    buildPerspective({ leftCount: 5, centreCount: 3, rightCount: 0, unratedCount: 2 }),
  )

  expect(
    screen.getByLabelText('10 okuma: Sol %50, Merkez %30, Sağ %0, Değerlendirilmedi %20'),
  ).toBeVisible()
})

test('shows the share of each category', async () => {
  const categories = [
    { category: 'economy', openCount: 8 },
    { category: 'science', openCount: 2 },
  ]

  await renderPerspective(buildPerspective({ categories }))

  const texts = screen.getAllByText(/^(Ekonomi|Bilim|%\d+)$/).map(({ props }) => props.children)
  expect(texts).toEqual(['Ekonomi', '%80', 'Bilim', '%20'])
})

test('keeps an opened suggestion in the reader after it leaves the suggestions', async () => {
  const { server } = await renderPerspective(
    buildPerspective({ suggestions: [buildArticle({ title: 'Zam' })] }),
  )
  server.setReply('GET /perspective', buildPerspective({ suggestions: [] }))
  server.delayNextReply('GET /stories/:id')

  await pressElement('button', /^Zam,/)
  await advanceTime()

  expect(screen.queryByText('Zam', { includeHiddenElements: true })).toBeNull()
  expect(screen.getByRole('button', { name: 'Tarayıcıda aç' })).toBeVisible()
})

test('shows a skeleton while loading', async () => {
  const environment = await createEnvironment()
  environment.server.delayNextReply('GET /perspective')

  await renderApp(environment, '/perspective')

  expect(screen.getByRole('progressbar', { name: 'Yükleniyor' })).toBeVisible()
})

test('loads the analysis on a retry after a server error', async () => {
  const { server } = await renderPerspective(buildErrorReply(503, 'database_unavailable'))
  server.setReply('GET /perspective', buildPerspective({ balance: 'balanced' }))

  await pressElement('button', 'Tekrar dene')

  expect(screen.getByText('Okumaların dengeli görünüyor')).toBeVisible()
})

test('keeps the analysis below an error after a failed pull to refresh', async () => {
  const { server } = await renderPerspective(buildPerspective({ balance: 'balanced' }))
  server.setReply('GET /perspective', buildErrorReply(503, 'database_unavailable'))

  await pullToRefresh('resource-scroll-view')

  expect(screen.getByText(/^Sunucuda geçici bir sorun var/)).toBeVisible()
  expect(screen.getByText('Okumaların dengeli görünüyor')).toBeVisible()
})

test('keeps the analysis offline and shows its age', async () => {
  const { setConnected } = await renderPerspective(buildPerspective({ balance: 'balanced' }))

  await setConnected(false)

  expect(screen.getByText('Son güncelleme az önce')).toBeVisible()
  expect(screen.getByText('Okumaların dengeli görünüyor')).toBeVisible()
})
