import { SignInForm } from '../../components/editor/SignInForm'
import { StackHeader } from '../../components/Header'
import { Screen } from '../../components/Screen'
import { strings } from '../../i18n/tr'

export default function EditorSignInScreen() {
  return (
    <Screen>
      <StackHeader title={strings.editorSignIn.title} />
      <SignInForm />
    </Screen>
  )
}
