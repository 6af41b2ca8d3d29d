import { formatNumber, formatPercent, formatSignedNumber, getInitials } from './format'

test('a number has Turkish separators', () => {
  expect(formatNumber(1240.5)).toBe('1.240,5')
})

test.each([
  [-0.546, '−0,55'],
  [1, '+1'],
  [-0.004, '0'],
])('%d with its sign is %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected)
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
