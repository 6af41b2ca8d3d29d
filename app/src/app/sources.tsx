import { useState } from 'react'
import { StackHeader } from '../components/Header'
import { Screen } from '../components/Screen'
import { SegmentedControl } from '../components/SegmentedControl'
import { MethodExplanation } from '../components/sources/MethodExplanation'
import { SourceDirectory } from '../components/sources/SourceDirectory'
import { Toolbar } from '../components/Toolbar'
import { strings } from '../i18n/tr'

const SEGMENTS = [
  { value: 'sources', label: strings.sourceDirectory.segments.sources },
  { value: 'method', label: strings.sourceDirectory.segments.method },
] as const

export default function SourcesScreen() {
  const [segment, setSegment] = useState<'sources' | 'method'>('sources')
  const { title } = strings.sourceDirectory
  return (
    <Screen>
      <StackHeader title={title} />
      <Toolbar>
        <SegmentedControl label={title} options={SEGMENTS} value={segment} onChange={setSegment} />
      </Toolbar>
      {segment === 'sources' ? <SourceDirectory /> : <MethodExplanation />}
    </Screen>
  )
}
