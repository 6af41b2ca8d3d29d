// Starts the dev server and Expo together. Arguments are passed on to the dev server.
import { concurrently } from 'concurrently'
import { networkInterfaces } from 'node:os'

const apiPort = process.env.PORT ?? '8000'
const appPort = process.env.APP_PORT ?? '8081'
const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)

console.log(`Browser preview:    http://localhost:${appPort}`)
if (lanInterface) console.log(`Development build:  http://${lanInterface.address}:${appPort}`)
console.log(`API:                http://localhost:${apiPort}\n`)

const { result } = concurrently(
  [
    {
      name: 'server',
      prefixColor: 'cyan',
      command: ['npm run --silent dev:server --', ...process.argv.slice(2)].join(' '),
    },
    {
      name: 'app',
      prefixColor: 'magenta',
      cwd: 'dev/app',
      command: `expo start --offline --port ${appPort}`,
      env: { EXPO_PUBLIC_API_PORT: apiPort, EXPO_NO_TELEMETRY: '1' },
    },
  ],
  { prefix: 'name', killOthersOn: ['success', 'failure'] },
)

// The command that failed has already printed its reason.
result.catch(() => {
  process.exitCode = 1
})
