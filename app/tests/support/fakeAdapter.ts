import { AxiosError, type AxiosAdapter } from 'axios'
import type { ErrorCode } from '../../src/lib/api/schema'

export interface FakeRequest {
  /** The method and the path, such as `PUT /saved/story-1`. */
  route: string
  /** The second path segment: the id or slug of `/stories/:id` and its like. */
  id: string
  params: Record<string, string>
  body: Record<string, unknown>
  token: string | null
}

class ErrorReply {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

/** The reply for a request that exceeds the client's timeout. */
export const TIMEOUT_REPLY = Symbol('timeout')

export function buildErrorReply(status: number, code: ErrorCode, details = {}) {
  return new ErrorReply(status, { code, message: code, details })
}

function matchesRoute(pattern: string, request: FakeRequest): boolean {
  return new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`).test(request.route)
}

/** An axios adapter that answers by route pattern, such as `GET /stories/:id`. */
export class FakeAdapter {
  isReachable = true
  /** Every request that arrived, oldest first. */
  readonly requests: FakeRequest[] = []
  private readonly handlers = []
  private readonly delays = []

  /** Sets the reply: a body, an error reply, `TIMEOUT_REPLY` or a function of the request. */
  setReply(pattern: string, reply: unknown): void {
    this.handlers.unshift({ pattern, reply, remainingCount: Infinity })
  }

  setReplyOnce(pattern: string, reply: unknown): void {
    this.handlers.unshift({ pattern, reply, remainingCount: 1 })
  }

  /** Computes the next matching reply on arrival, but sends it when the result is called. */
  delayNextReply(pattern: string): () => void {
    let sendReply
    const promise = new Promise((resolve) => (sendReply = resolve))
    this.delays.push({ pattern, promise, remainingCount: 1 })
    return sendReply
  }

  getRequests(pattern: string): FakeRequest[] {
    return this.requests.filter((request) => matchesRoute(pattern, request))
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    const request: FakeRequest = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      id: config.url.split('/')[2],
      params: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      token: config.headers.Authorization?.toString().replace('Bearer ', '') ?? null,
    }
    this.requests.push(request)
    const delay = this.consumeMatch(this.delays, request)
    const reply = await this.computeReply(request)
    await delay?.promise

    if (reply === TIMEOUT_REPLY) throw new AxiosError('timeout', AxiosError.ECONNABORTED, config)
    const response = { status: 200, statusText: '', headers: {}, config }
    if (reply instanceof ErrorReply) {
      throw new AxiosError('Request failed', undefined, config, null, { ...response, ...reply })
    }
    // A copy, because the store freezes what it receives.
    return { ...response, data: JSON.parse(JSON.stringify(reply ?? '')) }
  }

  protected computeReply(request: FakeRequest): unknown {
    const handler = this.consumeMatch(this.handlers, request)
    if (!handler) return buildErrorReply(404, 'not_found')
    return typeof handler.reply === 'function' ? handler.reply(request) : handler.reply
  }

  private consumeMatch(entries, request: FakeRequest) {
    const match = entries.find(
      (entry) => entry.remainingCount > 0 && matchesRoute(entry.pattern, request),
    )
    if (match) match.remainingCount -= 1
    return match
  }
}
