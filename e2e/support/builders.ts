/** Builds one article for each leaning, from the sources "Gazete 1", "Gazete 2" and so on. */
export function buildArticles(leanings: number[]): { source: string; leaning: number }[] {
  return leanings.map((leaning, index) => ({ source: `Gazete ${index + 1}`, leaning }))
}
