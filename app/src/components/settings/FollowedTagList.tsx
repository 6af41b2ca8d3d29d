import { router } from 'expo-router'
import { useState } from 'react'
import { strings } from '../../i18n/tr'
import { useAppSelector } from '../../store/hooks'
import { MAX_FOLLOWED_TAG_COUNT, selectFollowedTags } from '../../store/profileSlice'
import { Button } from '../Button'
import { EmptyState } from '../EmptyState'
import { RowSection } from '../RowSection'
import { TagRow } from '../TagRow'
import { Text } from '../Text'

const EXPLORE_ACTION = {
  label: strings.followedTags.explore,
  onPress: () => router.dismissTo('/explore'),
}

export function FollowedTagList() {
  const followedTags = useAppSelector(selectFollowedTags)
  // An unfollowed tag keeps its row until the screen closes, so that it can be followed again.
  const [initialTags] = useState(followedTags)
  const tagsBySlug = new Map([...initialTags, ...followedTags].map((tag) => [tag.slug, tag]))

  if (tagsBySlug.size === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title={strings.followedTags.emptyTitle}
        message={strings.followedTags.description}
        action={EXPLORE_ACTION}
      />
    )
  }
  return (
    <>
      <Text color="textSecondary">{strings.followedTags.description}</Text>
      <RowSection title={strings.followedTags.count(followedTags.length, MAX_FOLLOWED_TAG_COUNT)}>
        {[...tagsBySlug.values()].map((tag) => (
          <TagRow key={tag.slug} tag={tag} />
        ))}
      </RowSection>
      <Button {...EXPLORE_ACTION} variant="secondary" icon="compass-outline" />
    </>
  )
}
