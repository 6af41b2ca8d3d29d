import type { StoryCard } from '../../src/lib/api/schema'
import { buildErrorReply, FakeAdapter, type FakeRequest } from './fakeAdapter'

export const EDITOR_TOKEN = 'editor-token'

interface FakeProfile {
  settings: Record<string, unknown> | null
  tagSlugs: Set<string>
  savedAtByStoryId: Map<string, string>
  viewedAtByStoryId: Map<string, string>
}

function buildPage(stories: StoryCard[], { params }: FakeRequest) {
  const start = Number(params.cursor ?? 0)
  const end = start + Number(params.limit)
  return { items: stories.slice(start, end), nextCursor: end < stories.length ? `${end}` : null }
}

/** The reader's API in memory. It stores what it is sent and enforces only the token. */
export class FakeServer extends FakeAdapter {
  /** The feed, the Radar and the category feeds, in order. Cards or details. */
  stories: StoryCard[] = []
  /** Stories that are in no list but still open. */
  unlistedStories: StoryCard[] = []
  readonly profilesByToken = new Map<string, FakeProfile>()
  private sessionCount = 0

  constructor() {
    super()
    this.addStoryRoutes()
    this.addProfileRoutes()
    this.setReply('POST /session/anonymous', () => this.createSession())
    this.setReply('POST /session/editor', { profileId: 'editor-profile', token: EDITOR_TOKEN })
    this.setReply('POST /analytics', null)
    this.setReply('GET /perspective', { openCount: 0, analysis: null })
    for (const path of ['/tags', '/tags/popular', '/sources'])
      this.setReply(`GET ${path}`, { items: [] })
  }

  /** The profile of the newest session. */
  get profile(): FakeProfile {
    return this.profilesByToken.get(`token-${this.sessionCount}`)
  }

  getSavedStoryIds(): string[] {
    return [...this.profile.savedAtByStoryId.keys()]
  }

  createSession() {
    this.sessionCount += 1
    const token = `token-${this.sessionCount}`
    this.profilesByToken.set(token, {
      settings: null,
      tagSlugs: new Set(),
      savedAtByStoryId: new Map(),
      viewedAtByStoryId: new Map(),
    })
    return { profileId: `profile-${this.sessionCount}`, token }
  }

  protected computeReply(request: FakeRequest): unknown {
    const { token } = request
    const isAccepted = token === null || token === EDITOR_TOKEN || this.profilesByToken.has(token)
    return isAccepted ? super.computeReply(request) : buildErrorReply(401, 'unauthorized')
  }

  private findStory(storyId: string) {
    return [...this.stories, ...this.unlistedStories].find((story) => story.id === storyId)
  }

  private listStories(category?: string) {
    return this.stories.filter((story) => !category || story.category === category)
  }

  private listNewestFirst(timesByStoryId: Map<string, string>, timeField: string) {
    return [...timesByStoryId]
      .sort(([, firstTime], [, secondTime]) => secondTime.localeCompare(firstTime))
      .map(([storyId, time]) => ({ story: this.findStory(storyId), [timeField]: time }))
      .filter((item) => item.story)
  }

  private addStoryRoutes() {
    this.setReply('GET /feed', (request) => buildPage(this.stories, request))
    this.setReply('GET /categories/:slug/feed', (request) =>
      buildPage(this.listStories(request.id), request),
    )
    this.setReply('GET /radar', ({ params }) => ({
      items: this.listStories(params.category).slice(0, 30),
    }))
    this.setReply('GET /stories/:id', ({ id }) => {
      const story = this.findStory(id)
      return story ? { articles: [], ...story } : buildErrorReply(404, 'not_found')
    })
  }

  private addProfileRoutes() {
    const handlers = {
      'PUT /profile': (profile, { body }) => void (profile.settings = body),
      'DELETE /profile': (_profile, { token }) => void this.profilesByToken.delete(token),
      'POST /tags/:slug/follow': (profile, { id }) => void profile.tagSlugs.add(id),
      'DELETE /tags/:slug/follow': (profile, { id }) => void profile.tagSlugs.delete(id),
      'PUT /saved/:id': (profile, { id, params }) =>
        void profile.savedAtByStoryId.set(id, params.changedAt),
      'DELETE /saved/:id': (profile, { id }) => void profile.savedAtByStoryId.delete(id),
      'GET /saved': (profile) => ({
        items: this.listNewestFirst(profile.savedAtByStoryId, 'savedAt'),
      }),
      'POST /views': (profile, { body }) => {
        if (!body.articleId) profile.viewedAtByStoryId.set(body.storyId, body.viewedAt)
      },
      'DELETE /views/recent': (profile) => profile.viewedAtByStoryId.clear(),
      'GET /views/recent': (profile) => ({
        items: this.listNewestFirst(profile.viewedAtByStoryId, 'viewedAt').slice(0, 50),
      }),
    }
    for (const [pattern, handler] of Object.entries(handlers)) {
      this.setReply(pattern, (request) => handler(this.profilesByToken.get(request.token), request))
    }
  }
}
