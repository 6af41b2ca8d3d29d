import type { ReactNode } from 'react'
import { strings } from '../i18n/tr'
import { ErrorBanner } from './Banner'
import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

interface ConfirmationSheetProps {
  visible: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onCancel: () => void
  destructive?: boolean
  busy?: boolean
  /** Disables the confirm button. */
  disabled?: boolean
  error?: string
  /** A preview of the result, shown above the message. */
  children?: ReactNode
}

export function ConfirmationSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = strings.actions.cancel,
  onConfirm,
  onCancel,
  destructive,
  busy,
  disabled,
  error,
  children,
}: ConfirmationSheetProps) {
  // A confirmed request cannot be withdrawn, so the sheet stays open to show its result.
  function cancelUnlessBusy() {
    if (!busy) onCancel()
  }

  const footer = (
    <>
      {error ? <ErrorBanner message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        busy={busy}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="text" disabled={busy} onPress={onCancel} />
    </>
  )

  return (
    <Sheet visible={visible} title={title} footer={footer} onClose={cancelUnlessBusy}>
      {children}
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  )
}
