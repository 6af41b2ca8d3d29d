import { AxiosError, isAxiosError } from 'axios'
import { errorCodeValues, type ErrorCode, type ErrorResponse } from './schema'

/** Every failure of a request, as a plain object that the store can hold. */
export interface ApiError {
  code: ErrorCode | 'offline' | 'timeout'
  /** The HTTP status of an error that the API sent; null for any other failure. */
  status: number | null
  details: ErrorResponse['details'] | null
}

const ABORT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT, AxiosError.ERR_CANCELED]
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429]

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'details' in error
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error
  const unexpectedError: ApiError = { code: 'internal_error', status: null, details: null }
  if (!isAxiosError<ErrorResponse | null>(error)) return unexpectedError
  if (!error.response) {
    const isAborted = ABORT_CODES.some((code) => code === error.code)
    return { code: isAborted ? 'timeout' : 'offline', status: null, details: null }
  }

  const { status, data } = error.response
  // The status of a proxy's error page says nothing about the token or the request.
  if (!data?.code) return unexpectedError
  // A newer server can send a code for which this build has no text.
  const code = errorCodeValues.includes(data.code) ? data.code : unexpectedError.code
  return { code, status, details: data.details }
}

/** Whether the API refused the request itself, so that a retry cannot succeed. */
export function isRefusal({ status }: ApiError): boolean {
  return status !== null && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
}
