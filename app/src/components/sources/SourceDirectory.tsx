import { strings } from '../../i18n/tr'
import { useSources } from '../../store/resourceHooks'
import { EmptyState } from '../EmptyState'
import { ResourceScrollView } from '../ResourceScrollView'
import { SourceListSkeleton } from '../SourceListSkeleton'
import { SourcesByBucket } from './SourcesByBucket'

export function SourceDirectory() {
  const sources = useSources()
  const { empty } = strings.sourceDirectory
  return (
    <ResourceScrollView resource={sources} skeleton={<SourceListSkeleton />}>
      {({ items }) =>
        items.length > 0 ? (
          <SourcesByBucket sources={items} />
        ) : (
          <EmptyState
            icon="library-outline"
            title={empty.title}
            message={empty.message}
            action={{ label: empty.action, onPress: sources.refresh }}
          />
        )
      }
    </ResourceScrollView>
  )
}
