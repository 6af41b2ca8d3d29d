import { strings } from '../../i18n/tr'
import type { NotificationPreview as NotificationPlan, StoryCard } from '../../lib/api/schema'
import { getErrorMessage } from '../../lib/editor/errorMessage'
import { formatNumber } from '../../lib/format'
import { editorApi } from '../../store/editorApi'
import { useResource } from '../../store/resource'
import { ErrorBanner } from '../Banner'
import { Button } from '../Button'
import { NotificationPreview } from '../NotificationPreview'
import { Sheet } from '../Sheet'
import { Skeleton, SkeletonGroup } from '../Skeleton'
import { useSnackbar } from '../Snackbar'
import { Text } from '../Text'

const texts = strings.markImportant

function describeDelivery({ isAlreadySent, isPushConfigured, audienceSize }: NotificationPlan) {
  if (isAlreadySent) return texts.alreadySent
  if (!isPushConfigured) return texts.pushNotConfigured
  return audienceSize === 0 ? texts.noAudience : texts.audience(formatNumber(audienceSize))
}

interface MarkImportantSheetProps {
  story: StoryCard
  onClose: () => void
}

export function MarkImportantSheet({ story, onClose }: MarkImportantSheetProps) {
  const showSnackbar = useSnackbar()
  const preview = useResource(editorApi.useGetNotificationPreviewQuery(story.id))
  const [markStoryImportant, mutation] = editorApi.useMarkStoryImportantMutation()
  const plan = preview.data
  const willSend = plan?.isPushConfigured && !plan.isAlreadySent && plan.audienceSize > 0
  // A story that was marked before push was configured can still be notified.
  const canMark = !story.important || willSend

  async function confirmMark() {
    const { error } = await markStoryImportant(story.id)
    if (error) return
    onClose()
    showSnackbar({ message: willSend ? texts.markedAndSent : texts.marked })
  }

  function closeUnlessBusy() {
    if (!mutation.isLoading) onClose()
  }

  return (
    <Sheet
      visible
      title={canMark ? texts.title : texts.alreadyImportantTitle}
      onClose={closeUnlessBusy}
    >
      <NotificationPreview message={plan?.title ?? story.headline} />
      {plan && <Text color="textSecondary">{describeDelivery(plan)}</Text>}
      {preview.isLoading && (
        <SkeletonGroup>
          <Skeleton height={16} />
          <Skeleton height={16} width="40%" />
        </SkeletonGroup>
      )}
      {preview.error && (
        <ErrorBanner message={getErrorMessage(preview.error)} onRetry={preview.refresh} />
      )}
      {mutation.error && <ErrorBanner message={getErrorMessage(mutation.error)} />}
      {canMark && (
        <Button
          label={plan && !willSend ? texts.markOnly : texts.markAndSend}
          busy={mutation.isLoading}
          disabled={!plan}
          onPress={() => void confirmMark()}
        />
      )}
      <Button
        label={canMark ? strings.actions.cancel : texts.dismiss}
        variant={canMark ? 'text' : 'secondary'}
        disabled={mutation.isLoading}
        onPress={onClose}
      />
    </Sheet>
  )
}
