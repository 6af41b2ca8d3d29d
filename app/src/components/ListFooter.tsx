import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../i18n/tr'
import { ErrorBanner } from './Banner'
import { BrandMark } from './BrandMark'
import { StoryListSkeleton } from './StoryListSkeleton'
import { Text } from './Text'

interface ListFooterProps {
  status: 'idle' | 'loading' | 'failed' | 'end'
  onRetry: () => void
}

/** The state of a story list's next page. */
export function ListFooter({ status, onRetry }: ListFooterProps) {
  const styles = useStyles()
  switch (status) {
    case 'idle':
      return null
    case 'loading':
      return <StoryListSkeleton cardCount={1} />
    case 'failed':
      return <ErrorBanner message={strings.states.nextPageFailed} onRetry={onRetry} />
    case 'end':
      return (
        <View style={styles.end}>
          <BrandMark width={32} />
          <Text variant="caption" color="textSecondary" align="center">
            {strings.states.endOfList}
          </Text>
        </View>
      )
  }
}

const useStyles = makeStyles(({ spacing }) => ({
  end: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
}))
