import { buildTag } from '../../tests/support/builders'
import { createEnvironment } from '../../tests/support/environment'
import { launchStore } from '../../tests/support/launchStore'
import { selectFollowedTags, selectSettings } from './profileSlice'
import { enableNotifications, toggleTagFollow } from './profileThunks'
import { selectPushPermission, selectRefusalCode } from './statusSlice'

test('the 101st followed tag is refused', async () => {
  const followedTags = Array.from({ length: 100 }, (_, index) => buildTag({ slug: `tag-${index}` }))
  const app = await launchStore(await createEnvironment({ followedTags }))

  await app.dispatch(toggleTagFollow(buildTag()))

  expect(selectFollowedTags(app.getState())).toHaveLength(100)
  expect(selectRefusalCode(app.getState())).toBe('tag_limit_reached')
})

test('followed tags sort in Turkish order', async () => {
  const followedTags = ['İklim', 'Deniz', 'Irmak', 'Çevre'].map((label) => ({ slug: label, label }))
  const app = await launchStore(await createEnvironment({ followedTags }))

  const labels = selectFollowedTags(app.getState()).map((tag) => tag.label)
  expect(labels).toEqual(['Çevre', 'Deniz', 'Irmak', 'İklim'])
})

test('a launch without permission neither prompts nor sends settings', async () => {
  const environment = await createEnvironment()
  await launchStore(environment)

  expect(environment.services.pushGateway.register).not.toHaveBeenCalled()
  expect(environment.server.getRequests('PUT /profile')).toEqual([])
})

test.each([
  ['uploads a changed device id', 'granted', 'ios:new', 'ios:new'],
  ['keeps the device id if the phone returns none', 'granted', null, 'ios:old'],
  ['clears the device id after a revoked permission', 'denied', 'ios:new', null],
])('a launch %s', async (_name, permission, deviceId, expectedDeviceId) => {
  const environment = await createEnvironment({
    settings: { notifyImportant: true, pushDeviceId: 'ios:old' },
  })
  Object.assign(environment.services.pushGateway, { permission, deviceId })

  await launchStore(environment)

  expect(environment.server.profile.settings.pushDeviceId).toBe(expectedDeviceId)
})

test('a launch with permission uploads no device id while notifications are off', async () => {
  const environment = await createEnvironment({ settings: { notifyImportant: false } })
  environment.services.pushGateway.permission = 'granted'

  await launchStore(environment)

  expect(environment.server.profile.settings.pushDeviceId).toBeNull()
})

test('a permission granted in the system settings completes a denied request', async () => {
  const environment = await createEnvironment()
  environment.services.pushGateway.promptResult = 'denied'
  const app = await launchStore(environment)
  await app.dispatch(enableNotifications())
  expect(selectPushPermission(app.getState())).toBe('denied')

  environment.services.pushGateway.permission = 'granted'
  await environment.resumeApp()

  expect(environment.server.profile.settings).toMatchObject({
    notifyImportant: true,
    pushDeviceId: 'ios:device-1',
  })
})

test.each([
  ['Europe/Berlin', 'Europe/Berlin'],
  ['GMT+03:00', 'Europe/Istanbul'],
])('the device time zone %s is stored as %s', async (deviceTimeZone, expectedTimeZone) => {
  const environment = await createEnvironment({ settings: { timeZone: 'Europe/Istanbul' } })
  const spy = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: deviceTimeZone })

  const app = await launchStore(environment)
  spy.mockRestore()

  expect(selectSettings(app.getState()).timeZone).toBe(expectedTimeZone)
})
