import { screen } from '@testing-library/react-native'
import { getTimeMinutesAgo } from './support/builders'
import { buildEditorSource, buildRssFeed } from './support/editorBuilders'
import { createEditorEnvironment } from './support/editorConsole'
import { advanceTime } from './support/environment'
import { buildErrorReply } from './support/fakeAdapter'
import { fillField, getFieldMessage } from './support/fields'
import { pullToRefresh } from './support/listActions'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

async function renderSources(sources) {
  const environment = await createEditorEnvironment({ sources })
  environment.server.setReply('POST /sources', buildEditorSource())
  environment.server.setReply('PUT /sources/:id', buildEditorSource())
  await renderApp(environment, '/editor')
  await pressElement('tab', 'Kaynaklar')
  return environment
}

async function openSource(source) {
  const environment = await renderSources([source])
  await pressElement('button', /^Örnek Gazete/)
  return environment
}

async function fillNewSource() {
  const environment = await renderSources([])
  await pressElement('button', 'İlk kaynağı ekle')
  await fillField('Kaynak adı', 'Yeni Gazete')
  await fillField('Alan adı', 'https://www.Example.com/')
  return environment
}

describe('list', () => {
  test('counts the working sources per bucket, out of the active ones', async () => {
    await renderSources([
      buildEditorSource({
        id: 'a',
        leaning: -2,
        rssFeeds: [buildRssFeed({ failureCause: 'timeout' })],
      }),
      buildEditorSource({ id: 'b', leaning: -1 }),
      buildEditorSource({ id: 'c', leaning: 2 }),
      buildEditorSource({ id: 'd', leaning: null }),
      buildEditorSource({ id: 'e', leaning: 0, active: false }),
    ])

    expect(screen.getByText('3 / 4')).toBeVisible()
    expect(screen.getByLabelText('Kaynak dağılımı: sol 1, merkez 0, sağ 1')).toBeVisible()
  })

  test('shows a new poll result without a refresh', async () => {
    const { server } = await renderSources([
      buildEditorSource({ rssFeeds: [buildRssFeed({ lastSuccessAt: null })] }),
    ])
    expect(screen.getByText('İlk tarama bekleniyor')).toBeVisible()
    server.setReply('GET /editor/sources', {
      items: [buildEditorSource({ lastArticleAt: getTimeMinutesAgo(9) })],
    })

    await advanceTime(10_000)

    expect(screen.getByText(/^Son haber/)).toBeVisible()
  })

  test('keeps the sources after a failed refresh', async () => {
    const { server } = await renderSources([buildEditorSource()])
    server.setReply('GET /editor/sources', buildErrorReply(503, 'database_unavailable'))

    await pullToRefresh('resource-scroll-view')

    expect(screen.getByText('Örnek Gazete')).toBeVisible()
    expect(screen.getByRole('button', { name: 'Tekrar dene' })).toBeVisible()
  })
})

