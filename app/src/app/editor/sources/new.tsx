import { SourceForm } from '../../../components/editor/SourceForm'
import { StackHeader } from '../../../components/Header'
import { Screen } from '../../../components/Screen'
import { strings } from '../../../i18n/tr'

export default function NewSourceScreen() {
  return (
    <Screen>
      <StackHeader title={strings.sourceForm.createTitle} />
      <SourceForm />
    </Screen>
  )
}
