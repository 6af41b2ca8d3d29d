import type {
  Article,
  ArticlePreview,
  ArticleSource,
  PerspectiveAnalysis,
  Source,
  StoryCard,
  StoryDetail,
  Tag,
} from '../../src/lib/api/schema'
import type { Settings } from '../../src/store/profileSlice'

export function getTimeMinutesAgo(minutes: number): string {
  return new Date(Date.now() - minutes * 60_000).toISOString()
}

export function buildArticleSource(overrides: Partial<ArticleSource> = {}): ArticleSource {
  return {
    id: 'source-1',
    name: 'Örnek Gazete',
    domain: 'gazete.example',
    leaning: 0,
    ...overrides,
  }
}

export function buildSource(overrides: Partial<Source> = {}): Source {
  return {
    ...buildArticleSource(),
    leaningNote: null,
    active: true,
    updatedAt: '2026-01-05T09:00:00Z',
    ...overrides,
  }
}

export function buildArticlePreview(overrides: Partial<ArticlePreview> = {}): ArticlePreview {
  const id = overrides.id ?? 'article-1'
  return {
    id,
    url: `https://gazete.example/${id}`,
    title: `Başlık ${id}`,
    publishedAt: getTimeMinutesAgo(90),
    source: buildArticleSource(),
    ...overrides,
  }
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return { storyId: 'story-1', summary: null, imageUrl: null, ...buildArticlePreview(overrides) }
}

export function buildStoryCard(overrides: Partial<StoryCard> = {}): StoryCard {
  const id = overrides.id ?? 'story-1'
  return {
    id,
    status: 'open',
    headline: `Haber ${id}`,
    summary: `Özet ${id}`,
    summarySourceName: 'Örnek Gazete',
    imageUrl: null,
    category: 'agenda',
    tags: [],
    firstSeenAt: getTimeMinutesAgo(120),
    lastUpdatedAt: getTimeMinutesAgo(60),
    articleCount: 4,
    sourceCount: 4,
    leftCount: 1,
    centreCount: 2,
    rightCount: 1,
    radarScore: 11,
    important: false,
    representativeArticles: [],
    ...overrides,
  }
}

/** Builds the cards `story-1` to `story-<count>`. */
export function buildStoryCards(count: number, overrides: Partial<StoryCard> = {}): StoryCard[] {
  return Array.from({ length: count }, (_, index) =>
    buildStoryCard({ id: `story-${index + 1}`, ...overrides }),
  )
}

export function buildStoryDetail(overrides: Partial<StoryDetail> = {}): StoryDetail {
  return { articles: [], ...buildStoryCard(overrides) }
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return { slug: 'ulasim', label: 'Ulaşım', storyCount: 3, ...overrides }
}

export function buildPerspectiveAnalysis(
  overrides: Partial<PerspectiveAnalysis> = {},
): PerspectiveAnalysis {
  return {
    leftCount: 3,
    centreCount: 4,
    rightCount: 3,
    unratedCount: 0,
    balanceIndex: 0,
    balance: 'balanced',
    categories: [{ category: 'agenda', openCount: 10 }],
    suggestions: [],
    ...overrides,
  }
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    categories: ['agenda', 'politics', 'technology'],
    theme: 'system',
    notifyImportant: false,
    quietStart: null,
    quietEnd: null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    analyticsOptOut: false,
    pushDeviceId: null,
    ...overrides,
  }
}
