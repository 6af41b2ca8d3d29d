import { useLocalSearchParams } from 'expo-router'
import { MergePicker } from '../../../../components/editor/MergePicker'
import { ResourceScreen } from '../../../../components/editor/ResourceScreen'
import { strings } from '../../../../i18n/tr'
import { useEditorStory } from '../../../../store/editorHooks'

export default function MergeStoryScreen() {
  const { storyId } = useLocalSearchParams<{ storyId: string }>()
  return (
    <ResourceScreen title={strings.storyMerge.title} resource={useEditorStory(storyId)}>
      {(story) => <MergePicker key={storyId} story={story} />}
    </ResourceScreen>
  )
}
