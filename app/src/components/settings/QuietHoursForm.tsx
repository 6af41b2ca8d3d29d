import { useState } from 'react'
import { strings } from '../../i18n/tr'
import { isWithinQuietHours, type QuietHours } from '../../lib/quietHours'
import { useServices } from '../../lib/services/ServicesContext'
import { useNow } from '../../lib/useNow'
import { Banner, ErrorBanner } from '../Banner'
import { Button } from '../Button'
import { ListRow } from '../ListRow'
import { RowList } from '../RowList'
import { Text } from '../Text'

const DEFAULT_HOURS: QuietHours = { start: '23:00', end: '07:00' }

const FIELDS = [
  { name: 'start', icon: 'moon-outline' },
  { name: 'end', icon: 'sunny-outline' },
] as const

interface QuietHoursFormProps {
  /** Null means that quiet hours are off, here and in `onSave`. */
  savedHours: QuietHours | null
  onSave: (hours: QuietHours | null) => void
  onCancel: () => void
}

export function QuietHoursForm({ savedHours, onSave, onCancel }: QuietHoursFormProps) {
  const { TimePicker } = useServices()
  const now = useNow()
  const [hours, setHours] = useState(savedHours ?? DEFAULT_HOURS)
  const hasEqualTimes = hours.start === hours.end
  return (
    <>
      <Text color="textSecondary">{strings.quietHours.description}</Text>
      <RowList>
        {FIELDS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={strings.quietHours[name]}
            trailing={
              <TimePicker
                label={strings.quietHours[name]}
                value={hours[name]}
                onChange={(time) => setHours({ ...hours, [name]: time })}
              />
            }
          />
        ))}
      </RowList>
      {hasEqualTimes && <ErrorBanner message={strings.quietHours.equalTimes} />}
      {isWithinQuietHours(hours, now) && (
        <Banner tone="primary" icon="moon" message={strings.quietHours.activeNote} />
      )}
      <Button label={strings.actions.save} disabled={hasEqualTimes} onPress={() => onSave(hours)} />
      {savedHours ? (
        <Button label={strings.quietHours.turnOff} variant="text" onPress={() => onSave(null)} />
      ) : (
        <Button label={strings.actions.cancel} variant="text" onPress={onCancel} />
      )}
    </>
  )
}
