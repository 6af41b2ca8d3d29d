/**
 * Adds to each item its whole percentage of the total `count`, by the largest remainder method,
 * so that the percentages add up to 100. The total must be positive.
 */
export function addPercentages<Item extends { count: number }>(
  items: Item[],
): (Item & { percent: number })[] {
  const totalCount = items.reduce((sum, { count }) => sum + count, 0)
  const getRemainder = ({ count }: Item) => (100 * count) % totalCount
  const shares = items.map((item) => ({
    ...item,
    percent: Math.floor((100 * item.count) / totalCount),
  }))
  const missingPercent = shares.reduce((rest, { percent }) => rest - percent, 100)
  const byRemainder = [...shares].sort(
    (first, second) => getRemainder(second) - getRemainder(first),
  )
  for (const share of byRemainder.slice(0, missingPercent)) share.percent += 1
  return shares
}
