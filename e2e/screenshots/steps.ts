import { expect, type Page, type Route } from '@playwright/test'
import { getButton, getStoryCards, getTab } from '../support/locators'

const RENDER_FRAME_COUNT = 5

export type Step = (page: Page, apiUrl: string) => Promise<unknown>

interface ScrolledState {
  steps: Step[]
  /** Runs at each viewport size, because resizing moves the subject. */
  scrollToSubject: Step
}

/** The steps that reach each state, by the state's name. */
export type States = Record<string, Step[] | ScrolledState>

/** An API path, or a pattern for the path and query. */
type Endpoint = string | RegExp

function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first()
}

export function openPath(path: string): Step {
  return (page) => page.goto(path)
}

export function pressButton(name: string | RegExp): Step {
  return (page) => getButton(page, name).first().click()
}

export function pressOption(role: 'checkbox' | 'radio', name: string): Step {
  return (page) => page.getByRole(role, { name }).first().click()
}

export function pressTab(name: string): Step {
  return (page) => getTab(page, name).click()
}

export function pressStoryCard(text: string): Step {
  return (page) => getStoryCards(page).filter({ hasText: text }).first().click()
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text)
}

export function expectText(text: string | RegExp): Step {
  return (page) => expect(findText(page, text)).toBeVisible()
}

export function scrollToText(text: string | RegExp): Step {
  return (page) =>
    findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }))
}

export function expectBusyButton(name: string): Step {
  return (page) => expect(getButton(page, name)).toHaveAttribute('aria-busy', 'true')
}

export const expectStoryCards: Step = (page) => expect(getStoryCards(page).first()).toBeVisible()

export const expectProgressBar: Step = (page) => expect(page.getByRole('progressbar')).toBeVisible()

export const scrollToSkeleton: Step = (page) =>
  page.getByRole('progressbar').evaluate((element) => element.scrollIntoView({ block: 'nearest' }))

/**
 * Waits for every font and image, and for the frames in which the app measures and renders again.
 * Chromium can withhold requestIdleCallback from a page that draws nothing, so it is not used.
 */
export async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame)
    await document.fonts.ready
    for (const image of document.images) image.loading = 'eager'
    await Promise.allSettled([...document.images].map((image) => image.decode()))
  }, RENDER_FRAME_COUNT)
}

export const disconnectDevice: Step = async (page) => {
  await waitForRendering(page)
  await page.context().setOffline(true)
}

function interceptRequests(endpoint: Endpoint, handleRoute: (route: Route) => unknown): Step {
  const matchesEndpoint = ({ pathname, search }: URL) =>
    typeof endpoint === 'string' ? pathname === endpoint : endpoint.test(pathname + search)
  return (page, apiUrl) =>
    page.route((url) => url.origin === apiUrl && matchesEndpoint(url), handleRoute)
}

/** Leaves the requests without a response. */
export function stallRequests(endpoint: Endpoint): Step {
  return interceptRequests(endpoint, () => undefined)
}

export function stubResponse(endpoint: Endpoint, json: unknown, status = 200): Step {
  return interceptRequests(endpoint, (route) => route.fulfill({ status, json }))
}

export function stubEmptyList(endpoint: Endpoint): Step {
  return stubResponse(endpoint, { items: [], nextCursor: null })
}

export function failRequests(endpoint: Endpoint): Step {
  return stubResponse(endpoint, { code: 'database_unavailable', message: '', details: {} }, 503)
}

export function editResponse<Body>(endpoint: Endpoint, editBody: (body: Body) => Body): Step {
  return interceptRequests(endpoint, async (route) => {
    const response = await route.fetch()
    await route.fulfill({ json: editBody(await response.json()) })
  })
}

/** Builds the states of a screen that has no data yet: loading, error and offline. */
export function buildLoadStates(name: string, endpoint: Endpoint, ...openSteps: Step[]): States {
  const abortRequests = interceptRequests(endpoint, (route) => route.abort('internetdisconnected'))
  return {
    [`${name}-loading`]: [stallRequests(endpoint), ...openSteps, expectProgressBar],
    [`${name}-error`]: {
      steps: [failRequests(endpoint), ...openSteps],
      scrollToSubject: scrollToText('geçici bir sorun'),
    },
    [`${name}-offline`]: {
      steps: [abortRequests, ...openSteps],
      scrollToSubject: scrollToText('Bağlantı kurulamadı'),
    },
  }
}
