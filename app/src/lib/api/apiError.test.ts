import { AxiosError } from 'axios'
import { isRefusal, toApiError } from './apiError'

function buildResponseError(status, data) {
  return new AxiosError('Request failed', undefined, undefined, null, { status, data })
}

test.each([
  [AxiosError.ERR_NETWORK, 'offline'],
  [AxiosError.ECONNABORTED, 'timeout'],
  [AxiosError.ETIMEDOUT, 'timeout'],
])('%s becomes %s', (axiosCode, expectedCode) => {
  expect(toApiError(new AxiosError('', axiosCode)).code).toBe(expectedCode)
})

test('an API error becomes a plain object with its details', () => {
  const body = { code: 'duplicate_domain', message: 'Duplicate', details: { domain: ['exists'] } }
  expect(toApiError(buildResponseError(409, body))).toStrictEqual({
    code: 'duplicate_domain',
    status: 409,
    details: { domain: ['exists'] },
  })
})

test('an unknown code becomes internal_error and stays a refusal', () => {
  const error = toApiError(buildResponseError(409, { code: 'new_code', details: {} }))
  expect([error.code, isRefusal(error)]).toEqual(['internal_error', true])
})

test("a proxy's 403 page is not a refusal", () => {
  expect(isRefusal(toApiError(buildResponseError(403, '<h1>Forbidden</h1>')))).toBe(false)
})
