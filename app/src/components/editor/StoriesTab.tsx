import { useState } from 'react'
import { strings } from '../../i18n/tr'
import type { StoryCard } from '../../lib/api/schema'
import { useStorySearch } from '../../store/editorHooks'
import { useDebouncedText } from '../../store/resourceHooks'
import { EmptyState } from '../EmptyState'
import { PagedStoryList } from '../PagedStoryList'
import { EditorStoryCard } from './EditorStoryCard'
import { MarkImportantSheet } from './MarkImportantSheet'
import { NoSearchResults } from './NoSearchResults'
import { StorySearchField } from './StorySearchField'

const texts = strings.editorStories

export function StoriesTab() {
  const [searchText, setSearchText] = useState('')
  const [storyToMark, setStoryToMark] = useState<StoryCard | null>(null)
  const search = useDebouncedText(searchText.trim())
  const stories = useStorySearch(search)

  return (
    <>
      <StorySearchField label={texts.search} value={searchText} onChangeText={setSearchText} />
      <PagedStoryList
        // The key starts each search at the top of the list.
        key={search}
        list={stories}
        renderItem={({ item }) => <EditorStoryCard story={item} onMarkImportant={setStoryToMark} />}
        emptyState={
          search ? (
            <NoSearchResults onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="newspaper-outline"
              title={texts.emptyTitle}
              message={texts.emptyMessage}
              action={{ label: texts.refresh, onPress: stories.refresh }}
            />
          )
        }
      />
      {storyToMark && (
        <MarkImportantSheet story={storyToMark} onClose={() => setStoryToMark(null)} />
      )}
    </>
  )
}
