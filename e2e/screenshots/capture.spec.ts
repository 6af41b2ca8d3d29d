import path from 'node:path'
import { test } from './fixtures'
import { editorStates } from './states/editor'
import { listStates } from './states/lists'
import { settingsStates } from './states/settings'
import { storyStates } from './states/story'
import { waitForRendering } from './steps'

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots')
const STATES = { ...listStates, ...storyStates, ...settingsStates, ...editorStates }
const COLOR_SCHEMES = ['light', 'dark'] as const
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]

test.use({ expectedNetworkError: /net::ERR_INTERNET_DISCONNECTED|status of (401|404|409|503)/ })

for (const [name, state] of Object.entries(STATES)) {
  const { steps, scrollToSubject } = Array.isArray(state) ? { steps: state } : state

  test(name, async ({ page, apiUrl }) => {
    for (const step of steps) await step(page, apiUrl)
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport)
      await waitForRendering(page)
      await scrollToSubject?.(page, apiUrl)
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme })
        await waitForRendering(page)
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${viewport.width}.png`),
          animations: 'disabled',
        })
      }
    }
  })
}
