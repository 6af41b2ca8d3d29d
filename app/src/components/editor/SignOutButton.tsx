import { useState } from 'react'
import { strings } from '../../i18n/tr'
import { signOutEditor } from '../../store/editorSessionSlice'
import { useAppDispatch } from '../../store/hooks'
import { ConfirmationSheet } from '../ConfirmationSheet'
import { IconButton } from '../IconButton'

const texts = strings.editorConsole

export function SignOutButton() {
  const dispatch = useAppDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <IconButton
        icon="log-out-outline"
        label={texts.signOut}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={texts.signOutTitle}
        message={texts.signOutMessage}
        confirmLabel={texts.signOutConfirm}
        onConfirm={() => void dispatch(signOutEditor())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
