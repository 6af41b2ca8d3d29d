import { createEnvironment } from '../../tests/support/environment'
import { buildErrorReply } from '../../tests/support/fakeAdapter'
import { launchStore } from '../../tests/support/launchStore'
import { api } from './api'
import {
  selectEditorSessionStatus,
  selectIsEditor,
  signInEditor,
  signOutEditor,
} from './editorSessionSlice'

const credentials = { username: 'editor', password: 'password' }
const { readAsEditor } = api.injectEndpoints({
  endpoints: (build) => ({
    readAsEditor: build.query({
      query: () => ({ url: '/editor/sources' }),
      extraOptions: { usesEditorToken: true },
    }),
  }),
}).endpoints

test('only editor endpoints carry the editor token', async () => {
  const environment = await createEnvironment()
  const app = await launchStore(environment)

  await app.dispatch(signInEditor(credentials))
  await app.dispatch(readAsEditor.initiate())
  await app.dispatch(api.endpoints.getSources.initiate())

  expect(environment.server.requests.slice(-3)).toMatchObject([
    { route: 'POST /session/editor', token: null },
    { route: 'GET /editor/sources', token: 'editor-token' },
    { route: 'GET /sources', token: 'token-1' },
  ])
})

test('wrong credentials leave the reader session alone', async () => {
  const environment = await createEnvironment()
  environment.server.setReply('POST /session/editor', buildErrorReply(401, 'invalid_credentials'))
  const app = await launchStore(environment)

  await app.dispatch(signInEditor(credentials))

  expect(selectIsEditor(app.getState())).toBe(false)
  expect(environment.server.getRequests('POST /session/anonymous')).toEqual([])
})

test('a launch restores the editor session', async () => {
  const app = await launchStore(await createEnvironment({ isEditor: true }))
  expect(selectIsEditor(app.getState())).toBe(true)
})

test('signing out keeps only the reader token', async () => {
  const environment = await createEnvironment({ isEditor: true })
  const app = await launchStore(environment)

  await app.dispatch(signOutEditor())

  expect([...environment.services.secureStorage.values.keys()]).toEqual(['readerSession'])
})

test.each([
  [401, 'expired', 'unauthorized'],
  [403, 'forbidden', 'forbidden'],
  [503, 'signedIn', 'database_unavailable'],
])('status %d leaves the editor session %s', async (status, expectedStatus, code) => {
  const environment = await createEnvironment({ isEditor: true })
  environment.server.setReply('GET /editor/sources', buildErrorReply(status, code))
  const app = await launchStore(environment)

  await app.dispatch(readAsEditor.initiate())

  expect(selectEditorSessionStatus(app.getState())).toBe(expectedStatus)
})
