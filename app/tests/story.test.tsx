import { fireEvent, screen } from '@testing-library/react-native'
import { RefreshControl, ScrollView } from 'react-native'
import {
  buildArticle,
  buildArticleSource,
  buildStoryCard,
  buildStoryDetail,
} from './support/builders'
import { advanceTime, createEnvironment } from './support/environment'
import { buildErrorReply } from './support/fakeAdapter'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

function buildSourceArticle(title, name, leaning) {
  return buildArticle({ id: title, title, source: buildArticleSource({ id: name, name, leaning }) })
}

async function renderStory(overrides = {}) {
  const environment = await createEnvironment({ stories: [buildStoryDetail(overrides)] })
  await renderApp(environment, '/story/story-1')
  return environment
}

describe('coverage', () => {
  test('credits the summary to its source', async () => {
    await renderStory({ summary: 'Seferler artıyor.', summarySourceName: 'Kıyı Postası' })

    expect(screen.getByText('Seferler artıyor.')).toBeVisible()
    expect(screen.getByText('— Kıyı Postası')).toBeVisible()
  })

  test('shows the chart together with the disclaimer', async () => {
    await renderStory({ leftCount: 1, centreCount: 2, rightCount: 1 })

    expect(screen.getByLabelText('Kaynak dağılımı: sol 1, merkez 2, sağ 1')).toBeVisible()
    expect(screen.getByText('Eğilimler bir rehberdir, kesin hüküm değildir.')).toBeVisible()
  })

  test('counts the unrated sources that the chart leaves out', async () => {
    await renderStory({ sourceCount: 5, leftCount: 1, centreCount: 1, rightCount: 1 })

    expect(screen.getByText('Değerlendirilmemiş 2 kaynak çubuğa dahil değil.')).toBeVisible()
  })

  test('explains only the bucket that has no title', async () => {
    await renderStory({
      representativeArticles: [
        buildSourceArticle('Zam', 'Kıyı', -2),
        buildSourceArticle('Tarife', 'Ova', 0),
      ],
    })

    expect(screen.getByText(/^İzlediğimiz/)).toHaveTextContent(
      'İzlediğimiz sağ kaynaklarda bu haberle eşleşen bir başlık bulamadık.',
    )
  })

  test('lists the articles from left to right, then the unrated ones', async () => {
    await renderStory({
      articles: [
        buildSourceArticle('Yazı A', 'Yeni', null),
        buildSourceArticle('Yazı B', 'Dağ', 2),
        buildSourceArticle('Yazı C', 'Kıyı', -1),
        buildSourceArticle('Yazı D', 'Ova', 0),
      ],
    })

    const titles = screen.getAllByText(/^Yazı/).map(({ props }) => props.children)
    expect(titles).toEqual(['Yazı C', 'Yazı D', 'Yazı B', 'Yazı A'])
  })

  test('counts a source with several articles once in the bucket heading', async () => {
    await renderStory({
      articles: [buildSourceArticle('Zam', 'Kıyı', -1), buildSourceArticle('Tepki', 'Kıyı', -1)],
    })

    expect(screen.getByRole('heading', { name: 'Sol · 1 kaynak' })).toBeVisible()
  })

  test('expands a bucket of more than 8 articles on request', async () => {
    await renderStory({
      articles: Array.from({ length: 11 }, (_, index) =>
        buildSourceArticle(`Yazı ${index}`, 'Ova', 0),
      ),
    })

    await pressElement('button', '3 başlık daha göster')

    expect(screen.getAllByText(/^Yazı/)).toHaveLength(11)
  })

  test('repeats the headline in the header only after scrolling past it', async () => {
    await renderStory({ headline: 'Seferler arttı' })
    const countHeadlines = () =>
      screen.getAllByText('Seferler arttı', { includeHiddenElements: true }).length
    const initialCount = countHeadlines()

    fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView).at(-1), {
      nativeEvent: { contentOffset: { y: 900 }, layoutMeasurement: { height: 844 } },
    })
    await advanceTime()

    expect(countHeadlines() - initialCount).toBe(1)
  })
})

