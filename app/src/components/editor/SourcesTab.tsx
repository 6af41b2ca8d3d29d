import { router } from 'expo-router'
import { strings } from '../../i18n/tr'
import type { EditorSource } from '../../lib/api/schema'
import { useEditorSources } from '../../store/editorHooks'
import { EmptyState } from '../EmptyState'
import { ResourceScrollView } from '../ResourceScrollView'
import { SectionLabel } from '../SectionLabel'
import { SourceListSkeleton } from '../SourceListSkeleton'
import { SourceHealthRows } from './SourceHealthRows'
import { WorkingSourcesCard } from './WorkingSourcesCard'

const texts = strings.editorSources

export function openNewSource(): void {
  router.navigate('/editor/sources/new')
}

export function SourcesTab() {
  const sources = useEditorSources()
  return (
    <ResourceScrollView resource={sources} skeleton={<SourceListSkeleton />}>
      {({ items }) => <SourceSections sources={items} />}
    </ResourceScrollView>
  )
}

function SourceSections({ sources }: { sources: EditorSource[] }) {
  if (sources.length === 0) {
    return (
      <EmptyState
        icon="library-outline"
        title={texts.emptyTitle}
        message={texts.emptyMessage}
        action={{ label: texts.addFirst, onPress: openNewSource }}
      />
    )
  }
  const activeSources = sources.filter((source) => source.active)
  const inactiveSources = sources.filter((source) => !source.active)
  return (
    <>
      <WorkingSourcesCard activeSources={activeSources} />
      {activeSources.length > 0 && <SourceHealthRows sources={activeSources} />}
      {inactiveSources.length > 0 && (
        <>
          <SectionLabel>{texts.inactiveSection}</SectionLabel>
          <SourceHealthRows sources={inactiveSources} />
        </>
      )}
    </>
  )
}
