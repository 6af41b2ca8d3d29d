import type { ListRenderItemInfo } from 'react-native'
import { strings } from '../../i18n/tr'
import type { Category, StoryCard } from '../../lib/api/schema'
import { useRadar } from '../../store/storyListHooks'
import { EmptyState } from '../EmptyState'
import { PagedStoryList } from '../PagedStoryList'
import { StoryListItem } from '../StoryListItem'

interface RadarListProps {
  category: Category | null
  onClearCategory: () => void
}

export function RadarList({ category, onClearCategory }: RadarListProps) {
  const radar = useRadar(category)
  const { empty } = strings.radar
  const emptyStateProps = category
    ? {
        message: empty.categoryMessage(strings.categories[category]),
        action: { label: empty.showAll, onPress: onClearCategory },
      }
    : { message: empty.message, action: { label: empty.refresh, onPress: radar.refresh } }

  return (
    <PagedStoryList
      list={radar}
      renderItem={renderRankedItem}
      emptyState={<EmptyState icon="radio-outline" title={empty.title} {...emptyStateProps} />}
    />
  )
}

function renderRankedItem({ item: story, index }: ListRenderItemInfo<StoryCard>) {
  return <StoryListItem story={story} rank={index + 1} />
}
