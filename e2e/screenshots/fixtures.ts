import { expect, type BrowserContextOptions } from '@playwright/test'
import { baseTest } from '../support/baseFixtures'
import { completeOnboarding } from '../support/readerActions'

const INTERESTS = ['Gündem', 'Siyaset', 'Ekonomi', 'Dünya', 'Teknoloji', 'Bilim']

interface WorkerFixtures {
  onboardedStorage: BrowserContextOptions['storageState']
}

/** Starts each state past onboarding, once the worker has ingested the sample outlets. */
export const test = baseTest.extend<object, WorkerFixtures>({
  onboardedStorage: [
    async ({ browser, server }, provide, { project }) => {
      const session = await server.createReaderSession()
      await expect.poll(() => server.fetchJson('/radar', session)).toHaveProperty('items.0')
      const page = await browser.newPage({ baseURL: project.use.baseURL })
      await completeOnboarding(page, { interests: INTERESTS })
      const storage = await page.context().storageState()
      await page.close()
      // Without the session and the cached feed, each state has its own profile on the server.
      for (const origin of storage.origins) {
        origin.localStorage = origin.localStorage.filter(({ name }) => name === 'persist:profile')
      }
      await provide(storage)
    },
    { scope: 'worker' },
  ],

  storageState: ({ onboardedStorage }, provide) => provide(onboardedStorage),
})
