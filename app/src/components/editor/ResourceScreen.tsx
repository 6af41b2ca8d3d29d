import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import type { Resource } from '../../store/resource'
import { ErrorState } from '../ErrorState'
import { StackHeader } from '../Header'
import { RowListSkeleton } from '../RowListSkeleton'
import { Screen, useContentStyle } from '../Screen'

interface ResourceScreenProps<Data> {
  title: string
  resource: Resource<Data>
  children: (data: Data) => ReactNode
}

/** A stack screen whose content needs `resource` and brings its own scroll view. */
export function ResourceScreen<Data>({ title, resource, children }: ResourceScreenProps<Data>) {
  const contentStyle = useContentStyle()
  const { data, error, refresh } = resource
  return (
    <Screen>
      <StackHeader title={title} />
      {data !== undefined && children(data)}
      {data === undefined && (
        <ScrollView contentContainerStyle={contentStyle}>
          {error ? <ErrorState code={error.code} onRetry={refresh} /> : <RowListSkeleton />}
        </ScrollView>
      )}
    </Screen>
  )
}
