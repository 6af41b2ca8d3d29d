import { defineConfig } from '@playwright/test'
import { buildBaseConfig } from './support/baseConfig'

export default defineConfig(buildBaseConfig({ apiPort: 8110, appPort: 8111 }), {
  testDir: 'tests',
  outputDir: '../test-results/e2e',
  // The tests share one database, and each starts by emptying it.
  workers: 1,
})
