import { makeStyles } from '@rneui/themed'
import { useState } from 'react'
import { View } from 'react-native'
import { StackHeader } from '../components/Header'
import { Screen } from '../components/Screen'
import { SegmentedControl } from '../components/SegmentedControl'
import { MethodExplanation } from '../components/sources/MethodExplanation'
import { SourceDirectory } from '../components/sources/SourceDirectory'
import { strings } from '../i18n/tr'

const SEGMENTS = [
  { value: 'sources', label: strings.sourceDirectory.segments.sources },
  { value: 'method', label: strings.sourceDirectory.segments.method },
] as const

export default function SourcesScreen() {
  const styles = useStyles()
  const [segment, setSegment] = useState<'sources' | 'method'>('sources')
  const { title } = strings.sourceDirectory
  return (
    <Screen>
      <StackHeader title={title} />
      <View style={styles.segments}>
        <SegmentedControl label={title} options={SEGMENTS} value={segment} onChange={setSegment} />
      </View>
      {segment === 'sources' ? <SourceDirectory /> : <MethodExplanation />}
    </Screen>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}))
