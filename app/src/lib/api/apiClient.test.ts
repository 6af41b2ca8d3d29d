import { AxiosError } from 'axios'
import { createFakeServices } from '../../../tests/support/fakeServices'
import { createApiClient } from './apiClient'
import { toApiError } from './apiError'

function createClient(data) {
  const adapter = jest.fn(async (config) => ({ status: 200, headers: {}, config, data }))
  const client = createApiClient({
    ...createFakeServices(adapter),
    onReachabilityResult: jest.fn(),
  })
  return { adapter, client }
}

test('a request uses the base URL and a timeout of 10 seconds', async () => {
  const { adapter, client } = createClient('{}')

  await client.sendRequest({ url: '/health' })

  expect(adapter.mock.lastCall[0]).toMatchObject({
    baseURL: 'https://api.example',
    timeout: 10_000,
  })
})

test("a captive portal's page counts as offline, not as an accepted request", async () => {
  const { client } = createClient('<html>Wi-Fi</html>')

  const result = await client.sendRequest({ url: '/health' }).catch(toApiError)

  expect(result).toMatchObject({ code: 'offline' })
})

test.each([
  [9_999, 'offline'],
  [10_000, 'timeout'],
])('a network error after %d ms has the code %s', async (durationMs, expectedCode) => {
  jest.useFakeTimers()
  const { adapter, client } = createClient('{}')
  adapter.mockImplementation(async () => {
    jest.advanceTimersByTime(durationMs)
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
  })

  const error = await client.sendRequest({ url: '/health' }).catch(toApiError)

  expect(error.code).toBe(expectedCode)
})
