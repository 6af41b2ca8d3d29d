import { makeStyles } from '@rneui/themed'
import { useState } from 'react'
import { Linking } from 'react-native'
import { strings } from '../../i18n/tr'
import type { ArticlePreview } from '../../lib/api/schema'
import { formatSourceLabel } from '../../lib/leaning'
import { StackHeader } from '../Header'
import { IconButton } from '../IconButton'
import { LeaningBadge } from '../LeaningBadge'
import { ShareButton } from '../ShareButton'
import { useSnackbar } from '../Snackbar'
import { SourceSheet } from '../SourceSheet'
import { Text } from '../Text'
import { Touchable } from '../Touchable'

export function ReaderHeader({ article: { source, title, url } }: { article: ArticlePreview }) {
  const styles = useStyles()
  const showSnackbar = useSnackbar()
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function openInBrowser() {
    Linking.openURL(url).catch(() => showSnackbar({ message: strings.reader.browserFailed }))
  }

  return (
    <StackHeader
      actions={
        <>
          <ShareButton title={title} url={url} />
          <IconButton
            icon="globe-outline"
            label={strings.reader.openInBrowser}
            onPress={openInBrowser}
          />
        </>
      }
    >
      <Touchable
        aria-label={strings.articleRow.aboutSource(formatSourceLabel(source))}
        onPress={() => setIsSheetVisible(true)}
        style={styles.source}
      >
        <Text variant="rowTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {source.name}
        </Text>
        <LeaningBadge leaning={source.leaning} />
      </Touchable>
      <SourceSheet
        source={source}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </StackHeader>
  )
}

const useStyles = makeStyles(({ sizes }) => ({
  source: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 2,
  },
}))
