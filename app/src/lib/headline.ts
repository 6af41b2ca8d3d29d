const MAX_SHORT_HEADLINE_LENGTH = 100

/** A long headline is set one text variant smaller, so that more of it fits. */
export function isLongHeadline(headline: string): boolean {
  return headline.length > MAX_SHORT_HEADLINE_LENGTH
}
