import { ScrollView } from 'react-native'
import { ContactSection } from '../../components/ContactSection'
import { StackHeader } from '../../components/Header'
import { Screen, useContentStyle } from '../../components/Screen'
import { PrivacyNotice } from '../../components/settings/PrivacyNotice'
import { strings } from '../../i18n/tr'

export default function PrivacyScreen() {
  return (
    <Screen>
      <StackHeader title={strings.privacy.title} />
      <ScrollView contentContainerStyle={useContentStyle()}>
        <PrivacyNotice />
        <ContactSection prompt={strings.privacy.contactPrompt} />
      </ScrollView>
    </Screen>
  )
}
