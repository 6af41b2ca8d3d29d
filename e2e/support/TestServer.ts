import { expect, type APIRequestContext, type Page } from '@playwright/test'
import type { Category, Session, SourceInput } from '../../app/src/lib/api/schema'
import editorLogin from '../../dev/editor-login.json'

export const HOUR_MS = 60 * 60 * 1000

interface ArticleInput {
  source: string
  leaning: number | null
  /** Defaults to the story's headline. */
  title?: string
}

interface StoryInput {
  headline: string
  category?: Category
  ageHours?: number
  articles?: ArticleInput[]
}

// The fewest sources with which a story is listed.
const DEFAULT_ARTICLES: ArticleInput[] = [
  { source: 'Liman Sesi', leaning: -1 },
  { source: 'Ocak Haber', leaning: 1 },
]

/** Sets up and reads the server's data without the app. */
export class TestServer {
  constructor(private readonly api: APIRequestContext) {}

  async deleteData(): Promise<void> {
    await this.api.delete('/e2e/data')
  }

  /** Runs the articles through ingestion as of `ageHours` ago, and returns their story's id. */
  async createStory(story: StoryInput): Promise<string> {
    const { headline, category = 'agenda', ageHours = 1, articles = DEFAULT_ARTICLES } = story
    const response = await this.api.post('/e2e/articles', {
      data: {
        now: new Date(Date.now() - ageHours * HOUR_MS),
        category,
        articles: articles.map((article) => ({ title: headline, ...article })),
      },
    })
    const { storyIds } = await response.json()
    expect(storyIds, `the articles of "${headline}" form one story`).toHaveLength(1)
    return storyIds[0]
  }

  /** The worker polls the new source's RSS feeds at once. */
  async createSource(source: SourceInput): Promise<void> {
    const response = await this.api.post('/session/editor', { data: editorLogin })
    await this.api.post('/sources', { data: source, headers: buildHeaders(await response.json()) })
  }

  async createReaderSession(): Promise<Session> {
    return (await this.api.post('/session/anonymous')).json()
  }

  async fetchJson<Body>(path: string, session: Session): Promise<Body> {
    return (await this.api.get(path, { headers: buildHeaders(session) })).json()
  }

  async fetchStatus(path: string, session: Session): Promise<number> {
    const options = { headers: buildHeaders(session), failOnStatusCode: false }
    return (await this.api.get(path, options)).status()
  }

  /** Lists the devices to which the worker has sent a push for `storyId`. */
  async fetchPushedDeviceIds(storyId: string): Promise<string[]> {
    const response = await this.api.get('/dev/pushes')
    const pushes: { deviceId: string; storyId: string }[] = (await response.json()).items
    return pushes.filter((push) => push.storyId === storyId).map((push) => push.deviceId)
  }
}

/** Reads the reader's session from the browser's stand-in for secure storage. */
export async function readSession(page: Page): Promise<Session> {
  const json = await page.waitForFunction(() => localStorage.getItem('secure:readerSession') ?? '')
  return JSON.parse(await json.jsonValue())
}

function buildHeaders({ token }: Session): Record<string, string> {
  return { Authorization: `Bearer ${token}` }
}
