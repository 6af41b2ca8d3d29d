import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'
import { advanceTime, createEnvironment } from './support/environment'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

describe('the notification switch', () => {
  const SWITCH_NAME = /^Önemli gelişmeler/
  const getSwitch = () => screen.getByRole('switch', { name: SWITCH_NAME })

  async function renderSettings({ notifyImportant = false, ...gatewayState }) {
    const environment = await createEnvironment({ settings: { notifyImportant } })
    Object.assign(environment.services.pushGateway, gatewayState)
    await renderApp(environment, '/settings')
    return environment
  }

  test('registers the device when the prompt is accepted', async () => {
    const { server } = await renderSettings({ promptResult: 'granted', deviceId: 'ios:abc' })

    await pressElement('switch', SWITCH_NAME)

    expect(getSwitch()).toBeChecked()
    expect(server.profile.settings).toMatchObject({
      notifyImportant: true,
      pushDeviceId: 'ios:abc',
    })
  })

  test('turns notifications off', async () => {
    const { server } = await renderSettings({ notifyImportant: true, permission: 'granted' })

    await pressElement('switch', SWITCH_NAME)

    expect(server.profile.settings.notifyImportant).toBe(false)
  })

  test('stays off and points to the system settings when the prompt is denied', async () => {
    await renderSettings({ promptResult: 'denied' })

    await pressElement('switch', SWITCH_NAME)

    expect(getSwitch()).not.toBeChecked()
    expect(screen.getByText('Sistem ayarlarından etkinleştir')).toBeOnTheScreen()
  })

  test('opens the system settings while the permission is denied', async () => {
    await renderSettings({ permission: 'denied' })

    await pressElement('switch', SWITCH_NAME)

    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  test('turns on after the permission is granted in the system settings', async () => {
    const { services, resumeApp } = await renderSettings({ permission: 'denied' })
    await pressElement('switch', SWITCH_NAME)

    services.pushGateway.permission = 'granted'
    await resumeApp()

    expect(getSwitch()).toBeChecked()
  })
})

describe('quiet hours', () => {
  async function renderSettings({ quietStart = null, quietEnd = null, currentTime = '12:00' }) {
    const environment = await createEnvironment({ settings: { quietStart, quietEnd } })
    await renderApp(environment, '/settings')
    jest.setSystemTime(new Date(`2027-01-04T${currentTime}`))
    await environment.resumeApp()
    return environment
  }

  /** Returns the props of the inline iOS picker or of the Android dialog. */
  function openNativePicker(label) {
    if (Platform.OS === 'ios') return screen.getByLabelText(label).props
    fireEvent.press(screen.getByLabelText(label, { exact: false }))
    return DateTimePickerAndroid.open.mock.lastCall[0]
  }

  function selectTime(label, time) {
    const { onValueChange } = openNativePicker(label)
    act(() => onValueChange({}, new Date(`2027-01-04T${time}`)))
  }

  test('store the times of the native pickers', async () => {
    const { server } = await renderSettings({})
    await pressElement('button', 'Sessiz saatler, Kapalı')

    selectTime('Başlangıç', '22:30')
    selectTime('Bitiş', '08:15')
    await pressElement('button', 'Kaydet')

    expect(screen.getByText('22:30 – 08:15')).toBeOnTheScreen()
    expect(server.profile.settings).toMatchObject({ quietStart: '22:30', quietEnd: '08:15' })
  })

  test('refuse equal times', async () => {
    await renderSettings({ quietStart: '23:00', quietEnd: '07:00' })
    await pressElement('button', /^Sessiz saatler/)

    selectTime('Bitiş', '23:00')

    expect(screen.getByText('Başlangıç ve bitiş aynı saat olamaz.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Kaydet' })).toBeDisabled()
  })

  test('can be turned off', async () => {
    const { server } = await renderSettings({ quietStart: '23:00', quietEnd: '07:00' })
    await pressElement('button', /^Sessiz saatler/)

    await pressElement('button', 'Sessiz saatleri kapat')

    expect(server.profile.settings).toMatchObject({ quietStart: null, quietEnd: null })
  })

  test('stay off when the sheet is cancelled', async () => {
    await renderSettings({})
    await pressElement('button', 'Sessiz saatler, Kapalı')

    selectTime('Başlangıç', '22:30')
    await pressElement('button', 'Vazgeç')

    expect(screen.getByText('Kapalı')).toBeOnTheScreen()
  })

  test('are marked as in effect once the start time arrives', async () => {
    await renderSettings({ quietStart: '23:00', quietEnd: '07:00', currentTime: '22:59' })
    expect(screen.queryByText('Şu an etkin')).toBeNull()

    await advanceTime(120_000)

    expect(screen.getByText('Şu an etkin')).toBeOnTheScreen()
  })
})
