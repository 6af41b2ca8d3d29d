import { useLocalSearchParams } from 'expo-router'
import { ResourceScreen } from '../../../components/editor/ResourceScreen'
import { SourceForm } from '../../../components/editor/SourceForm'
import { ErrorState } from '../../../components/ErrorState'
import { strings } from '../../../i18n/tr'
import { useEditorSources } from '../../../store/editorHooks'

export default function EditSourceScreen() {
  const { sourceId } = useLocalSearchParams<{ sourceId: string }>()
  const sources = useEditorSources()
  return (
    <ResourceScreen title={strings.sourceForm.editTitle} resource={sources}>
      {({ items }) => {
        const source = items.find(({ id }) => id === sourceId)
        if (!source) return <ErrorState code="not_found" onRetry={sources.refresh} />
        return <SourceForm key={sourceId} source={source} />
      }}
    </ResourceScreen>
  )
}
