import { z } from 'zod'
import { strings } from '../../i18n/tr'
import type { ApiError } from '../api/apiError'
import { categoryValues, type EditorSource, type SourceInput } from '../api/schema'

export const MAX_RSS_FEED_COUNT = 20
const MAX_NAME_LENGTH = 80
const MAX_NOTE_LENGTH = 500
const SCALAR_FIELD_NAMES = ['name', 'domain', 'leaning', 'leaningNote'] as const

const messages = strings.sourceForm.errors

function addMissingScheme(url: string): string {
  return url === '' || /^\w+:\/\//.test(url) ? url : `https://${url}`
}

const rssFeedSchema = z.object({
  // A row with an empty URL is valid, and is left out of the request.
  url: z
    .string()
    .trim()
    .overwrite(addMissingScheme)
    .regex(/^(https?:\/\/\S+)?$/i, messages.rssUrl),
  category: z.enum(categoryValues).nullable(),
})

/** The server parses the domain and the URLs; `getFieldErrors` reports what it refuses. */
export const sourceFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, messages.name)
    .max(MAX_NAME_LENGTH, messages.tooLong(MAX_NAME_LENGTH)),
  domain: z.string().trim().min(1, messages.domain),
  leaning: z.number().nullable(),
  leaningNote: z.string().trim().max(MAX_NOTE_LENGTH, messages.tooLong(MAX_NOTE_LENGTH)),
  active: z.boolean(),
  rssFeeds: z.array(rssFeedSchema).superRefine((rssFeeds, context) => {
    const urls = rssFeeds.map(({ url }) => url)
    urls.forEach((url, index) => {
      if (url === '' || urls.indexOf(url) === index) return
      context.addIssue({ code: 'custom', path: [index, 'url'], message: messages.duplicateRssUrl })
    })
  }),
})

export type SourceFormValues = z.infer<typeof sourceFormSchema>

export const EMPTY_RSS_FEED = { url: '', category: null }

export function toSourceFormValues(source: EditorSource | undefined): SourceFormValues {
  const rssFeeds = source?.rssFeeds.map(({ url, category }) => ({ url, category })) ?? []
  return {
    name: source?.name ?? '',
    domain: source?.domain ?? '',
    leaning: source?.leaning ?? null,
    leaningNote: source?.leaningNote ?? '',
    active: source?.active ?? true,
    rssFeeds: rssFeeds.length > 0 ? rssFeeds : [EMPTY_RSS_FEED],
  }
}

export function toSourceInput(values: SourceFormValues): SourceInput {
  return {
    ...values,
    leaningNote: values.leaningNote || null,
    rssFeeds: values.rssFeeds.filter(({ url }) => url !== ''),
  }
}

interface FieldError {
  name: (typeof SCALAR_FIELD_NAMES)[number] | `rssFeeds.${number}.url`
  message: string
}

/** Maps the server's refusal of `values` to the form's fields. */
export function getFieldErrors(error: ApiError, values: SourceFormValues): FieldError[] {
  if (error.code === 'duplicate_domain') {
    return [{ name: 'domain', message: strings.errors.duplicate_domain }]
  }
  const details = error.details ?? {}
  const scalarErrors = SCALAR_FIELD_NAMES.filter((name) => name in details).map((name) => ({
    name,
    message: messages[name],
  }))
  // The request has no empty rows, so its indexes differ from the form's.
  const rssErrors = values.rssFeeds
    .flatMap(({ url }, formIndex) => (url === '' ? [] : [formIndex]))
    .filter((_, requestIndex) => `rssFeeds.${requestIndex}.url` in details)
    .map((formIndex): FieldError => ({
      name: `rssFeeds.${formIndex}.url`,
      message: messages.rssUrl,
    }))
  return [...scalarErrors, ...rssErrors]
}
