import { strings } from '../../i18n/tr'
import type { EditorSource } from '../../lib/api/schema'
import { getSourceHealth } from '../../lib/editor/sourceHealth'
import { countSourcesByBucket } from '../../lib/leaning'
import { Card } from '../Card'
import { HeadingRow } from '../HeadingRow'
import { LeaningBar } from '../LeaningBar'
import { Text } from '../Text'

const texts = strings.editorSources

export function WorkingSourcesCard({ activeSources }: { activeSources: EditorSource[] }) {
  const workingSources = activeSources.filter((source) => getSourceHealth(source) === 'working')
  return (
    <Card>
      <HeadingRow>
        <Text variant="cardTitle" role="heading">
          {texts.working}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          aria-label={texts.workingCountLabel(workingSources.length, activeSources.length)}
        >
          {`${workingSources.length} / ${activeSources.length}`}
        </Text>
      </HeadingRow>
      <LeaningBar counts={countSourcesByBucket(workingSources)} />
      {workingSources.length < activeSources.length && (
        <Text variant="caption" color="textSecondary">
          {texts.skewWarning}
        </Text>
      )}
    </Card>
  )
}
