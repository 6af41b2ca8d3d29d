import type { Page } from '@playwright/test'

const MOVE_COUNT = 12
const MOVE_INTERVAL_SECONDS = 0.008

export interface Point {
  x: number
  y: number
}

/** Explicit timestamps keep the release velocity independent of the machine's load. */
export async function swipeScreen(page: Page, start: Point, end: Point): Promise<void> {
  const session = await page.context().newCDPSession(page)
  const startSeconds = Date.now() / 1000
  for (let index = 0; index <= MOVE_COUNT; index++) {
    const progress = index / MOVE_COUNT
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
      ],
      timestamp: startSeconds + index * MOVE_INTERVAL_SECONDS,
    })
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: startSeconds + (MOVE_COUNT + 1) * MOVE_INTERVAL_SECONDS,
  })
  await session.detach()
}
