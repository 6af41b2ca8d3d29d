import type { Category } from './api/schema'

/** In display order. */
export const CATEGORIES: readonly Category[] = [
  'agenda',
  'politics',
  'economy',
  'world',
  'technology',
  'sports',
  'health',
  'science',
  'culture',
]

/** Filled Ionicons names. Each has an `-outline` variant. */
export const CATEGORY_ICONS = {
  agenda: 'today',
  politics: 'business',
  economy: 'trending-up',
  world: 'earth',
  technology: 'hardware-chip',
  sports: 'football',
  health: 'fitness',
  science: 'flask',
  culture: 'color-palette',
} as const satisfies Record<Category, string>
