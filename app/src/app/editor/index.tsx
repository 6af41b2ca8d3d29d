import { EditorConsole } from '../../components/editor/EditorConsole'
import { Screen } from '../../components/Screen'

export default function EditorScreen() {
  return (
    <Screen>
      <EditorConsole />
    </Screen>
  )
}
