import type { ReactNode } from 'react'
import { useFormState } from 'react-hook-form'
import { strings } from '../../i18n/tr'
import { useCloseOnSuccess } from '../../lib/useCloseOnSuccess'
import { ErrorBanner } from '../Banner'
import { Button } from '../Button'
import { FormContainer } from '../FormContainer'
import { UnsavedChangesGuard } from '../UnsavedChangesGuard'
import { useFormDraft } from './FormDrafts'

interface EditorFormProps {
  /** Identifies the edited record. */
  draftKey: string
  /** Reports a failure with `setError`; the screen closes otherwise. */
  onSubmit: () => Promise<void>
  children: ReactNode
}

/** The save button, root error and closing rules of the form in the enclosing FormProvider. */
export function EditorForm({ draftKey, onSubmit, children }: EditorFormProps) {
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = useFormState()
  const hasChanges = isDirty && !isSubmitSuccessful
  const requestError = errors.root?.message
  useFormDraft(draftKey, hasChanges)
  useCloseOnSuccess(isSubmitSuccessful)

  return (
    <>
      <FormContainer
        footer={
          <>
            {requestError ? <ErrorBanner message={requestError} /> : null}
            <Button
              label={strings.actions.save}
              busy={isSubmitting}
              onPress={() => void onSubmit()}
            />
          </>
        }
      >
        {children}
      </FormContainer>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </>
  )
}
