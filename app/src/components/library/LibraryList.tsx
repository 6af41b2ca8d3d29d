import { makeStyles } from '@rneui/themed'
import { useScrollToTop } from 'expo-router'
import { useRef, type ReactNode } from 'react'
import { View, type FlatList, type ListRenderItem } from 'react-native'
import Animated, { LinearTransition } from 'react-native-reanimated'
import { strings } from '../../i18n/tr'
import type { StoryCard } from '../../lib/api/schema'
import { navigateToFeed } from '../../lib/navigation'
import { EmptyState } from '../EmptyState'
import { HeadingRow } from '../HeadingRow'
import type { IconName } from '../Icon'
import { INITIAL_ROW_COUNT } from '../PagedStoryList'
import { useContentStyle } from '../Screen'
import { SectionLabel } from '../SectionLabel'

const ROW_TRANSITION = LinearTransition.duration(200)

interface LibraryItem {
  story: StoryCard
}

interface LibraryListProps {
  items: LibraryItem[]
  renderItem: ListRenderItem<LibraryItem>
  emptyState: { icon: IconName; title: string; message: string }
  /** Shown opposite the number of items. */
  headerAccessory: ReactNode
  banner?: ReactNode
}

export function LibraryList({
  items,
  renderItem,
  emptyState,
  headerAccessory,
  banner,
}: LibraryListProps) {
  const styles = useStyles()
  const listRef = useRef<FlatList<LibraryItem>>(null)
  useScrollToTop(listRef)

  const header = (
    <>
      {banner ? <View style={styles.banner}>{banner}</View> : null}
      <HeadingRow style={styles.heading}>
        <SectionLabel spaced={false}>{strings.counts.stories(items.length)}</SectionLabel>
        {headerAccessory}
      </HeadingRow>
    </>
  )

  return (
    <Animated.FlatList
      ref={listRef}
      data={items}
      keyExtractor={({ story }) => story.id}
      renderItem={renderItem}
      itemLayoutAnimation={ROW_TRANSITION}
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={items.length > 0 ? header : null}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          {...emptyState}
          action={{ label: strings.story.browseFeed, onPress: navigateToFeed }}
        />
      }
    />
  )
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  header: { marginBottom: -spacing.md },
  banner: { marginTop: spacing.xs },
  heading: { minHeight: sizes.touchTarget },
}))
