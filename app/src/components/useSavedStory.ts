import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { strings } from '../i18n/tr'
import type { StoryCard } from '../lib/api/schema'
import { useAppDispatch, useAppSelector } from '../store/hooks'
import { restoreSavedStory, saveStory, unsaveStory } from '../store/libraryThunks'
import { selectSavedStoriesById } from '../store/savedSlice'
import { useSnackbar } from './Snackbar'

/** A story's saved state, and the actions that change it and confirm the change in a snackbar. */
export function useSavedStory(story: StoryCard) {
  const dispatch = useAppDispatch()
  const showSnackbar = useSnackbar()
  const savedItem = useAppSelector((state) => selectSavedStoriesById(state).get(story.id))

  function addToSaved(): void {
    if (!dispatch(saveStory(story))) return
    void notificationAsync(NotificationFeedbackType.Success)
    showSnackbar({
      message: strings.saveButton.saved,
      // Undoing a repeated save would delete the earlier one.
      onUndo: savedItem ? undefined : () => dispatch(unsaveStory(story.id)),
    })
  }

  function removeFromSaved(): void {
    if (!savedItem) return
    dispatch(unsaveStory(story.id))
    showSnackbar({
      message: strings.saveButton.unsaved,
      onUndo: () => dispatch(restoreSavedStory(savedItem)),
    })
  }

  return { isSaved: savedItem !== undefined, addToSaved, removeFromSaved }
}
