import type { EditorSource, RssFeed } from '../../src/lib/api/schema'
import { buildSource, getTimeMinutesAgo } from './builders'

export function buildRssFeed(overrides: Partial<RssFeed> = {}): RssFeed {
  return {
    url: 'https://gazete.example/rss',
    category: null,
    lastSuccessAt: getTimeMinutesAgo(2),
    failingSince: null,
    failureCause: null,
    failureDetail: null,
    ...overrides,
  }
}

export function buildEditorSource(overrides: Partial<EditorSource> = {}): EditorSource {
  return {
    ...buildSource(),
    rssFeeds: [buildRssFeed()],
    lastArticleAt: getTimeMinutesAgo(4),
    ...overrides,
  }
}
