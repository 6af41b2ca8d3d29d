import { expect, type Page } from '@playwright/test'
import { getButton, getLeaningBar, getStoryCards, getText } from '../support/locators'
import { completeOnboarding } from '../support/readerActions'
import type { TestServer } from '../support/TestServer'
import { test } from './fixtures'

async function waitForSingleStory(server: TestServer, story: { articleCount: number }) {
  const session = await server.createReaderSession()
  await expect.poll(() => server.fetchJson('/radar', session)).toMatchObject({ items: [story] })
}

/** Returns each segment's rendered width as a percentage of the segments' total, from the left. */
async function measureSegmentPercentages(page: Page) {
  const widths = await getLeaningBar(page)
    .locator('rect')
    .evaluateAll((segments) => segments.map((segment) => segment.getBoundingClientRect().width))
  const totalWidth = widths.reduce((sum, width) => sum + width)
  return widths.map((width) => Math.round((100 * width) / totalWidth))
}

test('check 2: Leaning bar', async ({ page, server, rssServer }) => {
  await rssServer.addOutlet({
    name: 'Emek Postası',
    leaning: -2,
    titles: ['Lodos vapur seferlerini iptal ettirdi'],
  })
  await rssServer.addOutlet({
    name: 'Kadran Ajans',
    leaning: 0,
    titles: ['Lodos nedeniyle vapur seferleri iptal edildi'],
  })
  await rssServer.addOutlet({
    name: 'Kuzey Bülteni',
    leaning: 0,
    titles: ['Vapur seferleri lodos nedeniyle iptal'],
  })
  await rssServer.addOutlet({
    name: 'Ocak Haber',
    leaning: 1,
    titles: ['Vapur seferlerine lodos iptali'],
  })
  await waitForSingleStory(server, { articleCount: 4 })
  await completeOnboarding(page)

  await getStoryCards(page).click()

  await expect(getText(page, 'Eğilimler bir rehberdir, kesin hüküm değildir.')).toBeVisible()
  await expect(getLeaningBar(page).getByText(/\d/)).toHaveText(['Sol 1', 'Merkez 2', 'Sağ 1'])
  expect(await measureSegmentPercentages(page)).toEqual([25, 50, 25])
})

test('check 3: Distinct-source counting', async ({ page, server, rssServer }) => {
  await rssServer.addOutlet({
    name: 'Ocak Haber',
    leaning: 1,
    titles: ['Lodos nedeniyle vapur seferleri iptal edildi'],
  })
  await rssServer.addOutlet({
    name: 'Liman Sesi',
    leaning: -1,
    titles: [
      'Vapur seferleri lodos nedeniyle iptal',
      'Vapur seferlerine lodos iptali',
      'Lodosta tüm vapur seferleri iptal oldu',
    ],
  })
  await waitForSingleStory(server, { articleCount: 4 })
  await completeOnboarding(page)

  await getStoryCards(page).click()

  await expect(getText(page, '2 kaynak · 4 haber')).toBeVisible()
  await expect(getLeaningBar(page).getByText(/\d/)).toHaveText(['Sol 1', 'Merkez 0', 'Sağ 1'])
  expect(await measureSegmentPercentages(page)).toEqual([50, 50])
  await expect(getText(page, 'SOL · 1 KAYNAK')).toBeVisible()
  // One row in the comparison, and three in the full list.
  await expect(getButton(page, 'Kaynak hakkında: Liman Sesi, Sol')).toHaveCount(4)
})
