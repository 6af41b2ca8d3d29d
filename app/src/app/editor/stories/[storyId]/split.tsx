import { useLocalSearchParams } from 'expo-router'
import { ResourceScreen } from '../../../../components/editor/ResourceScreen'
import { SplitPicker } from '../../../../components/editor/SplitPicker'
import { strings } from '../../../../i18n/tr'
import { useEditorStory } from '../../../../store/editorHooks'

export default function SplitStoryScreen() {
  const { storyId } = useLocalSearchParams<{ storyId: string }>()
  return (
    <ResourceScreen title={strings.storySplit.title} resource={useEditorStory(storyId)}>
      {(story) => <SplitPicker key={storyId} story={story} />}
    </ResourceScreen>
  )
}
