import { test as playwrightTest, expect, type BrowserContext } from '@playwright/test'
import { TestServer } from './TestServer'

interface TestFixtures {
  /** Matches the network errors that the test causes on purpose. */
  expectedNetworkError: RegExp | null
  /** Fails the test if a page of `context` logs a warning or an error, or throws. */
  monitorConsole: (context: BrowserContext) => void
}

interface WorkerFixtures {
  apiUrl: string
  server: TestServer
}

export const baseTest = playwrightTest.extend<TestFixtures, WorkerFixtures>({
  apiUrl: ['', { option: true, scope: 'worker' }],

  server: [
    async ({ playwright, apiUrl }, provide) => {
      const api = await playwright.request.newContext({ baseURL: apiUrl, failOnStatusCode: true })
      await provide(new TestServer(api))
      await api.dispose()
    },
    { scope: 'worker' },
  ],

  expectedNetworkError: [null, { option: true }],

  monitorConsole: async ({ expectedNetworkError }, provide) => {
    const messages: string[] = []
    await provide((context) => {
      context.on('weberror', (webError) => messages.push(String(webError.error().stack)))
      context.on('console', (message) => {
        if (!['warning', 'error'].includes(message.type())) return
        messages.push(`${message.text()} (${message.location().url})`)
      })
    })
    const unexpectedMessages = messages.filter((message) => !expectedNetworkError?.test(message))
    expect(unexpectedMessages, 'browser console warnings and errors').toEqual([])
  },

  context: async ({ context, monitorConsole }, provide) => {
    monitorConsole(context)
    await provide(context)
  },
})
