import { strings } from '../../i18n/tr'
import { EmptyState } from '../EmptyState'

export function NoSearchResults({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      icon="search-outline"
      title={strings.editorStories.noMatchTitle}
      message={strings.editorStories.noMatchMessage}
      action={{ label: strings.editorStories.showAll, onPress: onClear }}
    />
  )
}
