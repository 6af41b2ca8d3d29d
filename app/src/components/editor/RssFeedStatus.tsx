import { strings } from '../../i18n/tr'
import type { RssFeed } from '../../lib/api/schema'
import { describeRssFailure } from '../../lib/editor/sourceHealth'
import { formatRelativeTime } from '../../lib/time'
import { useNow } from '../../lib/useNow'
import { Banner } from '../Banner'

const texts = strings.rssHealth

export function RssFeedStatus({ rssFeed }: { rssFeed: RssFeed }) {
  const now = useNow()
  const { failureCause, lastSuccessAt } = rssFeed
  if (failureCause) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={describeRssFailure(rssFeed, now)}
        message={texts.causes[failureCause]}
      />
    )
  }
  if (!lastSuccessAt) return <Banner tone="warning" icon="time-outline" message={texts.pending} />
  return (
    <Banner
      tone="primary"
      icon="checkmark-circle-outline"
      message={texts.lastSuccess(formatRelativeTime(lastSuccessAt, now))}
    />
  )
}
