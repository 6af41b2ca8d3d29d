import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { strings } from '../../i18n/tr'
import type { StoryCard } from '../../lib/api/schema'
import { openStory } from '../../lib/navigation'
import type { PagedList } from '../../store/pagedList'
import { Button } from '../Button'
import { SaveButton } from '../SaveButton'
import { Text } from '../Text'

interface CardsFooterProps {
  feed: PagedList<StoryCard>
  /** The story of the current slide, if it has one. */
  story?: StoryCard
}

export function CardsFooter({ feed, story }: CardsFooterProps) {
  const styles = useStyles(useSafeAreaInsets().bottom)
  const buttonProps = story
    ? { label: strings.cards.compare, onPress: () => openStory(story.id) }
    : getLoadButtonProps(feed)
  return (
    <View style={styles.footer}>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        aria-hidden
        maxFontSizeMultiplier={1.2}
        style={!story && styles.invisible}
      >
        {strings.cards.gestureHint}
      </Text>
      <View style={styles.buttons}>
        {story && <SaveButton story={story} variant="large" />}
        <Button {...buttonProps} style={styles.primaryButton} />
      </View>
    </View>
  )
}

function getLoadButtonProps(feed: PagedList<StoryCard>) {
  if (feed.nextPageError) return { label: strings.actions.retry, onPress: feed.loadNextPage }
  const busy = feed.isLoading || feed.isRefreshing || feed.hasNextPage
  const label = busy ? strings.states.loading : strings.cards.end.refresh
  return { label, onPress: feed.refresh, busy }
}

const useStyles = makeStyles(({ spacing }, bottomInset: number) => ({
  footer: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: bottomInset + spacing.lg,
  },
  // The hint keeps its space, so the carousel's height is the same on every slide.
  invisible: { opacity: 0 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  primaryButton: { flex: 1 },
}))
