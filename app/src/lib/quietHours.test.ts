import { isWithinQuietHours } from './quietHours'

test.each([
  { start: '13:00', end: '15:00', time: '12:59', expected: false },
  { start: '13:00', end: '15:00', time: '13:00', expected: true },
  { start: '13:00', end: '15:00', time: '15:00', expected: false },
  { start: '23:00', end: '07:00', time: '22:59', expected: false },
  { start: '23:00', end: '07:00', time: '23:00', expected: true },
  { start: '23:00', end: '07:00', time: '00:00', expected: true },
  { start: '23:00', end: '07:00', time: '07:00', expected: false },
  { start: '07:00', end: '07:00', time: '07:00', expected: false },
])('$time within [$start, $end) is $expected', ({ start, end, time, expected }) => {
  expect(isWithinQuietHours({ start, end }, Date.parse(`2027-01-04T${time}`))).toBe(expected)
})
