import { formatDate, formatRelativeTime, formatShortRelativeTime } from './time'

const NOW = '2027-01-04T12:00:00Z'

test.each([
  ['2027-01-04T12:05:00Z', 'az önce'],
  ['2027-01-04T11:59:01Z', 'az önce'],
  ['2027-01-04T11:48:00Z', '12 dakika önce'],
  ['2027-01-04T09:01:00Z', '2 saat önce'],
  ['2027-01-03T12:00:00Z', '1 gün önce'],
])('at noon on 4 January, %s reads "%s"', (time, expected) => {
  expect(formatRelativeTime(time, NOW)).toBe(expected)
})

test.each([
  ['2027-01-04T12:05:00Z', 'az önce'],
  ['2027-01-04T11:01:00Z', '59 dk'],
  ['2027-01-04T11:00:00Z', '1 sa'],
  ['2027-01-03T12:01:00Z', '23 sa'],
  ['2027-01-01T12:00:00Z', '3 gün'],
])('at noon on 4 January, %s abbreviates to "%s"', (time, expected) => {
  expect(formatShortRelativeTime(time, NOW)).toBe(expected)
})

test('a date has a Turkish month name', () => {
  expect(formatDate('2027-02-04T12:00:00')).toBe('4 Şubat 2027')
})
