// Starts the dev server and Expo together. Arguments are passed on to the dev server.
import { concurrently } from 'concurrently'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { networkInterfaces } from 'node:os'

const apiPort = process.env.PORT ?? '8000'
const appPort = process.env.APP_PORT ?? '8081'
const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)

// Expo would ask for another port, but it gets no keyboard input here.
try {
  const probeServer = createServer().listen(appPort)
  await once(probeServer, 'listening')
  probeServer.close()
} catch {
  console.error(`Port ${appPort} is unavailable. Stop the process that uses it, or set APP_PORT.`)
  process.exit(1)
}

console.log(`Browser preview:    http://localhost:${appPort}`)
if (lanInterface) console.log(`Development build:  http://${lanInterface.address}:${appPort}`)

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
