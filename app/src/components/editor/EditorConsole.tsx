import { makeStyles } from '@rneui/themed'
import { useState } from 'react'
import { View } from 'react-native'
import { strings } from '../../i18n/tr'
import { StackHeader } from '../Header'
import { IconButton } from '../IconButton'
import { SegmentedControl } from '../SegmentedControl'
import { SignOutButton } from './SignOutButton'
import { openNewSource, SourcesTab } from './SourcesTab'
import { StoriesTab } from './StoriesTab'

const texts = strings.editorConsole

const TABS = [
  { value: 'stories', label: texts.stories },
  { value: 'sources', label: texts.sources },
] as const

export function EditorConsole() {
  const styles = useStyles()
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
      <View style={styles.tabs}>
        <SegmentedControl label={texts.sections} options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'stories' ? <StoriesTab /> : <SourcesTab />}
    </>
  )
}

const useStyles = makeStyles(({ spacing }) => ({
  tabs: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}))
