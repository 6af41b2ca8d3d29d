import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { StoryTag } from '../../lib/api/schema'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectIsTagFollowed } from '../../store/profileSlice'
import { toggleTagFollow } from '../../store/profileThunks'
import { Chip } from '../Chip'
import { SectionLabel } from '../SectionLabel'

export function StoryTags({ tags }: { tags: StoryTag[] }) {
  const styles = useStyles()
  if (tags.length === 0) return null
  return (
    <>
      <SectionLabel>{strings.story.tagsTitle}</SectionLabel>
      <View style={styles.chips}>
        {tags.map((tag) => (
          <TagChip key={tag.slug} tag={tag} />
        ))}
      </View>
    </>
  )
}

function TagChip({ tag }: { tag: StoryTag }) {
  const dispatch = useAppDispatch()
  const isFollowed = useAppSelector((state) => selectIsTagFollowed(state, tag.slug))
  return (
    <Chip
      label={tag.label}
      icon={isFollowed ? 'checkmark' : 'add'}
      selected={isFollowed}
      onPress={() => dispatch(toggleTagFollow(tag))}
    />
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
}))
