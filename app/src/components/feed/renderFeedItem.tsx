import type { ListRenderItemInfo } from 'react-native'
import type { StoryCard } from '../../lib/api/schema'
import { StoryListItem } from '../StoryListItem'

const LARGE_CARD_INTERVAL = 5

export function renderFeedItem({ item: story, index }: ListRenderItemInfo<StoryCard>) {
  const isLarge = story.important || index % LARGE_CARD_INTERVAL === 0
  return <StoryListItem story={story} variant={isLarge ? 'large' : 'compact'} />
}
