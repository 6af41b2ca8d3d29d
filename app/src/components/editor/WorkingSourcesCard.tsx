import { makeStyles } from '@rneui/themed'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import type { EditorSource } from '../../lib/api/schema'
import { countSourcesByBucket, getSourceHealth } from '../../lib/editor/sourceHealth'
import { Card } from '../Card'
import { LeaningBar } from '../LeaningBar'
import { Text } from '../Text'

const texts = strings.editorSources

export function WorkingSourcesCard({ activeSources }: { activeSources: EditorSource[] }) {
  const styles = useStyles()
  const workingSources = activeSources.filter((source) => getSourceHealth(source) === 'working')
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="cardTitle" role="heading" style={styles.title}>
          {texts.working}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          aria-label={texts.workingCountLabel(workingSources.length, activeSources.length)}
        >
          {`${workingSources.length} / ${activeSources.length}`}
        </Text>
      </View>
      <LeaningBar counts={countSourcesByBucket(workingSources)} />
      {workingSources.length < activeSources.length && (
        <Text variant="caption" color="textSecondary">
          {texts.skewWarning}
        </Text>
      )}
    </Card>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}))
