import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form'
import { strings } from '../../i18n/tr'
import type { StoryCard as Story } from '../../lib/api/schema'
import { CATEGORIES } from '../../lib/categories'
import { getErrorMessage } from '../../lib/editor/errorMessage'
import { storyFormSchema, toStoryEdit } from '../../lib/editor/storyForm'
import { editorApi } from '../../store/editorApi'
import { SectionLabel } from '../SectionLabel'
import { useSnackbar } from '../Snackbar'
import { StoryCard } from '../StoryCard'
import { Text } from '../Text'
import { CategoryPicker } from './CategoryPicker'
import { EditorForm } from './EditorForm'
import { FormTextField } from './FormTextField'

const texts = strings.storyForm

export function StoryForm({ story }: { story: Story }) {
  const showSnackbar = useSnackbar()
  const [editStory] = editorApi.useEditStoryMutation()
  // A reload of `story` must not make an untouched field count as changed.
  const [initialValues] = useState({ headline: story.headline, category: story.category })
  const form = useForm({ resolver: zodResolver(storyFormSchema), defaultValues: initialValues })
  const { control, handleSubmit, setError } = form
  const currentValues = useWatch({ control })

  const submitForm = handleSubmit(async (values) => {
    const edit = toStoryEdit(values, initialValues)
    if (!edit) return
    const { error } = await editStory({ storyId: story.id, ...edit })
    if (error) setError('root', { message: getErrorMessage(error) })
    else showSnackbar({ message: texts.saved })
  })

  return (
    <FormProvider {...form}>
      <EditorForm draftKey={story.id} onSubmit={submitForm}>
        <FormTextField
          control={control}
          name="headline"
          label={texts.headline}
          hint={texts.headlineHint}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
        <SectionLabel>{texts.category}</SectionLabel>
        <Controller
          control={control}
          name="category"
          render={({ field }) => (
            <CategoryPicker
              label={texts.category}
              options={CATEGORIES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <SectionLabel>{texts.preview}</SectionLabel>
        <StoryCard story={{ ...story, ...currentValues }} />
        <Text variant="caption" color="textSecondary">
          {texts.lockNote}
        </Text>
      </EditorForm>
    </FormProvider>
  )
}
