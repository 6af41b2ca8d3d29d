import { ScrollView } from 'react-native'
import { strings } from '../../i18n/tr'
import { useSources } from '../../store/resourceHooks'
import { Card } from '../Card'
import { EmptyState } from '../EmptyState'
import { ResourceView } from '../ResourceView'
import { RowListSkeleton } from '../RowListSkeleton'
import { useContentStyle } from '../Screen'
import { Skeleton } from '../Skeleton'
import { ThemedRefreshControl } from '../ThemedRefreshControl'
import { SourcesByBucket } from './SourcesByBucket'

export function SourceDirectory() {
  const sources = useSources()
  const { empty } = strings.sourceDirectory
  return (
    <ScrollView
      refreshControl={
        <ThemedRefreshControl refreshing={sources.isRefreshing} onRefresh={sources.refresh} />
      }
      contentContainerStyle={useContentStyle()}
    >
      <ResourceView resource={sources} skeleton={<SourceDirectorySkeleton />}>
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
      </ResourceView>
    </ScrollView>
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
