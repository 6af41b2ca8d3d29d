import { screen } from '@testing-library/react-native'
import { buildStoryCard, buildStoryCards } from './support/builders'
import { createEditorEnvironment } from './support/editorConsole'
import { buildErrorReply } from './support/fakeAdapter'
import { fillField, getFieldMessage } from './support/fields'
import { scrollToEnd } from './support/listActions'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

async function renderStories(stories) {
  const environment = await createEditorEnvironment({ stories })
  await renderApp(environment, '/editor')
  return environment.server
}

describe('list', () => {
  test('shows only the stories that match the search', async () => {
    await renderStories(buildStoryCards(2))

    await fillField('Başlıkta ara', ' story-2 ')

    expect(screen.getByText('Haber story-2')).toBeVisible()
    expect(screen.queryByText('Haber story-1')).toBeNull()
  })

  test('says when a search matches nothing', async () => {
    await renderStories(buildStoryCards(1))

    await fillField('Başlıkta ara', 'vapur')

    expect(screen.getByText('Eşleşen haber yok')).toBeVisible()
  })

  test('appends the next page at its end', async () => {
    const environment = await createEditorEnvironment()
    const [firstStory, secondStory] = buildStoryCards(2)
    environment.server.setReply('GET /editor/stories', ({ params }) =>
      params.cursor === 'page-2'
        ? { items: [secondStory], nextCursor: null }
        : { items: [firstStory], nextCursor: 'page-2' },
    )
    await renderApp(environment, '/editor')

    await scrollToEnd()

    expect(screen.getAllByText(/^Haber story-/)).toHaveLength(2)
  })

  test('says that readers do not see a single-source story', async () => {
    await renderStories([buildStoryCard({ sourceCount: 1 })])

    expect(screen.getByText('Tek kaynaklı, akışta görünmüyor')).toBeVisible()
  })

  test('disables the split of a story with one article', async () => {
    await renderStories([buildStoryCard({ articleCount: 1 })])

    expect(screen.getByRole('button', { name: 'Ayır: Haber story-1' })).toBeDisabled()
  })
})

describe('edit', () => {
  async function openForm() {
    const server = await renderStories([buildStoryCard({ category: 'agenda' })])
    server.setReply('PATCH /stories/story-1', ({ body }) => {
      server.stories = [buildStoryCard(body)]
      return server.stories[0]
    })
    await pressElement('button', 'Düzenle: Haber story-1')
    return server
  }

  test('sends only a changed headline, on one line', async () => {
    const server = await openForm()

    await fillField('Başlık', ' Yeni\nbaşlık ')
    await pressElement('button', 'Kaydet')

    expect(server.getRequests('PATCH /stories/:id')[0].body).toEqual({ headline: 'Yeni başlık' })
  })

  test('sends only a changed category', async () => {
    const server = await openForm()

    await pressElement('radio', 'Bilim')
    await pressElement('button', 'Kaydet')

    expect(server.getRequests('PATCH /stories/:id')[0].body).toEqual({ category: 'science' })
  })

  test('closes without a request if nothing changed', async () => {
    const server = await openForm()

    await pressElement('button', 'Kaydet')

    expect(server.getRequests('PATCH /stories/:id')).toEqual([])
    expect(screen.getByRole('tab', { name: 'Haberler' })).toBeVisible()
  })

  test('refuses a headline of 301 characters', async () => {
    await openForm()

    await fillField('Başlık', 'a'.repeat(301))
    await pressElement('button', 'Kaydet')

    expect(getFieldMessage('Başlık')).toBe('En fazla 300 karakter olabilir.')
  })

  test('keeps the typed headline when the server refuses it', async () => {
    const server = await openForm()
    server.setReply('PATCH /stories/:id', buildErrorReply(409, 'story_archived'))

    await fillField('Başlık', 'Yeni başlık')
    await pressElement('button', 'Kaydet')

    expect(screen.getByText('Bu haber arşivlendiği için değiştirilemez.')).toBeVisible()
    expect(screen.getByLabelText('Başlık')).toHaveDisplayValue('Yeni başlık')
  })

  test('shows the saved headline in the console and in the feed', async () => {
    await openForm()

    await fillField('Başlık', 'Yeni başlık')
    await pressElement('button', 'Kaydet')
    expect(screen.getByRole('button', { name: 'Düzenle: Yeni başlık' })).toBeVisible()
    await pressElement('button', 'Geri')

    expect(screen.getByRole('heading', { name: 'Akış' })).toBeVisible()
    expect(screen.getByText('Yeni başlık')).toBeVisible()
  })
})

