// Metro does not tree-shake, so each function comes from its own entry point.
import { minutesInDay, minutesInHour } from 'date-fns/constants'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { tr } from 'date-fns/locale/tr'
import { strings } from '../i18n/tr'

/** An ISO 8601 string or epoch milliseconds. */
export type Timestamp = string | number

/** For example "2 saat önce". A time ahead of the phone's clock counts as the present. */
export function formatRelativeTime(time: Timestamp, now: Timestamp): string {
  if (differenceInMinutes(now, time) < 1) return strings.time.justNow
  return formatDistanceStrict(time, now, { locale: tr, addSuffix: true, roundingMethod: 'floor' })
}

/** For example "2 sa". */
export function formatShortRelativeTime(
  time: Timestamp,
  now: Timestamp,
  labels = strings.time,
): string {
  const minutes = differenceInMinutes(now, time)
  if (minutes < 1) return labels.justNow
  if (minutes < minutesInHour) return labels.minutes(minutes)
  if (minutes < minutesInDay) return labels.hours(Math.floor(minutes / minutesInHour))
  return labels.days(Math.floor(minutes / minutesInDay))
}

/** For example "4 Ocak 2027", in the phone's time zone. */
export function formatDate(time: Timestamp): string {
  return format(time, 'd MMMM yyyy', { locale: tr })
}
