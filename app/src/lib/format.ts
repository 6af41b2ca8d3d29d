const numberFormat = new Intl.NumberFormat('tr-TR')
const percentFormat = new Intl.NumberFormat('tr-TR', { style: 'percent' })

export function formatNumber(value: number): string {
  return numberFormat.format(value)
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
