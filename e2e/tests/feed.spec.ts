import { expect } from '@playwright/test'
import { swipeScreen } from '../support/gestures'
import { getButton, getHeading, getStoryCards, getTab, getText } from '../support/locators'
import { completeOnboarding, navigateBack, openStory } from '../support/readerActions'
import { test } from './fixtures'

test('check 11: Tag follow', async ({ page, server }) => {
  await server.createStory({
    headline: "İzmir'de vapur seferleri iptal edildi",
    category: 'agenda',
    ageHours: 2,
  })
  await server.createStory({
    headline: "İzmir'de tiyatro festivali başladı",
    category: 'culture',
    ageHours: 3,
  })
  await completeOnboarding(page, { interests: ['Gündem', 'Ekonomi', 'Bilim'] })
  await expect(getStoryCards(page)).toHaveText([/vapur seferleri/])

  await openStory(page, "İzmir'de vapur seferleri iptal edildi")
  await page.getByRole('checkbox', { name: 'İzmir', checked: false }).click()
  await navigateBack(page)
  await expect(getStoryCards(page)).toHaveText([/vapur seferleri/, /KÜLTÜR.*tiyatro festivali/])

  await server.createStory({
    headline: "Voleybol finali İzmir'de oynanacak",
    category: 'sports',
    ageHours: 1,
  })
  await server.createStory({
    headline: "Konya'daki basketbol maçı ertelendi",
    category: 'sports',
    ageHours: 1,
  })
  await page.reload()
  await expect(getStoryCards(page)).toHaveText([
    /SPOR.*Voleybol finali İzmir'de oynanacak/,
    /vapur seferleri/,
    /tiyatro festivali/,
  ])
})

test.describe('Cards mode', () => {
  test.beforeEach(async ({ page, server }) => {
    await server.createStory({ headline: 'Vapur seferleri iptal edildi', ageHours: 1 })
    await server.createStory({ headline: 'Yeni metro hattı açıldı', ageHours: 2 })
    await completeOnboarding(page)
    await getButton(page, 'Kart görünümü').click()
    await expect(getHeading(page, 'Vapur seferleri iptal edildi')).toBeInViewport()
  })

  test('a swipe up shows the next story', async ({ page }) => {
    await swipeScreen(page, { x: 200, y: 600 }, { x: 200, y: 150 })

    await expect(getHeading(page, 'Yeni metro hattı açıldı')).toBeInViewport({ ratio: 1 })
    await expect(getText(page, '2 / 2')).toBeVisible()
  })

  test('a swipe right saves the story', async ({ page }) => {
    await swipeScreen(page, { x: 60, y: 350 }, { x: 320, y: 350 })

    await expect(page.getByRole('alert')).toContainText('Kaydedildi')
    await getButton(page, 'Liste görünümü').click()
    await getTab(page, 'Kitaplık').click()
    await expect(getStoryCards(page)).toHaveText([/Vapur seferleri iptal edildi/])
  })

  test('a tap opens the story', async ({ page }) => {
    await page.touchscreen.tap(200, 200)

    await expect(getHeading(page, 'Kaynak dağılımı')).toBeVisible()
    await expect(getHeading(page, 'Vapur seferleri iptal edildi')).toBeVisible()
  })
})
