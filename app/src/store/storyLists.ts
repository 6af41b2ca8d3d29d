import type { StoryCard, StoryDetail } from '../lib/api/schema'

export const PAGE_SIZE = 20

/** Drops the articles of a story detail, which would multiply the stored size. */
export function toStoryCard(story: StoryCard & Partial<StoryDetail>): StoryCard {
  const card = { ...story }
  delete card.articles
  return card
}

/** Keeps the first item of each id. */
export function deduplicateById<Item>(items: Item[], getId: (item: Item) => string): Item[] {
  const itemsById = new Map<string, Item>()
  for (const item of items) {
    if (!itemsById.has(getId(item))) itemsById.set(getId(item), item)
  }
  return [...itemsById.values()]
}

/** Replaces a merged story with its target, which then appears once, at its first index. */
export function replaceMergedStory<Item extends { story: StoryCard }>(
  items: Item[],
  { mergedStoryId, target }: { mergedStoryId: string; target: StoryCard },
): Item[] {
  if (!items.some((item) => item.story.id === mergedStoryId)) return items
  return deduplicateById(
    items.map((item) => (item.story.id === mergedStoryId ? { ...item, story: target } : item)),
    (item) => item.story.id,
  )
}

export function removeStory<Item extends { story: StoryCard }>(
  items: Item[],
  storyId: string,
): Item[] {
  return items.filter((item) => item.story.id !== storyId)
}
