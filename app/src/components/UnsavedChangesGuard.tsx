import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useState } from 'react'
import { strings } from '../i18n/tr'
import { ConfirmationSheet } from './ConfirmationSheet'

/** Asks before the back button, Android's back or the swipe gesture closes a changed form. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))

  function discardChanges() {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmationSheet
      visible={blockedAction !== null}
      title={strings.unsavedChanges.title}
      message={strings.unsavedChanges.message}
      confirmLabel={strings.unsavedChanges.discard}
      cancelLabel={strings.unsavedChanges.keepEditing}
      destructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
