import { addPercentages } from './percentages'

test.each([
  { counts: [22, 12, 6], expected: [55, 30, 15] },
  { counts: [4, 4, 4], expected: [34, 33, 33] },
  { counts: [2, 2, 2, 6], expected: [17, 17, 16, 50] },
  { counts: [0, 4, 7], expected: [0, 36, 64] },
  { counts: [0, 10, 0], expected: [0, 100, 0] },
])('divides 100 among the counts $counts as $expected', ({ counts, expected }) => {
  const shares = addPercentages(counts.map((count) => ({ count })))

  expect(shares.map(({ percent }) => percent)).toEqual(expected)
})
