import { useLocalSearchParams } from 'expo-router'
import { ResourceScreen } from '../../../../components/editor/ResourceScreen'
import { StoryForm } from '../../../../components/editor/StoryForm'
import { strings } from '../../../../i18n/tr'
import { useEditorStory } from '../../../../store/editorHooks'

export default function EditStoryScreen() {
  const { storyId } = useLocalSearchParams<{ storyId: string }>()
  return (
    <ResourceScreen title={strings.storyForm.title} resource={useEditorStory(storyId)}>
      {(story) => <StoryForm key={storyId} story={story} />}
    </ResourceScreen>
  )
}
