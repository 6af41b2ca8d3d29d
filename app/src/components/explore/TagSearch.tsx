import { strings } from '../../i18n/tr'
import { MIN_TAG_PREFIX_LENGTH, useTagSearch } from '../../store/resourceHooks'
import { Banner } from '../Banner'
import { EmptyState } from '../EmptyState'
import { TagResults } from './TagResults'

export function TagSearch({ text, onClear }: { text: string; onClear: () => void }) {
  const tags = useTagSearch(text)
  const { searchHint, noResults } = strings.explore

  if (!tags) {
    return <Banner tone="primary" icon="search" message={searchHint(MIN_TAG_PREFIX_LENGTH)} />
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
