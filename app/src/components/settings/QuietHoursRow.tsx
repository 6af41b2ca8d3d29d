import { useState } from 'react'
import { strings } from '../../i18n/tr'
import { isWithinQuietHours, type QuietHours } from '../../lib/quietHours'
import { useNow } from '../../lib/useNow'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectSettings } from '../../store/profileSlice'
import { updateSettings } from '../../store/profileThunks'
import { ListRow } from '../ListRow'
import { Sheet } from '../Sheet'
import { QuietHoursForm } from './QuietHoursForm'

export function QuietHoursRow() {
  const dispatch = useAppDispatch()
  const { quietStart: start, quietEnd: end } = useAppSelector(selectSettings)
  const now = useNow()
  const [isEditing, setIsEditing] = useState(false)
  const hours = start && end ? { start, end } : null
  const closeSheet = () => setIsEditing(false)

  function saveHours(newHours: QuietHours | null) {
    dispatch(
      updateSettings({ quietStart: newHours?.start ?? null, quietEnd: newHours?.end ?? null }),
    )
    closeSheet()
  }

  return (
    <>
      <ListRow
        icon="moon-outline"
        title={strings.quietHours.title}
        subtitle={hours && isWithinQuietHours(hours, now) ? strings.quietHours.active : undefined}
        subtitleColor="primary"
        value={hours ? strings.quietHours.range(hours.start, hours.end) : strings.quietHours.off}
        onPress={() => setIsEditing(true)}
      />
      <Sheet visible={isEditing} title={strings.quietHours.title} onClose={closeSheet}>
        <QuietHoursForm savedHours={hours} onSave={saveHours} onCancel={closeSheet} />
      </Sheet>
    </>
  )
}
