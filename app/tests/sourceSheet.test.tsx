import { screen } from '@testing-library/react-native'
import { buildArticle, buildSource, buildStoryDetail } from './support/builders'
import { createEnvironment } from './support/environment'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

async function renderStoryWithSource(overrides = {}) {
  const source = buildSource(overrides)
  const environment = await createEnvironment({
    stories: [buildStoryDetail({ articles: [buildArticle({ source })] })],
  })
  environment.server.setReply('GET /sources', { items: [source] })
  const app = await renderApp(environment, '/story/story-1')
  return { ...environment, app }
}

async function openSheet() {
  await pressElement('button', /^Kaynak hakkında/)
}

test.each([
  [-2, 'Sol'],
  [-1, 'Merkez-sol'],
  [0, 'Merkez'],
  [1, 'Merkez-sağ'],
  [2, 'Sağ'],
])('shows leaning %i on the scale as %s', async (leaning, expectedPosition) => {
  await renderStoryWithSource({ leaning })

  await openSheet()

  expect(
    screen.getByLabelText(`Beş basamaklı ölçekteki yeri: ${expectedPosition}`),
  ).toBeOnTheScreen()
})

test('shows an explanation instead of the scale for an unrated source', async () => {
  await renderStoryWithSource({ leaning: null })

  await openSheet()

  expect(screen.getByText(/^Bu kaynağın eğilimi değerlendirilmedi/)).toBeOnTheScreen()
  expect(screen.queryByLabelText(/ölçekteki yeri/)).toBeNull()
})

test('shows the note with its date', async () => {
  await renderStoryWithSource({
    leaningNote: 'Ajans dili kullanıyor.',
    updatedAt: '2026-03-04T12:00:00',
  })

  await openSheet()

  expect(screen.getByText('Ajans dili kullanıyor.')).toBeOnTheScreen()
  expect(screen.getByText('Son güncelleme: 4 Mart 2026')).toBeOnTheScreen()
})

test('keeps the scale offline and says that the note needs a connection', async () => {
  const { setConnected } = await renderStoryWithSource({ leaning: 2 })
  await setConnected(false)

  await openSheet()

  expect(screen.getByLabelText('Beş basamaklı ölçekteki yeri: Sağ')).toBeOnTheScreen()
  expect(screen.getByText('Açıklamayı görmek için bağlantı gerekiyor.')).toBeOnTheScreen()
})

test('links to the list of sources', async () => {
  const { app } = await renderStoryWithSource()
  await openSheet()

  await pressElement('button', 'Tüm kaynaklar ve yöntem')

  expect(app.getPathname()).toBe('/sources')
})
