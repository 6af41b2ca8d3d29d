import { strings } from '../../i18n/tr'
import { toApiError } from '../api/apiError'

export function getErrorMessage(error: unknown): string {
  return strings.errors[toApiError(error).code]
}
