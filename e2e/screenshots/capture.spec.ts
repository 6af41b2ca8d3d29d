import type { Page } from '@playwright/test'
import path from 'node:path'
import { test } from './fixtures'
import { editorStates } from './states/editor'
import { listStates } from './states/lists'
import { settingsStates } from './states/settings'
import { storyStates } from './states/story'

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots')
const STATES = { ...listStates, ...storyStates, ...settingsStates, ...editorStates }
const COLOR_SCHEMES = ['light', 'dark'] as const
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]

test.use({ expectedNetworkError: /net::ERR_INTERNET_DISCONNECTED|status of (401|404|409|503)/ })

// Playwright resets a reused context's storage and routes, but not its connectivity.
test.beforeEach(({ context }) => context.setOffline(false))

for (const [name, steps] of Object.entries(STATES)) {
  test(name, async ({ page, apiUrl }) => {
    for (const step of steps) await step(page, apiUrl)
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport)
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme })
        await waitForRendering(page)
        await steps.at(-1)?.(page, apiUrl)
        await waitForRendering(page)
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${viewport.width}.png`),
          animations: 'disabled',
        })
      }
    }
  })
}

/** Waits for a frame, the work that it causes, and every font and image. */
async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(resolve))
    await new Promise((resolve) => requestIdleCallback(resolve))
    await document.fonts.ready
    for (const image of document.images) image.loading = 'eager'
    await Promise.allSettled([...document.images].map((image) => image.decode()))
  })
}
