import { act, screen } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { createPushGateway } from '../src/lib/services/pushGateway'
import { buildStoryCards } from './support/builders'
import { advanceTime, createEnvironment } from './support/environment'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}))

function buildResponse(storyId) {
  return { notification: { request: { identifier: storyId, content: { data: { storyId } } } } }
}

/** Uses the production `onOpen`, so that taps arrive as expo-notifications reports them. */
async function createPushEnvironment() {
  const environment = await createEnvironment({ stories: buildStoryCards(2) })
  environment.services.pushGateway.onOpen = createPushGateway().onOpen
  return environment
}

async function tapNotification(storyId) {
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
  act(() => listener(buildResponse(storyId)))
  await advanceTime()
}

test('a tap in the foreground opens the story above the current tab', async () => {
  const app = await renderApp(await createPushEnvironment(), '/explore')

  await tapNotification('story-2')
  expect(app.getPathname()).toBe('/story/story-2')

  await pressElement('button', 'Geri')
  expect(app.getPathname()).toBe('/explore')
})

test('a tap in the background opens the story above the tabs when the app resumes', async () => {
  const environment = await createPushEnvironment()
  const app = await renderApp(environment, '/')
  await environment.suspendApp()

  await tapNotification('story-2')
  await environment.resumeApp()
  expect(app.getPathname()).toBe('/story/story-2')

  await pressElement('button', 'Geri')
  expect(app.getPathname()).toBe('/')
})

test('a tap that launches the app opens the story above the tabs', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('story-2'))

  const app = await renderApp(await createPushEnvironment(), '/')

  const stackRoutes = app.getRouterState().routes[0].state.routes
  expect(stackRoutes.map(({ name }) => name)).toEqual(['(tabs)', 'story/[storyId]'])
  expect(app.getPathname()).toBe('/story/story-2')
})

test('a tap keeps the story that was open underneath', async () => {
  const app = await renderApp(await createPushEnvironment(), '/story/story-1')

  await tapNotification('story-2')
  await pressElement('button', 'Geri')

  expect(app.getPathname()).toBe('/story/story-1')
})

test('an open sheet does not cover the story', async () => {
  await renderApp(await createPushEnvironment(), '/settings')
  await pressElement('button', 'Verilerimi sıfırla')

  await tapNotification('story-2')

  expect(
    screen.queryByText('Verilerin sıfırlansın mı?', { includeHiddenElements: true }),
  ).toBeNull()
})

test('a tap is counted in the analytics', async () => {
  const environment = await createPushEnvironment()
  await renderApp(environment, '/')

  await tapNotification('story-2')

  const eventNames = environment.server.getRequests('POST /analytics').map(({ body }) => body.name)
  expect(eventNames).toContain('notification_opened')
})
