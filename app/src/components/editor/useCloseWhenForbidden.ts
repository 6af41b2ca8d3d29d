import { useNavigation } from 'expo-router'
import { useEffect } from 'react'
import { strings } from '../../i18n/tr'
import { selectEditorSessionStatus, signOutEditor } from '../../store/editorSessionSlice'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { useSnackbar } from '../Snackbar'

/** Call it in the console's layout, whose navigation object pops the console as a whole. */
export function useCloseWhenForbidden(): void {
  const isForbidden = useAppSelector(selectEditorSessionStatus) === 'forbidden'
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showSnackbar = useSnackbar()

  useEffect(() => {
    if (!isForbidden) return
    navigation.goBack()
    showSnackbar({ message: strings.editorConsole.forbidden })
    // Clears the status, so that the sign-in screen can be opened again.
    void dispatch(signOutEditor())
  }, [dispatch, isForbidden, navigation, showSnackbar])
}
