import { ScrollView } from 'react-native'
import { StackHeader } from '../../components/Header'
import { Screen, useContentStyle } from '../../components/Screen'
import { AboutSection } from '../../components/settings/AboutSection'
import { AppearanceSection } from '../../components/settings/AppearanceSection'
import { FeedSection } from '../../components/settings/FeedSection'
import { NotificationSection } from '../../components/settings/NotificationSection'
import { PrivacySection } from '../../components/settings/PrivacySection'
import { strings } from '../../i18n/tr'

export default function SettingsScreen() {
  return (
    <Screen>
      <StackHeader title={strings.settings.title} />
      <ScrollView contentContainerStyle={useContentStyle()}>
        <AppearanceSection />
        <FeedSection />
        <NotificationSection />
        <PrivacySection />
        <AboutSection />
      </ScrollView>
    </Screen>
  )
}
