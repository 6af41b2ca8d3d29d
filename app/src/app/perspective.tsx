import { StackHeader } from '../components/Header'
import { PerspectiveSkeleton } from '../components/perspective/PerspectiveSkeleton'
import { ReadingAnalysis } from '../components/perspective/ReadingAnalysis'
import { ThresholdProgress } from '../components/perspective/ThresholdProgress'
import { ResourceScrollView } from '../components/ResourceScrollView'
import { Screen } from '../components/Screen'
import { strings } from '../i18n/tr'
import { usePerspective } from '../store/resourceHooks'

export default function PerspectiveScreen() {
  const perspective = usePerspective()
  return (
    <Screen>
      <StackHeader title={strings.perspective.title} />
      <ResourceScrollView resource={perspective} skeleton={<PerspectiveSkeleton />}>
        {({ analysis, openCount }) =>
          analysis ? (
            <ReadingAnalysis analysis={analysis} openCount={openCount} />
          ) : (
            <ThresholdProgress openCount={openCount} />
          )
        }
      </ResourceScrollView>
    </Screen>
  )
}
