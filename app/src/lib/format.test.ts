import { formatNumber, formatPercent, getInitials } from './format'

test('a number has Turkish separators', () => {
  expect(formatNumber(1240.5)).toBe('1.240,5')
})

test('a percentage is rounded and starts with its sign', () => {
  expect(formatPercent(0.554)).toBe('%55')
})

test.each([
  ['Emek Postası', 'EP'],
  ['ileri ışık gazetesi', 'İI'],
  ['Şafak', 'Ş'],
  [' "Kuzey" – 24 ', 'K2'],
])('the initials of "%s" are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})