describe('actions', () => {
  test('marks an article as read after a return from the reader', async () => {
    await renderStory({ articles: [buildSourceArticle('Zam', 'Kıyı', -1)] })

    await pressElement('button', 'Zam, Kıyı, Sol, 1 saat önce')
    await pressElement('button', 'Geri')

    expect(screen.getByLabelText('Zam, Kıyı, Sol, 1 saat önce, Okundu')).toBeVisible()
  })

  test('follows a tapped tag', async () => {
    const { server } = await renderStory({ tags: [{ slug: 'ulasim', label: 'Ulaşım' }] })

    await pressElement('checkbox', 'Ulaşım')

    expect(screen.getByRole('checkbox', { name: 'Ulaşım' })).toBeChecked()
    expect([...server.profile.tagSlugs]).toEqual(['ulasim'])
  })

  test('shares the headline with an article of the credited source', async () => {
    const { services } = await renderStory({
      headline: 'Seferler arttı',
      summarySourceName: 'Ova',
      articles: [buildSourceArticle('zam', 'Kıyı', -1), buildSourceArticle('tarife', 'Ova', 0)],
    })

    await pressElement('button', 'Paylaş')

    expect(services.shareLink).toHaveBeenCalledWith({
      title: 'Seferler arttı',
      url: 'https://gazete.example/tarife',
    })
  })

  test('reports a share sheet that fails to open', async () => {
    const { services } = await renderStory({ articles: [buildArticle()] })
    services.shareLink.mockRejectedValueOnce(new Error('No activity found'))

    await pressElement('button', 'Paylaş')

    expect(screen.getByText('Paylaşım başlatılamadı. Tekrar dene.')).toBeOnTheScreen()
  })
})

describe('states', () => {
  test.each(['savedStories', 'cachedStories'])('opens one of the %s offline', async (listName) => {
    const story = buildStoryCard({
      representativeArticles: [buildSourceArticle('Zam', 'Kıyı', -1)],
    })
    const environment = await createEnvironment({ [listName]: [story] })
    await environment.setConnected(false)

    await renderApp(environment, '/story/story-1')

    expect(screen.getByText('Çevrimdışı')).toBeVisible()
    expect(screen.getByText('Kaynak dağılımı')).toBeVisible()
    expect(screen.getByText('Zam')).toBeVisible()
  })

  test('loads the articles when the connection returns', async () => {
    const environment = await createEnvironment({
      stories: [buildStoryDetail({ articles: [buildArticle({ title: 'Zam' })] })],
      savedStories: [buildStoryCard()],
    })
    await environment.setConnected(false)
    await renderApp(environment, '/story/story-1')

    await environment.setConnected(true)

    expect(screen.getByText('Zam')).toBeVisible()
  })

  test('shows a skeleton while an unknown story loads', async () => {
    const environment = await createEnvironment()
    environment.server.delayNextReply('GET /stories/:id')

    await renderApp(environment, '/story/story-1')

    expect(screen.getByRole('progressbar', { name: 'Yükleniyor' })).toBeVisible()
  })

  test('loads the story on a retry after a server error', async () => {
    const environment = await createEnvironment()
    environment.server.setReply('GET /stories/:id', buildErrorReply(503, 'database_unavailable'))
    await renderApp(environment, '/story/story-1')
    environment.server.setReply(
      'GET /stories/:id',
      buildStoryDetail({ headline: 'Seferler arttı' }),
    )

    await pressElement('button', 'Tekrar dene')

    expect(screen.getByRole('heading', { name: 'Seferler arttı' })).toBeVisible()
  })

  test('shows a new article after a pull to refresh', async () => {
    const { server } = await renderStory()
    server.stories = [buildStoryDetail({ articles: [buildArticle({ title: 'Yeni gelişme' })] })]

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh')
    await advanceTime()

    expect(screen.getByText('Yeni gelişme')).toBeVisible()
  })

  test('leads from a missing story to the feed', async () => {
    await renderApp(await createEnvironment(), '/story/unknown')
    expect(screen.getByText('Bu haberi bulamadık')).toBeVisible()

    await pressElement('button', 'Akışa göz at')

    expect(screen.getByRole('heading', { name: 'Akış' })).toBeVisible()
  })

  test('says that an archived story is no longer updated', async () => {
    await renderStory({ status: 'archived' })

    expect(screen.getByText('Bu haber arşivde; artık güncellenmiyor.')).toBeVisible()
  })
})

describe('a merged story', () => {
  async function renderMergedStory(targetId) {
    const environment = await createEnvironment()
    environment.server.setReply('GET /stories/:id', buildStoryDetail({ id: targetId }))
    await renderApp(environment, '/story/merged')
    return environment
  }

  test('says that it was merged', async () => {
    await renderMergedStory('target')

    expect(screen.getByText(/bu haberle birleştirildi/)).toBeVisible()
  })

  test('is saved as its target', async () => {
    const { server } = await renderMergedStory('target')

    await pressElement('button', 'Kaydet')

    expect(server.getSavedStoryIds()).toEqual(['target'])
  })
})
