import { makeStyles } from '@rneui/themed'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { ArticlePreview } from '../../lib/api/schema'
import { useServices } from '../../lib/services/ServicesContext'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { recordArticleView } from '../../store/libraryThunks'
import { selectIsOffline } from '../../store/statusSlice'
import { ReaderError } from './ReaderError'

// Shows that loading has begun before the web view reports any progress.
const MIN_VISIBLE_PROGRESS = 0.1

interface ArticlePageProps {
  storyId: string
  article: ArticlePreview
}

/** Once open, the page is replaced only after a load error, never for a lost connection alone. */
export function ArticlePage({ storyId, article }: ArticlePageProps) {
  const dispatch = useAppDispatch()
  const isOffline = useAppSelector(selectIsOffline)
  const [status, setStatus] = useState<'offline' | 'open' | 'failed'>('offline')
  const [hasOpened, setHasOpened] = useState(false)

  if (status === 'failed' && isOffline) setStatus('offline')
  if (status === 'offline' && !isOffline) {
    setStatus('open')
    setHasOpened(true)
  }

  useEffect(() => {
    if (hasOpened) dispatch(recordArticleView(storyId, article.id))
  }, [dispatch, hasOpened, storyId, article.id])

  if (status !== 'open') return <ReaderError reason={status} onRetry={() => setStatus('open')} />
  return <WebPage url={article.url} onError={() => setStatus('failed')} />
}

function WebPage({ url, onError }: { url: string; onError: () => void }) {
  const styles = useStyles()
  const { ArticleView } = useServices()
  const [progress, setProgress] = useState(0)
  const percent = Math.round(100 * Math.max(progress, MIN_VISIBLE_PROGRESS))
  return (
    <View style={styles.page}>
      <ArticleView url={url} onProgress={setProgress} onError={onError} />
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={strings.reader.progressLabel}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.progress, { width: `${percent}%` }]}
        />
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  page: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  progress: { position: 'absolute', top: -1, left: 0, height: 3, backgroundColor: colors.primary },
}))
