import type { Locator, Page } from '@playwright/test'
import { PNG } from 'pngjs'

const BYTES_PER_PIXEL = 4
const MID_GREY_LUMA = 128

async function capturePixels(target: Page | Locator): Promise<Buffer[]> {
  const { data, width, height } = PNG.sync.read(await target.screenshot())
  return Array.from({ length: width * height }, (_, index) =>
    data.subarray(index * BYTES_PER_PIXEL, index * BYTES_PER_PIXEL + 3),
  )
}

function calculateLuma([red = 0, green = 0, blue = 0]: Buffer): number {
  return 0.299 * red + 0.587 * green + 0.114 * blue
}

/** Returns the share, from 0 to 1, of the rendered pixels that are darker than mid grey. */
export async function measureDarkShare(page: Page): Promise<number> {
  const pixels = await capturePixels(page)
  return pixels.filter((pixel) => calculateLuma(pixel) < MID_GREY_LUMA).length / pixels.length
}

/** Returns the `count` most frequent rendered colours as #RRGGBB, the most frequent first. */
export async function measureDominantColors(target: Locator, count: number): Promise<string[]> {
  const pixelCounts = new Map<string, number>()
  for (const pixel of await capturePixels(target)) {
    const color = `#${pixel.toString('hex').toUpperCase()}`
    pixelCounts.set(color, (pixelCounts.get(color) ?? 0) + 1)
  }
  return [...pixelCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, count)
    .map(([color]) => color)
}
