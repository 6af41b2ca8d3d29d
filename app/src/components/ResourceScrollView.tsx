import { ScrollView } from 'react-native'
import { ResourceView, type ResourceViewProps } from './ResourceView'
import { useContentStyle } from './Screen'
import { ThemedRefreshControl } from './ThemedRefreshControl'

/** A screen's scrolling content for one resource, with pull to refresh. */
export function ResourceScrollView<Data>(props: ResourceViewProps<Data>) {
  const { isRefreshing, refresh } = props.resource
  return (
    <ScrollView
      testID="resource-scroll-view"
      contentContainerStyle={useContentStyle()}
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
    >
      <ResourceView {...props} />
    </ScrollView>
  )
}
