import { ScrollView } from 'react-native'
import { StackHeader } from '../../components/Header'
import { Screen, useContentStyle } from '../../components/Screen'
import { FollowedTagList } from '../../components/settings/FollowedTagList'
import { strings } from '../../i18n/tr'

export default function FollowedTagsScreen() {
  return (
    <Screen>
      <StackHeader title={strings.followedTags.title} />
      <ScrollView contentContainerStyle={useContentStyle()}>
        <FollowedTagList />
      </ScrollView>
    </Screen>
  )
}
