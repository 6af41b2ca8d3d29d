import { ScrollView } from 'react-native'
import { strings } from '../../i18n/tr'
import { MIN_TAG_PREFIX_LENGTH, usePopularTags, useTagSearch } from '../../store/resourceHooks'
import { EmptyState } from '../EmptyState'
import { useContentStyle } from '../Screen'
import { Text } from '../Text'
import { PopularTags } from './PopularTags'
import { TagResults } from './TagResults'

interface TagSearchProps {
  text: string
  onClear: () => void
}

export function TagSearch(props: TagSearchProps) {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    >
      <TagSearchContent {...props} />
    </ScrollView>
  )
}

function TagSearchContent({ text, onClear }: TagSearchProps) {
  const tags = useTagSearch(text)
  const popularTags = usePopularTags()
  const { searchHint, noResults } = strings.explore

  if (!tags) {
    return (
      <>
        <Text variant="captionStrong" color="primary" aria-live="polite">
          {searchHint(MIN_TAG_PREFIX_LENGTH)}
        </Text>
        <PopularTags tags={popularTags} />
      </>
    )
  }
  return (
    <TagResults
      tags={tags}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={noResults.title}
          message={noResults.message}
          action={{ label: noResults.action, onPress: onClear }}
        />
      }
    />
  )
}
