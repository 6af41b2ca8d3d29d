import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useFormContext, type FieldValues } from 'react-hook-form'
import { useStore } from 'react-redux'
import { strings } from '../../i18n/tr'
import { selectEditorSessionStatus } from '../../store/editorSessionSlice'
import type { RootState } from '../../store/types'
import { useSnackbar } from '../Snackbar'

const FormDraftsContext = createContext<Map<string, FieldValues> | null>(null)

export function FormDraftsProvider({ children }: { children: ReactNode }) {
  const [drafts] = useState(() => new Map<string, FieldValues>())
  return <FormDraftsContext value={drafts}>{children}</FormDraftsContext>
}

/** An expired session closes a form without a question, so its values return when it reopens. */
export function useFormDraft(draftKey: string, hasChanges: boolean): void {
  const drafts = use(FormDraftsContext)
  if (!drafts) throw new Error('useFormDraft requires a FormDraftsProvider')
  const store = useStore<RootState>()
  const showSnackbar = useSnackbar()
  const { getValues, reset } = useFormContext()

  const restoreDraft = useEffectEvent(() => {
    const draft = drafts.get(draftKey)
    if (!draft) return
    drafts.delete(draftKey)
    reset(draft, { keepDefaultValues: true })
    showSnackbar({ message: strings.editorConsole.draftRestored })
  })

  const storeDraft = useEffectEvent(() => {
    const isExpired = selectEditorSessionStatus(store.getState()) === 'expired'
    if (isExpired && hasChanges) drafts.set(draftKey, getValues())
  })

  useEffect(() => {
    restoreDraft()
    return () => storeDraft()
  }, [])
}
