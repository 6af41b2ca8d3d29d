import { useState } from 'react'
import { strings } from '../../i18n/tr'
import type { StoryCard as Story } from '../../lib/api/schema'
import { getErrorMessage } from '../../lib/editor/errorMessage'
import { navigateBack } from '../../lib/navigation'
import { editorApi } from '../../store/editorApi'
import { useResource } from '../../store/resource'
import { ErrorBanner } from '../Banner'
import { ConfirmationSheet } from '../ConfirmationSheet'
import { RowList } from '../RowList'
import { SectionLabel } from '../SectionLabel'
import { useSnackbar } from '../Snackbar'
import { StoryCard } from '../StoryCard'
import { StoryListSkeleton } from '../StoryListSkeleton'
import { Text } from '../Text'
import { SelectableRow } from './SelectableRow'

const texts = strings.storyMerge

interface MergeSheetProps {
  story: Story
  candidate: Story
  onClose: () => void
}

/** The story whose headline the editor keeps is the target of the merge. */
export function MergeSheet({ story, candidate, onClose }: MergeSheetProps) {
  const showSnackbar = useSnackbar()
  const largerStory = story.sourceCount > candidate.sourceCount ? story : candidate
  const [targetStoryId, setTargetStoryId] = useState(largerStory.id)
  const merge = { storyId: targetStoryId === story.id ? candidate.id : story.id, targetStoryId }
  const preview = useResource(editorApi.useGetMergePreviewQuery(merge))
  const [mergeStory, mutation] = editorApi.useMergeStoryMutation()

  async function confirmMerge() {
    const { error } = await mergeStory(merge)
    if (error) return
    onClose()
    navigateBack()
    showSnackbar({ message: texts.merged })
  }

  return (
    <ConfirmationSheet
      visible
      title={texts.confirmTitle}
      message={texts.message(
        preview.data?.articleCount ?? story.articleCount + candidate.articleCount,
      )}
      confirmLabel={texts.confirm}
      busy={mutation.isLoading}
      disabled={!preview.data}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => void confirmMerge()}
      onCancel={onClose}
    >
      <SectionLabel spaced={false}>{texts.headlineChoice}</SectionLabel>
      <RowList>
        {[story, candidate].map(({ id, headline }) => (
          <SelectableRow
            key={id}
            role="radio"
            label={headline}
            selected={id === targetStoryId}
            onPress={() => setTargetStoryId(id)}
          >
            <Text variant="rowTitle" color={id === targetStoryId ? 'textPrimary' : 'textSecondary'}>
              {headline}
            </Text>
          </SelectableRow>
        ))}
      </RowList>
      <SectionLabel>{texts.result}</SectionLabel>
      {preview.data && <StoryCard story={preview.data} />}
      {preview.isLoading && <StoryListSkeleton cardCount={1} />}
      {preview.error && (
        <ErrorBanner message={getErrorMessage(preview.error)} onRetry={preview.refresh} />
      )}
    </ConfirmationSheet>
  )
}
