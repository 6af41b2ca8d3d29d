import { calculateBarSegments, getLeaningBucket } from './leaning'

test.each([
  [-2, 'left'],
  [-1, 'left'],
  [0, 'centre'],
  [1, 'right'],
  [2, 'right'],
  [null, 'unrated'],
])('leaning %s belongs to the %s bucket', (leaning, expected) => {
  expect(getLeaningBucket(leaning)).toBe(expected)
})

test('segment widths are proportional to the counts', () => {
  expect(calculateBarSegments({ leftCount: 1, centreCount: 2, rightCount: 1 })).toEqual([
    { bucket: 'left', offsetPercent: 0, widthPercent: 24.625 },
    { bucket: 'centre', offsetPercent: 25.375, widthPercent: 49.25 },
    { bucket: 'right', offsetPercent: 75.375, widthPercent: 24.625 },
  ])
})

test('the only non-empty bucket fills the bar', () => {
  expect(calculateBarSegments({ leftCount: 0, centreCount: 0, rightCount: 3 })).toEqual([
    { bucket: 'right', offsetPercent: 0, widthPercent: 100 },
  ])
})

test('a story without rated sources has no segments', () => {
  expect(calculateBarSegments({ leftCount: 0, centreCount: 0, rightCount: 0 })).toEqual([])
})
