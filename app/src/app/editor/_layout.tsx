import { Stack } from 'expo-router'
import { FormDraftsProvider } from '../../components/editor/FormDrafts'
import { useCloseWhenForbidden } from '../../components/editor/useCloseWhenForbidden'
import { selectIsEditor } from '../../store/editorSessionSlice'
import { useAppSelector } from '../../store/hooks'

export default function EditorLayout() {
  const isEditor = useAppSelector(selectIsEditor)
  useCloseWhenForbidden()
  return (
    <FormDraftsProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isEditor}>
          <Stack.Screen name="index" />
          <Stack.Screen name="sources/new" />
          <Stack.Screen name="sources/[sourceId]" />
          <Stack.Screen name="stories/[storyId]/edit" />
          <Stack.Screen name="stories/[storyId]/merge" />
          <Stack.Screen name="stories/[storyId]/split" />
        </Stack.Protected>
        <Stack.Protected guard={!isEditor}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </FormDraftsProvider>
  )
}
