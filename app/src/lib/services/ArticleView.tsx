import { WebView } from 'react-native-webview'
import type { ArticleViewProps } from './types'

const WEB_URL_PATTERN = /^(https?|about):/i

export function ArticleView({ url, onProgress, onError }: ArticleViewProps) {
  const reportError = () => onError()
  return (
    <WebView
      source={{ uri: url }}
      // A URL outside the whitelist would be handed to another app, so filtering happens below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => WEB_URL_PATTERN.test(request.url)}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={reportError}
      onHttpError={reportError}
      onContentProcessDidTerminate={reportError}
      onRenderProcessGone={reportError}
      allowsInlineMediaPlayback
    />
  )
}
