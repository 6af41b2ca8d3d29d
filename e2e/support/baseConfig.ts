import type { PlaywrightTestConfig } from '@playwright/test'
import { mkdirSync } from 'node:fs'
import path from 'node:path'
import which from 'which'

const ROOT_DIRECTORY = path.resolve(__dirname, '../..')
const HOST = '127.0.0.1'
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome']
const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
]
const STEP_TIMEOUT_MS = 20_000
const TEST_TIMEOUT_MS = 240_000
const SERVER_START_TIMEOUT_MS = 600_000

export const TIME_ZONE = 'Europe/Istanbul'

interface Ports {
  apiPort: number
  appPort: number
}

/** A phone-sized Chromium on the web export of dev/app, against a server with a new database. */
export function buildBaseConfig({
  apiPort,
  appPort,
}: Ports): PlaywrightTestConfig<object, { apiUrl: string }> {
  const apiUrl = `http://${HOST}:${apiPort}`
  const appUrl = `http://${HOST}:${appPort}`
  const exportDirectory = `dist/${apiPort}`
  return {
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: TEST_TIMEOUT_MS,
    expect: { timeout: STEP_TIMEOUT_MS },
    use: {
      apiUrl,
      baseURL: appUrl,
      actionTimeout: STEP_TIMEOUT_MS,
      viewport: { width: 390, height: 844 },
      hasTouch: true,
      colorScheme: 'light',
      locale: 'tr-TR',
      timezoneId: TIME_ZONE,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    },
    webServer: [
      {
        name: 'server',
        cwd: ROOT_DIRECTORY,
        command: 'poetry --project server run python dev/server/run_e2e_server.py',
        env: { HOST, PORT: String(apiPort) },
        url: `${apiUrl}/health`,
        timeout: SERVER_START_TIMEOUT_MS,
        gracefulShutdown: { signal: 'SIGTERM', timeout: STEP_TIMEOUT_MS },
      },
      {
        name: 'app',
        cwd: path.join(ROOT_DIRECTORY, 'dev/app'),
        command: [
          `expo export --platform web --no-minify --output-dir ${exportDirectory}`,
          `sirv ${exportDirectory} --single --quiet --host ${HOST} --port ${appPort}`,
        ].join(' && '),
        env: {
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          EXPO_PUBLIC_API_PORT: String(apiPort),
          TMPDIR: createMetroCacheDirectory(apiPort),
          // sirv prefers these variables to its options.
          HOST,
          PORT: String(appPort),
        },
        url: appUrl,
        timeout: SERVER_START_TIMEOUT_MS,
      },
    ],
  }
}

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true })
    if (executablePath) return executablePath
  }
  throw new Error(
    `Chromium was not found as ${commands.join(', ')}. Install it, or set CHROMIUM_PATH to its executable.`,
  )
}

/** Metro caches the inlined EXPO_PUBLIC_API_PORT under TMPDIR, so each port needs its own. */
function createMetroCacheDirectory(apiPort: number): string {
  const directory = path.join(ROOT_DIRECTORY, `node_modules/.cache/e2e-${apiPort}`)
  mkdirSync(directory, { recursive: true })
  return directory
}
