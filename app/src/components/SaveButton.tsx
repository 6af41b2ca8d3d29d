import type { ComponentProps } from 'react'
import { strings } from '../i18n/tr'
import type { StoryCard } from '../lib/api/schema'
import { IconButton } from './IconButton'
import { useSavedStory } from './useSavedStory'

interface SaveButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  story: StoryCard
}

export function SaveButton({ story, variant }: SaveButtonProps) {
  const { isSaved, addToSaved, removeFromSaved } = useSavedStory(story)
  const unsavedColor = variant === 'plain' ? 'textSecondary' : 'textPrimary'
  return (
    <IconButton
      variant={variant}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'primary' : unsavedColor}
      label={isSaved ? strings.saveButton.unsave : strings.actions.save}
      onPress={isSaved ? removeFromSaved : addToSaved}
    />
  )
}
