import { expect } from '@playwright/test'
import {
  getButton,
  getHeading,
  getLeaningBar,
  getStoryCards,
  getTab,
  getText,
} from '../support/locators'
import { completeOnboarding, navigateBack, openStory } from '../support/readerActions'
import { readSession } from '../support/TestServer'
import { test } from './fixtures'

test.use({ expectedNetworkError: /net::ERR_INTERNET_DISCONNECTED/ })

test('check 4: Save offline', async ({ page, context, server }) => {
  const storyId = await server.createStory({ headline: 'Vapur seferleri iptal edildi' })
  await completeOnboarding(page)
  const session = await readSession(page)
  await context.setOffline(true)

  await getButton(page, 'Kaydet').click()
  await expect(getText(page, 'Çevrimdışı')).toBeVisible()
  await getTab(page, 'Kitaplık').click()
  await expect(getHeading(page, 'Kitaplık')).toBeVisible()
  await expect(getStoryCards(page)).toHaveText([/Vapur seferleri iptal edildi/])
  expect(await server.fetchJson('/saved', session)).toEqual({ items: [] })

  await context.setOffline(false)

  await expect
    .poll(() => server.fetchJson('/saved', session))
    .toMatchObject({ items: [{ story: { id: storyId } }] })
  await expect(getText(page, 'Çevrimdışı')).toHaveCount(0)
  await expect(getStoryCards(page)).toHaveText([/Vapur seferleri iptal edildi/])

  const savedListResponse = page.waitForResponse('**/saved')
  await page.reload()
  await (await savedListResponse).finished()
  await expect(getStoryCards(page)).toHaveText([/Vapur seferleri iptal edildi/])
})

test('a start without the API shows the cached feed and the saved stories', async ({
  page,
  server,
  apiUrl,
}) => {
  await server.createStory({ headline: 'Vapur seferleri iptal edildi', ageHours: 1 })
  await server.createStory({
    headline: 'Yeni metro hattı açıldı',
    ageHours: 2,
    articles: [
      { source: 'Liman Sesi', leaning: -1 },
      { source: 'Kadran Ajans', leaning: 0 },
    ],
  })
  await completeOnboarding(page)
  await openStory(page, 'Yeni metro hattı açıldı')
  await getButton(page, 'Kaydet').click()
  await navigateBack(page)

  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'))
  await page.goto('/')

  await expect(getText(page, 'Çevrimdışı')).toBeVisible()
  await expect(getStoryCards(page)).toHaveText([
    /Vapur seferleri iptal edildi/,
    /Yeni metro hattı açıldı/,
  ])
  await getTab(page, 'Kitaplık').click()
  await expect(getStoryCards(page)).toHaveText([/Yeni metro hattı açıldı/])
  await openStory(page, 'Yeni metro hattı açıldı')
  await expect(getLeaningBar(page)).toHaveAccessibleName('Kaynak dağılımı: sol 1, merkez 1, sağ 0')
})