describe('new source', () => {
  test('sends every field', async () => {
    const { server } = await fillNewSource()
    await fillField('RSS adresi 1', 'example.com/spor.xml')
    await pressElement('button', 'Kategori: Genel')
    await pressElement('radio', 'Spor')
    await pressElement('radio', '−2')
    await fillField('Eğilim notu', 'Örnek not.')

    await pressElement('button', 'Kaydet')

    expect(server.getRequests('POST /sources')[0].body).toEqual({
      name: 'Yeni Gazete',
      domain: 'https://www.Example.com/',
      leaning: -2,
      leaningNote: 'Örnek not.',
      active: true,
      rssFeeds: [{ url: 'https://example.com/spor.xml', category: 'sports' }],
    })
  })

  test('appears in the list once saved', async () => {
    const { server } = await fillNewSource()
    server.setReply('GET /editor/sources', { items: [buildEditorSource({ name: 'Yeni Gazete' })] })

    await pressElement('button', 'Kaydet')

    expect(screen.getByRole('button', { name: /^Yeni Gazete, Merkez/ })).toBeVisible()
  })

  test('is not sent without a name', async () => {
    const { server } = await fillNewSource()
    await fillField('Kaynak adı', '  ')

    await pressElement('button', 'Kaydet')

    expect(getFieldMessage('Kaynak adı')).toBe('Kaynağın adını yaz.')
    expect(server.getRequests('POST /sources')).toEqual([])
  })

  test('shows a duplicate domain beside its field', async () => {
    const { server } = await fillNewSource()
    server.setReply('POST /sources', buildErrorReply(409, 'duplicate_domain'))

    await pressElement('button', 'Kaydet')

    expect(getFieldMessage('Alan adı')).toBe('Bu alan adıyla kayıtlı bir kaynak zaten var.')
  })

  test('shows a refused RSS URL beside its field, after an empty row', async () => {
    const { server } = await fillNewSource()
    server.setReply(
      'POST /sources',
      buildErrorReply(422, 'invalid_input', { 'rssFeeds.0.url': ['invalid port'] }),
    )
    await pressElement('button', 'RSS adresi ekle')
    await fillField('RSS adresi 2', 'https://example.com:port')

    await pressElement('button', 'Kaydet')

    expect(getFieldMessage('RSS adresi 1')).toBeUndefined()
    expect(getFieldMessage('RSS adresi 2')).toBe('Geçerli bir adres yaz. Örnek: example.com/rss')
  })

  test('is saved by a second attempt after a failure', async () => {
    const { server, setConnected } = await fillNewSource()
    await setConnected(false)
    await pressElement('button', 'Kaydet')
    expect(screen.getByText(/^Bağlantı kurulamadı/)).toBeVisible()
    await setConnected(true)

    await pressElement('button', 'Kaydet')

    expect(server.getRequests('POST /sources')[0].body.name).toBe('Yeni Gazete')
    expect(screen.getByRole('tab', { name: 'Kaynaklar' })).toBeVisible()
  })
})

describe('existing source', () => {
  test('shows the cause under a failing RSS feed', async () => {
    await openSource(
      buildEditorSource({ rssFeeds: [buildRssFeed({ failureCause: 'invalid_document' })] }),
    )

    expect(screen.getByText('Bu adreste geçerli bir RSS ya da Atom dosyası yok.')).toBeVisible()
  })

  test.each([
    ['deactivated', true, false],
    ['reactivated', false, true],
  ])('can be %s', async (_action, active, expectedActive) => {
    const { server } = await openSource(buildEditorSource({ active }))

    await pressElement('switch', /^Kaynak etkin/)
    await pressElement('button', 'Kaydet')

    expect(server.getRequests('PUT /sources/source-1')[0].body.active).toBe(expectedActive)
  })

  test('can become unrated', async () => {
    const { server } = await openSource(buildEditorSource({ leaning: 0 }))

    await pressElement('radio', 'Değerlendirilmedi')
    await pressElement('button', 'Kaydet')

    expect(server.getRequests('PUT /sources/source-1')[0].body.leaning).toBeNull()
  })

  test('keeps the other RSS feeds when one is removed', async () => {
    const { server } = await openSource(
      buildEditorSource({
        rssFeeds: [
          buildRssFeed({ url: 'https://gazete.example/a' }),
          buildRssFeed({ url: 'https://gazete.example/b', category: 'world' }),
        ],
      }),
    )

    await pressElement('button', '1. RSS adresini kaldır')
    await pressElement('button', 'Kaydet')

    expect(server.getRequests('PUT /sources/source-1')[0].body.rssFeeds).toEqual([
      { url: 'https://gazete.example/b', category: 'world' },
    ])
  })

  test('reports an unknown id', async () => {
    await renderApp(await createEditorEnvironment(), '/editor/sources/unknown')

    expect(screen.getByText(/^Aradığın içerik bulunamadı/)).toBeVisible()
  })
})

describe('going back', () => {
  test('closes an unchanged form at once', async () => {
    await openSource(buildEditorSource())

    await pressElement('button', 'Geri')

    expect(screen.getByRole('tab', { name: 'Kaynaklar' })).toBeVisible()
  })

  test('keeps the typed text if the editor declines', async () => {
    await fillNewSource()

    await pressElement('button', 'Geri')
    await pressElement('button', 'Düzenlemeye devam et')

    expect(screen.getByLabelText('Kaynak adı')).toHaveDisplayValue('Yeni Gazete')
  })

  test('closes a changed form if the editor confirms', async () => {
    await fillNewSource()

    await pressElement('button', 'Geri')
    await pressElement('button', 'Kaydetmeden çık')

    expect(screen.getByRole('tab', { name: 'Kaynaklar' })).toBeVisible()
  })
})