describe('mark important', () => {
  const PREVIEW_ROUTE = 'GET /editor/stories/story-1/notification-preview'

  function buildPreview(overrides = {}) {
    return {
      title: 'Güncel başlık',
      audienceSize: 1240,
      isAlreadySent: false,
      isPushConfigured: true,
      ...overrides,
    }
  }

  async function openSheet(previewReply, story = buildStoryCard()) {
    const server = await renderStories([story])
    server.setReply(PREVIEW_ROUTE, previewReply)
    server.setReply('POST /stories/story-1/important', () => {
      server.stories = [buildStoryCard({ important: true })]
      return server.stories[0]
    })
    await pressElement('button', 'Önemli: Haber story-1')
    return server
  }

  test('shows the notification and its audience before it sends anything', async () => {
    const server = await openSheet(buildPreview({ title: 'Güncel başlık', audienceSize: 1240 }))

    expect(screen.getByText('Güncel başlık')).toBeOnTheScreen()
    expect(screen.getByText(/uygun olan 1\.240 cihaza gider/)).toBeOnTheScreen()
    expect(server.getRequests('POST /stories/:id/important')).toEqual([])
  })

  test('marks the card once confirmed', async () => {
    await openSheet(buildPreview())

    await pressElement('button', 'İşaretle ve gönder')

    expect(screen.getByRole('button', { name: /^Haber story-1, Önemli/ })).toBeVisible()
    expect(screen.getByText('Haber işaretlendi, bildirim gönderiliyor')).toBeOnTheScreen()
  })

  test.each([
    [{ isPushConfigured: false }, /^Sunucuda bildirim gönderimi kurulu değil/],
    [{ isAlreadySent: true }, /^Bu haberin bildirimi daha önce gönderildi/],
    [{ audienceSize: 0 }, /^Şu an bildirim alabilecek cihaz yok/],
  ])('offers only the mark for %j', async (overrides, expectedMessage) => {
    await openSheet(buildPreview(overrides))

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Yalnızca işaretle' })).toBeEnabled()
  })

  test('offers no action for an important story that was notified', async () => {
    await openSheet(buildPreview({ isAlreadySent: true }), buildStoryCard({ important: true }))

    expect(screen.getByText('Bu haber önemli olarak işaretli')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /şaretle/ })).toBeNull()
  })

  test('cannot be confirmed without the preview', async () => {
    await openSheet(buildErrorReply(503, 'database_unavailable'))

    expect(screen.getByRole('button', { name: 'İşaretle ve gönder' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Tekrar dene' })).toBeOnTheScreen()
  })

  test('counts the audience again each time it opens', async () => {
    const server = await openSheet(buildPreview({ audienceSize: 5 }))
    await pressElement('button', 'Vazgeç')
    server.setReply(PREVIEW_ROUTE, buildPreview({ audienceSize: 7 }))

    await pressElement('button', 'Önemli: Haber story-1')

    expect(screen.getByText(/uygun olan 7 cihaza gider/)).toBeOnTheScreen()
  })

  test('stays open with the error of a failed request', async () => {
    const server = await openSheet(buildPreview())
    server.setReply('POST /stories/:id/important', buildErrorReply(409, 'story_archived'))

    await pressElement('button', 'İşaretle ve gönder')

    expect(screen.getByText('Bu haber arşivlendiği için değiştirilemez.')).toBeOnTheScreen()
  })
})
