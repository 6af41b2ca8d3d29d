import { screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { buildStoryCards } from './support/builders'
import { createEnvironment } from './support/environment'
import { pressHardwareBack } from './support/hardwareBack'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

function createFreshInstall() {
  return createEnvironment({ isOnboarded: false, stories: buildStoryCards(1) })
}

async function toggleInterests(...names) {
  for (const name of names) await pressElement('checkbox', name)
}

async function openLeaningsStep() {
  await toggleInterests('Bilim', 'Gündem', 'Spor')
  await pressElement('button', 'Devam')
}

async function openNotificationsStep() {
  await openLeaningsStep()
  await pressElement('button', 'Devam')
}

test('a fresh install opens onboarding, even from a link to a tab', async () => {
  const app = await renderApp(await createFreshInstall(), '/radar')

  expect(app.getPathname()).toBe('/onboarding')
  expect(screen.getByRole('progressbar', { name: '3 adımdan 1. adım' })).toBeOnTheScreen()
})

describe('the interests step', () => {
  test('disables Continue with two interests', async () => {
    await renderApp(await createFreshInstall())

    await toggleInterests('Gündem', 'Spor')

    expect(screen.getByRole('button', { name: 'Devam' })).toBeDisabled()
    expect(screen.getByText('1 konu daha seç')).toBeOnTheScreen()
  })

  test('enables Continue with three interests', async () => {
    await renderApp(await createFreshInstall())

    await toggleInterests('Gündem', 'Spor', 'Bilim')

    expect(screen.getByRole('button', { name: 'Devam' })).toBeEnabled()
    expect(screen.getByText('3 konu seçildi')).toBeOnTheScreen()
  })

  test('disables Continue again when the third interest is deselected', async () => {
    await renderApp(await createFreshInstall())

    await toggleInterests('Gündem', 'Spor', 'Bilim', 'Bilim')

    expect(screen.getByRole('button', { name: 'Devam' })).toBeDisabled()
  })

  test('keeps its selection when the reader returns to it', async () => {
    await renderApp(await createFreshInstall())
    await openLeaningsStep()

    await pressElement('button', 'Geri')

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3)
    expect(screen.getByRole('button', { name: 'Devam' })).toBeEnabled()
  })
})

test('the leanings step shows an example bar with the disclaimer', async () => {
  await renderApp(await createFreshInstall())

  await openLeaningsStep()

  expect(screen.getByLabelText('Kaynak dağılımı: sol 3, merkez 4, sağ 3')).toBeOnTheScreen()
  expect(screen.getByText('Eğilimler bir rehberdir, kesin hüküm değildir.')).toBeOnTheScreen()
})

describe('the notifications step', () => {
  test('leads to the feed and uploads the interests', async () => {
    const environment = await createFreshInstall()
    await renderApp(environment)
    await openNotificationsStep()

    await pressElement('button', 'Şimdi değil')

    expect(screen.getByText('Haber story-1')).toBeOnTheScreen()
    expect(environment.server.profile.settings.categories).toEqual(['agenda', 'sports', 'science'])
  })

  test('requests no permission when it is skipped', async () => {
    const environment = await createFreshInstall()
    await renderApp(environment)
    await openNotificationsStep()

    await pressElement('button', 'Şimdi değil')

    expect(environment.services.pushGateway.register).not.toHaveBeenCalled()
    expect(environment.server.profile.settings.notifyImportant).toBe(false)
  })

  test('registers the device when notifications are allowed', async () => {
    const environment = await createFreshInstall()
    await renderApp(environment)
    await openNotificationsStep()

    await pressElement('button', 'Bildirimleri aç')

    expect(environment.server.profile.settings).toMatchObject({
      notifyImportant: true,
      pushDeviceId: 'ios:device-1',
    })
  })

  test('leads to the feed when the permission is denied', async () => {
    const environment = await createFreshInstall()
    environment.services.pushGateway.promptResult = 'denied'
    await renderApp(environment)
    await openNotificationsStep()

    await pressElement('button', 'Bildirimleri aç')

    expect(screen.getByText('Haber story-1')).toBeOnTheScreen()
  })

  test('completes offline', async () => {
    const environment = await createFreshInstall()
    await environment.setConnected(false)
    const app = await renderApp(environment)
    await openNotificationsStep()

    await pressElement('button', 'Şimdi değil')

    expect(app.getPathname()).toBe('/')
    expect(screen.getByRole('heading', { name: 'Çevrimdışı' })).toBeOnTheScreen()
  })
})

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    test('returns to the previous step', async () => {
      await renderApp(await createFreshInstall())
      await openNotificationsStep()

      await pressHardwareBack()

      expect(screen.getByRole('progressbar', { name: '3 adımdan 2. adım' })).toBeOnTheScreen()
    })

    test('exits the app on the first step', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp')
      await renderApp(await createFreshInstall())

      await pressHardwareBack()

      expect(exitApp).toHaveBeenCalledTimes(1)
    })
  })
}
