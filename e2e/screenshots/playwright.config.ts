import { defineConfig } from '@playwright/test'
import { buildBaseConfig } from '../support/baseConfig'

export default defineConfig(buildBaseConfig({ apiPort: 8112, appPort: 8113 }), {
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  timeout: 90_000,
  use: {
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
})
