import { Linking } from 'react-native'
import { strings } from '../../i18n/tr'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectSettings } from '../../store/profileSlice'
import { enableNotifications, updateSettings } from '../../store/profileThunks'
import { selectPushPermission } from '../../store/statusSlice'
import { RowSection } from '../RowSection'
import { SwitchRow } from '../SwitchRow'
import { QuietHoursRow } from './QuietHoursRow'

export function NotificationSection() {
  const dispatch = useAppDispatch()
  const { notifyImportant } = useAppSelector(selectSettings)
  const permission = useAppSelector(selectPushPermission)
  const isDenied = permission === 'denied'

  function setNotificationsEnabled(isEnabled: boolean) {
    if (isDenied) {
      // With the preference stored, granting the permission turns the switch on.
      dispatch(updateSettings({ notifyImportant: true }))
      void Linking.openSettings()
    } else if (isEnabled) {
      void dispatch(enableNotifications())
    } else {
      dispatch(updateSettings({ notifyImportant: false }))
    }
  }

  return (
    <RowSection title={strings.settings.sections.notifications}>
      <SwitchRow
        icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
        title={strings.settings.notifyImportant}
        subtitle={isDenied ? strings.settings.enableInSystemSettings : undefined}
        subtitleColor="warning"
        value={notifyImportant && permission === 'granted'}
        onValueChange={setNotificationsEnabled}
      />
      <QuietHoursRow />
    </RowSection>
  )
}
