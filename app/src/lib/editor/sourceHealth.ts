import { strings } from '../../i18n/tr'
import type { EditorSource, RssFeed } from '../api/schema'
import { formatRelativeTime, formatShortRelativeTime } from '../time'

export type SourceHealth = 'inactive' | 'noRssFeed' | 'failing' | 'pending' | 'working'

const texts = strings.rssHealth

/** One failing RSS feed makes the source failing, because part of its coverage is missing. */
export function getSourceHealth({ active, rssFeeds }: EditorSource): SourceHealth {
  if (!active) return 'inactive'
  if (rssFeeds.length === 0) return 'noRssFeed'
  if (rssFeeds.some((rssFeed) => rssFeed.failureCause)) return 'failing'
  return rssFeeds.some((rssFeed) => rssFeed.lastSuccessAt) ? 'working' : 'pending'
}

/** For example "RSS 6 saattir yanıt vermiyor". Undefined unless the last poll failed. */
export function describeRssFailure(rssFeed: RssFeed, now: number): string | undefined {
  if (!rssFeed.failureCause) return undefined
  const duration = formatShortRelativeTime(rssFeed.failingSince ?? now, now, texts.durations)
  return texts.failure(duration, texts.symptoms[rssFeed.failureCause])
}

export function describeSourceHealth(source: EditorSource, now: number): string {
  const health = getSourceHealth(source)
  if (health === 'failing') {
    const failures = source.rssFeeds.flatMap((rssFeed) => describeRssFailure(rssFeed, now) ?? [])
    return [...new Set(failures)].join('\n')
  }
  if (health !== 'working') return texts[health]
  if (!source.lastArticleAt) return texts.noArticle
  return texts.lastArticle(formatRelativeTime(source.lastArticleAt, now))
}
