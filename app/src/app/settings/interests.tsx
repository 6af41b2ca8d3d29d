import { StackHeader } from '../../components/Header'
import { Screen } from '../../components/Screen'
import { InterestsForm } from '../../components/settings/InterestsForm'
import { strings } from '../../i18n/tr'

export default function InterestsScreen() {
  return (
    <Screen>
      <StackHeader title={strings.interestSettings.title} />
      <InterestsForm />
    </Screen>
  )
}
