const numberFormat = new Intl.NumberFormat('tr-TR')
const percentFormat = new Intl.NumberFormat('tr-TR', { style: 'percent' })

export function formatNumber(value: number): string {
  return numberFormat.format(value)
}

/** Rounds to two decimals, and prefixes a nonzero result with a plus or a minus sign (U+2212). */
export function formatSignedNumber(value: number): string {
  const magnitude = Math.round(Math.abs(value) * 100) / 100
  if (magnitude === 0) return '0'
  return `${value < 0 ? '−' : '+'}${formatNumber(magnitude)}`
}

/** Formats a ratio from 0 to 1, for example 0.55 as "%55". */
export function formatPercent(ratio: number): string {
  return percentFormat.format(ratio)
}

export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? []
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toLocaleUpperCase('tr'))
    .join('')
}
