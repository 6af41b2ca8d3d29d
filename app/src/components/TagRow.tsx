import { memo } from 'react'
import { strings } from '../i18n/tr'
import type { StoryTag, Tag } from '../lib/api/schema'
import { useAppDispatch, useAppSelector } from '../store/hooks'
import { selectIsTagFollowed } from '../store/profileSlice'
import { toggleTagFollow } from '../store/profileThunks'
import { Chip } from './Chip'
import { ListRow } from './ListRow'

export const TagRow = memo(function TagRow({ tag }: { tag: StoryTag | Tag }) {
  const dispatch = useAppDispatch()
  const isFollowed = useAppSelector((state) => selectIsTagFollowed(state, tag.slug))
  return (
    <ListRow
      title={tag.label}
      subtitle={'storyCount' in tag ? strings.counts.stories(tag.storyCount) : undefined}
      trailing={
        <Chip
          label={isFollowed ? strings.explore.following : strings.explore.follow}
          accessibilityLabel={strings.explore.followLabel(tag.label)}
          icon={isFollowed ? 'checkmark' : 'add'}
          selected={isFollowed}
          onPress={() => dispatch(toggleTagFollow(tag))}
        />
      }
    />
  )
})
