import { buildEditorSource, buildRssFeed } from '../../../tests/support/editorBuilders'
import { describeSourceHealth } from './sourceHealth'

const NOW = Date.parse('2027-01-04T12:00:00Z')

test.each([
  ['2027-01-04T11:59:30Z', 'RSS şu an yanıt vermiyor'],
  ['2027-01-04T11:45:00Z', 'RSS 15 dakikadır yanıt vermiyor'],
  ['2027-01-04T06:00:00Z', 'RSS 6 saattir yanıt vermiyor'],
  ['2027-01-02T06:00:00Z', 'RSS 2 gündür yanıt vermiyor'],
])('one of two RSS feeds failing since %s reads "%s"', (failingSince, expectedText) => {
  const rssFeeds = [buildRssFeed(), buildRssFeed({ failureCause: 'timeout', failingSince })]

  expect(describeSourceHealth(buildEditorSource({ rssFeeds }), NOW)).toBe(expectedText)
})

test.each([
  ['Son haber 4 dakika önce', { lastArticleAt: '2027-01-04T11:56:00Z' }],
  ['Henüz haber gelmedi', { lastArticleAt: null }],
  ['RSS adresi yok', { rssFeeds: [] }],
  ['Taranmıyor', { active: false, rssFeeds: [buildRssFeed({ failureCause: 'timeout' })] }],
])('describes a source as "%s"', (expectedText, overrides) => {
  expect(describeSourceHealth(buildEditorSource(overrides), NOW)).toBe(expectedText)
})

test('states the same failure of two RSS feeds once', () => {
  const rssFeed = buildRssFeed({ failureCause: 'http_error', failingSince: '2027-01-04T11:00:00Z' })

  expect(describeSourceHealth(buildEditorSource({ rssFeeds: [rssFeed, rssFeed] }), NOW)).toBe(
    'RSS 1 saattir hata veriyor',
  )
})
