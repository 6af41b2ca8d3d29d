import { getFieldErrors, sourceFormSchema, toSourceInput } from './sourceForm'

function buildValues(rssUrls) {
  const rssFeeds = rssUrls.map((url) => ({ url, category: null }))
  return {
    name: 'Gazete',
    domain: 'example.com',
    leaning: 0,
    leaningNote: '',
    active: true,
    rssFeeds,
  }
}

test.each([
  [' example.com/rss ', 'https://example.com/rss'],
  ['HTTP://example.com/rss', 'HTTP://example.com/rss'],
  ['example.com/rss?site=https://a.example', 'https://example.com/rss?site=https://a.example'],
])('accepts the RSS URL "%s" as %s', (url, expectedUrl) => {
  expect(sourceFormSchema.parse(buildValues([url])).rssFeeds[0].url).toBe(expectedUrl)
})

test.each(['ftp://example.com/rss', 'two words'])('refuses the RSS URL "%s"', (url) => {
  expect(sourceFormSchema.safeParse(buildValues([url])).error.issues).toMatchObject([
    { path: ['rssFeeds', 0, 'url'] },
  ])
})

test('refuses the second occurrence of an RSS URL', () => {
  const { error } = sourceFormSchema.safeParse(
    buildValues(['example.com/rss', '', '', 'https://example.com/rss']),
  )

  expect(error.issues).toMatchObject([
    { path: ['rssFeeds', 3, 'url'], message: 'Bu adres listede zaten var.' },
  ])
})

test('leaves an empty note and empty RSS rows out of the request', () => {
  expect(toSourceInput(buildValues(['']))).toMatchObject({ leaningNote: null, rssFeeds: [] })
})

test("replaces the server's message for a field with the form's own", () => {
  const error = {
    code: 'invalid_input',
    status: 422,
    details: { domain: ['must be a domain name'] },
  }

  expect(getFieldErrors(error, buildValues([]))).toEqual([
    { name: 'domain', message: 'Geçerli bir alan adı yaz. Örnek: example.com' },
  ])
})
