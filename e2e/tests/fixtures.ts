import type { BrowserContext, Page } from '@playwright/test'
import { baseTest } from '../support/baseFixtures'
import { openEditorConsole } from '../support/editorActions'
import { completeOnboarding } from '../support/readerActions'
import { RssServer } from '../support/RssServer'

interface Fixtures {
  emptyDatabase: undefined
  rssServer: RssServer
  /** Opens another phone, with its own storage. */
  openDevice: () => Promise<Page>
  /** Opens another phone, and on it the editor console. */
  openEditorDevice: () => Promise<Page>
}

export const test = baseTest.extend<Fixtures>({
  emptyDatabase: [
    async ({ server }, provide) => {
      await server.deleteData()
      await provide(undefined)
    },
    { auto: true },
  ],

  rssServer: async ({ server }, provide) => {
    const rssServer = new RssServer(server)
    await rssServer.start()
    await provide(rssServer)
    await rssServer.stop()
  },

  openDevice: async ({ browser, monitorConsole }, provide) => {
    const contexts: BrowserContext[] = []
    await provide(async () => {
      const context = await browser.newContext()
      contexts.push(context)
      monitorConsole(context)
      return context.newPage()
    })
    await Promise.all(contexts.map((context) => context.close()))
  },

  openEditorDevice: ({ openDevice }, provide) =>
    provide(async () => {
      const page = await openDevice()
      await completeOnboarding(page)
      await openEditorConsole(page)
      return page
    }),
})
