import { useState } from 'react'
import { strings } from '../../i18n/tr'
import type { StoryDetail } from '../../lib/api/schema'
import { getErrorMessage } from '../../lib/editor/errorMessage'
import { navigateBack } from '../../lib/navigation'
import { useCloseOnSuccess } from '../../lib/useCloseOnSuccess'
import { editorApi } from '../../store/editorApi'
import { ErrorBanner } from '../Banner'
import { Button } from '../Button'
import { EmptyState } from '../EmptyState'
import { FormContainer } from '../FormContainer'
import { RowList } from '../RowList'
import { SectionLabel } from '../SectionLabel'
import { useSnackbar } from '../Snackbar'
import { Text } from '../Text'
import { ArticleCheckbox } from './ArticleCheckbox'
import { SelectedStory } from './SelectedStory'

const texts = strings.storySplit

function describeSelection(movedCount: number, keptCount: number): string {
  if (movedCount === 0) return texts.noneSelected
  return keptCount === 0 ? texts.allSelected : texts.selection(movedCount, keptCount)
}

export function SplitPicker({ story }: { story: StoryDetail }) {
  const showSnackbar = useSnackbar()
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const [splitStory, mutation] = editorApi.useSplitStoryMutation()
  useCloseOnSuccess(mutation.isSuccess)
  // A reload can remove a selected article from the story.
  const articleIds = story.articles.map(({ id }) => id).filter((id) => selectedIds.includes(id))
  const keptCount = story.articles.length - articleIds.length

  function toggleArticle(articleId: string) {
    setSelectedIds((ids) =>
      ids.includes(articleId) ? ids.filter((id) => id !== articleId) : [...ids, articleId],
    )
  }

  async function confirmSplit() {
    const { data: newStory } = await splitStory({ storyId: story.id, articleIds })
    if (newStory) showSnackbar({ message: texts.created(newStory.headline) })
  }

  if (story.articles.length < 2) {
    return (
      <FormContainer>
        <EmptyState
          icon="git-branch-outline"
          title={texts.singleArticleTitle}
          message={texts.singleArticleMessage}
          action={{ label: texts.backToStories, onPress: navigateBack }}
        />
      </FormContainer>
    )
  }

  return (
    <FormContainer
      footer={
        <>
          {mutation.error && <ErrorBanner message={getErrorMessage(mutation.error)} />}
          <Text
            variant="caption"
            color={keptCount === 0 ? 'error' : 'textSecondary'}
            align="center"
            aria-live="polite"
          >
            {describeSelection(articleIds.length, keptCount)}
          </Text>
          <Button
            label={texts.confirm}
            busy={mutation.isLoading}
            disabled={articleIds.length === 0 || keptCount === 0}
            onPress={() => void confirmSplit()}
          />
        </>
      }
    >
      <SelectedStory story={story} instruction={texts.instruction} />
      <SectionLabel>{texts.articles(story.articles.length)}</SectionLabel>
      <RowList>
        {story.articles.map((article) => (
          <ArticleCheckbox
            key={article.id}
            article={article}
            selected={articleIds.includes(article.id)}
            onPress={() => toggleArticle(article.id)}
          />
        ))}
      </RowList>
    </FormContainer>
  )
}
