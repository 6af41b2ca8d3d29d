import { CardsMode } from '../../components/cards/CardsMode'
import { FeedList } from '../../components/feed/FeedList'
import { useAppSelector } from '../../store/hooks'
import { selectFeedMode } from '../../store/profileSlice'

export default function FeedScreen() {
  const feedMode = useAppSelector(selectFeedMode)
  return feedMode === 'cards' ? <CardsMode /> : <FeedList />
}
