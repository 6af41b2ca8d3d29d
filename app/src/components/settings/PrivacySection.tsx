import { useState } from 'react'
import { strings } from '../../i18n/tr'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { resetLocalData } from '../../store/lifecycleThunks'
import { selectSettings } from '../../store/profileSlice'
import { updateSettings } from '../../store/profileThunks'
import { selectIsOffline } from '../../store/statusSlice'
import { Banner } from '../Banner'
import { ConfirmationSheet } from '../ConfirmationSheet'
import { ListRow } from '../ListRow'
import { RowSection } from '../RowSection'
import { SwitchRow } from '../SwitchRow'

export function PrivacySection() {
  const dispatch = useAppDispatch()
  const { analyticsOptOut } = useAppSelector(selectSettings)
  const isOffline = useAppSelector(selectIsOffline)
  const [isConfirmingReset, setIsConfirmingReset] = useState(false)

  function confirmReset() {
    setIsConfirmingReset(false)
    void dispatch(resetLocalData())
  }

  return (
    <>
      <RowSection title={strings.settings.sections.privacy}>
        <SwitchRow
          icon="stats-chart-outline"
          title={strings.settings.analytics}
          value={!analyticsOptOut}
          onValueChange={(isEnabled) => dispatch(updateSettings({ analyticsOptOut: !isEnabled }))}
        />
        <ListRow
          icon="trash-outline"
          title={strings.settings.reset.label}
          destructive
          onPress={() => setIsConfirmingReset(true)}
        />
      </RowSection>
      <ConfirmationSheet
        visible={isConfirmingReset}
        title={strings.settings.reset.title}
        message={strings.settings.reset.message}
        confirmLabel={strings.settings.reset.confirm}
        destructive
        onConfirm={confirmReset}
        onCancel={() => setIsConfirmingReset(false)}
      >
        {isOffline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            message={strings.settings.reset.offlineNote}
          />
        )}
      </ConfirmationSheet>
    </>
  )
}
