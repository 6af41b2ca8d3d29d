import { router } from 'expo-router'
import { strings } from '../../i18n/tr'
import { formatNumber } from '../../lib/format'
import { useAppSelector } from '../../store/hooks'
import { selectFollowedTags, selectInterests } from '../../store/profileSlice'
import { ListRow } from '../ListRow'
import { RowSection } from '../RowSection'

export function FeedSection() {
  const interests = useAppSelector(selectInterests)
  const followedTags = useAppSelector(selectFollowedTags)
  return (
    <RowSection title={strings.settings.sections.feed}>
      <ListRow
        icon="heart-outline"
        title={strings.interestSettings.title}
        value={strings.settings.interestCount(interests.length)}
        onPress={() => router.navigate('/settings/interests')}
      />
      <ListRow
        icon="pricetags-outline"
        title={strings.followedTags.title}
        value={formatNumber(followedTags.length)}
        onPress={() => router.navigate('/settings/tags')}
      />
    </RowSection>
  )
}
