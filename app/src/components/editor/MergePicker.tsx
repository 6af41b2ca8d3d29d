import { makeStyles } from '@rneui/themed'
import { useState } from 'react'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { StoryCard as Story } from '../../lib/api/schema'
import { useMergeCandidates } from '../../store/editorHooks'
import { useDebouncedText } from '../../store/resourceHooks'
import { EmptyState } from '../EmptyState'
import { PagedStoryList } from '../PagedStoryList'
import { SectionLabel } from '../SectionLabel'
import { StoryCard } from '../StoryCard'
import { MergeSheet } from './MergeSheet'
import { NoSearchResults } from './NoSearchResults'
import { SelectedStory } from './SelectedStory'
import { StorySearchField } from './StorySearchField'

const texts = strings.storyMerge

export function MergePicker({ story }: { story: Story }) {
  const styles = useStyles()
  const [searchText, setSearchText] = useState('')
  // Holds both stories, because `story` reloads as the candidate once it is merged into it.
  const [pair, setPair] = useState<{ story: Story; candidate: Story } | null>(null)
  const search = useDebouncedText(searchText.trim())
  const candidates = useMergeCandidates(story.id, search)

  return (
    <>
      <StorySearchField label={texts.search} value={searchText} onChangeText={setSearchText} />
      <PagedStoryList
        key={search}
        list={candidates}
        header={
          <View style={styles.header}>
            <SelectedStory story={story} instruction={texts.instruction} />
            <SectionLabel>{search ? texts.searchResults : texts.candidates}</SectionLabel>
          </View>
        }
        renderItem={({ item }) => (
          <StoryCard story={item} onPress={() => setPair({ story, candidate: item })} />
        )}
        emptyState={
          search ? (
            <NoSearchResults onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="git-merge-outline"
              title={texts.noCandidateTitle}
              message={texts.noCandidateMessage}
            />
          )
        }
      />
      {pair && <MergeSheet {...pair} onClose={() => setPair(null)} />}
    </>
  )
}

const useStyles = makeStyles(({ spacing }) => ({ header: { gap: spacing.md } }))
