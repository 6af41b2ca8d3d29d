import { strings } from '../../i18n/tr'
import { useSources } from '../../store/resourceHooks'
import { Card } from '../Card'
import { EmptyState } from '../EmptyState'
import { ResourceScrollView } from '../ResourceScrollView'
import { RowListSkeleton } from '../RowListSkeleton'
import { Skeleton } from '../Skeleton'
import { SourcesByBucket } from './SourcesByBucket'

export function SourceDirectory() {
  const sources = useSources()
  const { empty } = strings.sourceDirectory
  return (
    <ResourceScrollView resource={sources} skeleton={<SourceDirectorySkeleton />}>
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

function SourceDirectorySkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="55%" height={22} />
        <Skeleton height={18} />
        <Skeleton height={18} />
        <Skeleton width="75%" height={18} />
      </Card>
      <RowListSkeleton rowCount={6} />
    </>
  )
}
