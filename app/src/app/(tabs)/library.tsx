import { useState } from 'react'
import { OfflineBanner } from '../../components/Banner'
import { TabHeader } from '../../components/Header'
import { RecentList } from '../../components/library/RecentList'
import { SavedList } from '../../components/library/SavedList'
import { Screen } from '../../components/Screen'
import { SegmentedControl } from '../../components/SegmentedControl'
import { Toolbar } from '../../components/Toolbar'
import { strings } from '../../i18n/tr'
import { useAppSelector } from '../../store/hooks'
import { selectIsOffline } from '../../store/statusSlice'

const SEGMENTS = [
  { value: 'saved', label: strings.library.saved.title },
  { value: 'recent', label: strings.library.recent.title },
] as const

export default function LibraryScreen() {
  const isOffline = useAppSelector(selectIsOffline)
  const [segment, setSegment] = useState<'saved' | 'recent'>('saved')
  return (
    <Screen>
      <TabHeader title={strings.tabs.library} />
      <Toolbar>
        <SegmentedControl
          label={strings.library.segmentsLabel}
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
        {isOffline && <OfflineBanner message={strings.library.offline} />}
      </Toolbar>
      {segment === 'saved' ? <SavedList /> : <RecentList />}
    </Screen>
  )
}
