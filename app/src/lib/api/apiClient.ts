import { AxiosError, create, type AxiosRequestConfig } from 'axios'
import type { Services } from '../services/types'
import { toApiError } from './apiError'
import { createReaderSession } from './readerSession'
import type { Session } from './schema'

const REQUEST_TIMEOUT_MS = 10_000
const EDITOR_TOKEN_KEY = 'editorToken'
const PENDING_DELETION_TOKEN_KEY = 'pendingDeletionToken'

export type ApiRequest = Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'>
export type ApiClient = ReturnType<typeof createApiClient>

interface ApiClientOptions extends Pick<Services, 'apiBaseUrl' | 'httpAdapter' | 'secureStorage'> {
  onReachabilityResult: (isReachable: boolean) => void
}

/** A request resolves to its response body; `toApiError` reads a failure. */
export function createApiClient(options: ApiClientOptions) {
  const { apiBaseUrl, httpAdapter, secureStorage, onReachabilityResult } = options
  const http = create({ baseURL: apiBaseUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS })
  let abortController = new AbortController()

  const readerSession = createReaderSession(secureStorage, async () => {
    // Deleting first guarantees that a second reset never overwrites pendingDeletionToken.
    await deletePendingProfile()
    return sendRequest<Session>({ method: 'POST', url: '/session/anonymous' })
  })

  async function sendRequest<Body>(request: ApiRequest, token?: string | null): Promise<Body> {
    const headers = token ? { Authorization: `Bearer ${token}` } : {}
    const startTimeMs = Date.now()
    try {
      const response = await http.request<Body>({
        ...request,
        headers,
        signal: abortController.signal,
      })
      // The API sends JSON or nothing, so text is from a captive portal or a proxy.
      if (typeof response.data === 'string' && response.data !== '') {
        throw new AxiosError('The response body is not JSON', AxiosError.ERR_NETWORK)
      }
      onReachabilityResult(true)
      return response.data
    } catch (error) {
      const { code } = toApiError(error)
      // React Native on Android reports an expired `timeout` as a network error.
      if (code === 'offline' && Date.now() - startTimeMs >= REQUEST_TIMEOUT_MS) {
        throw new AxiosError(`No response in ${REQUEST_TIMEOUT_MS} ms`, AxiosError.ETIMEDOUT)
      }
      if (code !== 'timeout') onReachabilityResult(code !== 'offline')
      throw error
    }
  }

  /** Retries once with a new session after a 401. `beforeSend` runs before each attempt. */
  async function sendReaderRequest<Body>(
    request: ApiRequest,
    beforeSend?: () => Promise<void>,
  ): Promise<Body> {
    async function sendAttempt({ token }: Session): Promise<Body> {
      await beforeSend?.()
      return sendRequest(request, token)
    }

    const { signal } = abortController
    const session = await readerSession.getSession()
    try {
      return await sendAttempt(session)
    } catch (error) {
      if (toApiError(error).status !== 401 || signal.aborted) throw error
      return sendAttempt(await readerSession.renewSession(session))
    }
  }

  async function sendEditorRequest<Body>(request: ApiRequest): Promise<Body> {
    return sendRequest(request, await secureStorage.getItem(EDITOR_TOKEN_KEY))
  }

  /** Aborts every request and keeps the reader token only for `deletePendingProfile`. */
  async function scheduleProfileDeletion(): Promise<void> {
    abortController.abort()
    try {
      const session = await readerSession.readStoredSession()
      if (session) await secureStorage.setItem(PENDING_DELETION_TOKEN_KEY, session.token)
      await discardSessions()
    } finally {
      abortController = new AbortController()
    }
  }

  async function deletePendingProfile(): Promise<void> {
    const token = await secureStorage.getItem(PENDING_DELETION_TOKEN_KEY)
    if (token === null) return
    try {
      await sendRequest({ method: 'DELETE', url: '/profile' }, token)
    } catch (error) {
      if (toApiError(error).status !== 401) throw error
    }
    await secureStorage.removeItem(PENDING_DELETION_TOKEN_KEY)
  }

  async function discardSessions(): Promise<void> {
    await secureStorage.removeItem(EDITOR_TOKEN_KEY)
    await readerSession.discardSession()
  }

  return {
    sendRequest,
    sendReaderRequest,
    sendEditorRequest,
    getReaderSession: readerSession.getSession,
    hasEditorToken: async () => (await secureStorage.getItem(EDITOR_TOKEN_KEY)) !== null,
    storeEditorToken: (token: string) => secureStorage.setItem(EDITOR_TOKEN_KEY, token),
    discardEditorToken: () => secureStorage.removeItem(EDITOR_TOKEN_KEY),
    discardSessions,
    scheduleProfileDeletion,
    deletePendingProfile,
  }
}
