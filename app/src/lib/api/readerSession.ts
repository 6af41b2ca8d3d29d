import type { SecureStorage } from '../services/types'
import type { Session } from './schema'

const READER_SESSION_KEY = 'readerSession'

/** Holds the anonymous session. Concurrent callers share one call of `requestSession`. */
export function createReaderSession(
  secureStorage: SecureStorage,
  requestSession: () => Promise<Session>,
) {
  const rejectedTokens = new Set<string>()
  let sessionPromise: Promise<Session> | null = null

  async function readStoredSession(): Promise<Session | null> {
    const json = await secureStorage.getItem(READER_SESSION_KEY)
    // Only loadSession writes this key.
    return json === null ? null : (JSON.parse(json) as Session)
  }

  async function loadSession(): Promise<Session> {
    try {
      const storedSession = await readStoredSession()
      if (storedSession && !rejectedTokens.has(storedSession.token)) return storedSession
      const session = await requestSession()
      await secureStorage.setItem(READER_SESSION_KEY, JSON.stringify(session))
      return session
    } catch (error) {
      sessionPromise = null
      throw error
    }
  }

  function getSession(): Promise<Session> {
    sessionPromise ??= loadSession()
    return sessionPromise
  }

  function renewSession(rejectedSession: Session): Promise<Session> {
    if (!rejectedTokens.has(rejectedSession.token)) {
      rejectedTokens.add(rejectedSession.token)
      sessionPromise = null
    }
    return getSession()
  }

  async function discardSession(): Promise<void> {
    await secureStorage.removeItem(READER_SESSION_KEY)
    sessionPromise = null
  }

  return { readStoredSession, getSession, renewSession, discardSession }
}
