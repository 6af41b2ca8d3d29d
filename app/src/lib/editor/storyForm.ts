import { z } from 'zod'
import { strings } from '../../i18n/tr'
import { categoryValues, type StoryEdit } from '../api/schema'

const MAX_HEADLINE_LENGTH = 300

const messages = strings.storyForm.errors

export const storyFormSchema = z.object({
  headline: z
    .string()
    // The field is multiline, so pasted text can hold line breaks.
    .overwrite((headline) => headline.replace(/\s+/g, ' ').trim())
    .min(1, messages.headline)
    .max(MAX_HEADLINE_LENGTH, messages.tooLong(MAX_HEADLINE_LENGTH)),
  category: z.enum(categoryValues),
})

type StoryFormValues = z.infer<typeof storyFormSchema>

/** The server locks each value that it receives, so unchanged ones are left out. Null if all are. */
export function toStoryEdit(
  values: StoryFormValues,
  initialValues: StoryFormValues,
): StoryEdit | null {
  const headline = values.headline === initialValues.headline ? undefined : values.headline
  const category = values.category === initialValues.category ? undefined : values.category
  return headline || category ? { headline, category } : null
}
