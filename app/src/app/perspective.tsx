import { ScrollView } from 'react-native'
import { StackHeader } from '../components/Header'
import { PerspectiveSkeleton } from '../components/perspective/PerspectiveSkeleton'
import { ReadingAnalysis } from '../components/perspective/ReadingAnalysis'
import { ThresholdProgress } from '../components/perspective/ThresholdProgress'
import { ResourceView } from '../components/ResourceView'
import { Screen, useContentStyle } from '../components/Screen'
import { ThemedRefreshControl } from '../components/ThemedRefreshControl'
import { strings } from '../i18n/tr'
import { usePerspective } from '../store/resourceHooks'

export default function PerspectiveScreen() {
  const perspective = usePerspective()
  return (
    <Screen>
      <StackHeader title={strings.perspective.title} />
      <ScrollView
        contentContainerStyle={useContentStyle()}
        refreshControl={
          <ThemedRefreshControl
            refreshing={perspective.isRefreshing}
            onRefresh={perspective.refresh}
          />
        }
      >
        <ResourceView resource={perspective} skeleton={<PerspectiveSkeleton />}>
          {({ analysis, openCount }) =>
            analysis ? (
              <ReadingAnalysis analysis={analysis} openCount={openCount} />
            ) : (
              <ThresholdProgress openCount={openCount} />
            )
          }
        </ResourceView>
      </ScrollView>
    </Screen>
  )
}
