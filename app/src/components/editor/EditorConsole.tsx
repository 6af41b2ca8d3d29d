import { useState } from 'react'
import { strings } from '../../i18n/tr'
import { StackHeader } from '../Header'
import { IconButton } from '../IconButton'
import { SegmentedControl } from '../SegmentedControl'
import { Toolbar } from '../Toolbar'
import { SignOutButton } from './SignOutButton'
import { openNewSource, SourcesTab } from './SourcesTab'
import { StoriesTab } from './StoriesTab'

const texts = strings.editorConsole

const TABS = [
  { value: 'stories', label: texts.stories },
  { value: 'sources', label: texts.sources },
] as const

export function EditorConsole() {
  const [tab, setTab] = useState<'stories' | 'sources'>('stories')
  return (
    <>
      <StackHeader
        title={texts.title}
        actions={
          <>
            {tab === 'sources' && (
              <IconButton icon="add" label={strings.editorSources.add} onPress={openNewSource} />
            )}
            <SignOutButton />
          </>
        }
      />
      <Toolbar>
        <SegmentedControl label={texts.sections} options={TABS} value={tab} onChange={setTab} />
      </Toolbar>
      {tab === 'stories' ? <StoriesTab /> : <SourcesTab />}
    </>
  )
}
