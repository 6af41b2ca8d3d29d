import { format } from 'date-fns/format'

/** Local times as `HH:mm`, which sort chronologically as strings. */
export interface QuietHours {
  start: string
  end: string
}

/** The interval includes `start`, excludes `end` and may cross midnight. */
export function isWithinQuietHours({ start, end }: QuietHours, now: number): boolean {
  const time = format(now, 'HH:mm')
  return start <= end ? start <= time && time < end : start <= time || time < end
}
