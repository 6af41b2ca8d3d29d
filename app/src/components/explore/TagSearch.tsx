import { strings } from '../../i18n/tr'
import { MIN_TAG_PREFIX_LENGTH, usePopularTags, useTagSearch } from '../../store/resourceHooks'
import { EmptyState } from '../EmptyState'
import { Text } from '../Text'
import { PopularTags } from './PopularTags'
import { TagResults } from './TagResults'

export function TagSearch({ text, onClear }: { text: string; onClear: () => void }) {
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
