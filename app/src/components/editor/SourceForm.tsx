import { zodResolver } from '@hookform/resolvers/zod'
import { Controller, FormProvider, useForm } from 'react-hook-form'
import { strings } from '../../i18n/tr'
import { toApiError, type ApiError } from '../../lib/api/apiError'
import type { EditorSource } from '../../lib/api/schema'
import {
  getFieldErrors,
  sourceFormSchema,
  toSourceFormValues,
  toSourceInput,
  type SourceFormValues,
} from '../../lib/editor/sourceForm'
import { editorApi } from '../../store/editorApi'
import { RowList } from '../RowList'
import { SectionLabel } from '../SectionLabel'
import { useSnackbar } from '../Snackbar'
import { SwitchRow } from '../SwitchRow'
import { EditorForm } from './EditorForm'
import { FormTextField, URL_INPUT_PROPS } from './FormTextField'
import { LeaningPicker } from './LeaningPicker'
import { RssFeedFields } from './RssFeedFields'

const texts = strings.sourceForm

/** Creates a source if `source` is omitted. */
export function SourceForm({ source }: { source?: EditorSource }) {
  const showSnackbar = useSnackbar()
  const [saveSource] = editorApi.useSaveSourceMutation()
  const form = useForm({
    resolver: zodResolver(sourceFormSchema),
    defaultValues: toSourceFormValues(source),
  })
  const { control, handleSubmit, setError } = form

  function showRequestError(error: ApiError, values: SourceFormValues) {
    const fieldErrors = getFieldErrors(error, values)
    if (fieldErrors.length === 0) setError('root', { message: strings.errors[error.code] })
    fieldErrors.forEach(({ name, message }, index) =>
      setError(name, { message }, { shouldFocus: index === 0 }),
    )
  }

  const submitForm = handleSubmit(async (values) => {
    const { error } = await saveSource({ sourceId: source?.id, ...toSourceInput(values) })
    if (error) showRequestError(toApiError(error), values)
    else showSnackbar({ message: source ? texts.updated(values.name) : texts.created(values.name) })
  })

  return (
    <FormProvider {...form}>
      <EditorForm draftKey={source?.id ?? 'newSource'} onSubmit={submitForm}>
        {source && (
          <Controller
            control={control}
            name="active"
            render={({ field }) => (
              <RowList>
                <SwitchRow
                  icon="power-outline"
                  title={texts.active}
                  subtitle={field.value ? texts.activeHint : texts.inactiveHint}
                  value={field.value}
                  onValueChange={field.onChange}
                />
              </RowList>
            )}
          />
        )}
        <FormTextField control={control} name="name" label={texts.name} autoCapitalize="words" />
        <FormTextField
          control={control}
          name="domain"
          label={texts.domain}
          placeholder={texts.domainPlaceholder}
          hint={texts.domainHint}
          {...URL_INPUT_PROPS}
        />

        <SectionLabel>{texts.rssFeeds}</SectionLabel>
        <RssFeedFields control={control} polledRssFeeds={source?.active ? source.rssFeeds : []} />

        <SectionLabel>{texts.leaning}</SectionLabel>
        <Controller
          control={control}
          name="leaning"
          render={({ field }) => <LeaningPicker value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={control}
          name="leaningNote"
          label={texts.note}
          hint={texts.noteHint}
          multiline
        />
      </EditorForm>
    </FormProvider>
  )
}
