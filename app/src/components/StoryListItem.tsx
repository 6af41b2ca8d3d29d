import { memo, type ComponentProps } from 'react'
import { openStory } from '../lib/navigation'
import { selectIsStoryRead } from '../store/historySlice'
import { useAppSelector } from '../store/hooks'
import { SaveButton } from './SaveButton'
import { StoryCard } from './StoryCard'

interface StoryListItemProps extends Omit<
  ComponentProps<typeof StoryCard>,
  'onPress' | 'read' | 'actionButton'
> {
  /** Set while the card follows a pointer, whose release on the card is not a press. */
  isPressIgnored?: boolean
}

/** A StoryCard that opens its story. It selects its own state, so a save re-renders no other row. */
export const StoryListItem = memo(function StoryListItem({
  isPressIgnored,
  ...props
}: StoryListItemProps) {
  const { story, variant } = props
  const isRead = useAppSelector((state) => selectIsStoryRead(state, story.id))
  return (
    <StoryCard
      {...props}
      read={isRead}
      onPress={() => {
        if (!isPressIgnored) openStory(story.id)
      }}
      actionButton={
        <SaveButton story={story} variant={variant === 'large' ? 'regular' : 'plain'} />
      }
    />
  )
})
