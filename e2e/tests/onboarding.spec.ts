import { expect } from '@playwright/test'
import { getButton, getHeading, getStoryCard, getTab } from '../support/locators'
import { completeOnboarding, navigateBack, openStory } from '../support/readerActions'
import { readSession } from '../support/TestServer'
import { test } from './fixtures'

test('check 1: Onboarding minimum', async ({ page, server }) => {
  await server.createStory({ headline: 'Vapur seferleri iptal edildi', category: 'agenda' })
  await page.goto('/')

  await page.getByRole('checkbox', { name: 'Spor' }).check()
  await page.getByRole('checkbox', { name: 'Bilim' }).check()
  await expect(page.getByText('1 konu daha seç')).toBeVisible()
  await expect(getButton(page, 'Devam')).toBeDisabled()

  await page.getByRole('checkbox', { name: 'Gündem' }).check()
  await expect(getButton(page, 'Devam')).toBeEnabled()

  await getButton(page, 'Devam').click()
  await expect(page.getByText('Eğilimler bir rehberdir, kesin hüküm değildir.')).toBeVisible()
  await getButton(page, 'Devam').click()
  await getButton(page, 'Şimdi değil').click()
  await expect(getHeading(page, 'Akış')).toBeVisible()
  await expect(getStoryCard(page, 'Vapur seferleri iptal edildi')).toBeVisible()
})

test('reset empties the phone and deletes the profile on the server', async ({ page, server }) => {
  await server.createStory({ headline: 'Vapur seferleri iptal edildi' })
  await completeOnboarding(page)
  await openStory(page, 'Vapur seferleri iptal edildi')
  await getButton(page, 'Kaydet').click()
  await navigateBack(page)
  const oldSession = await readSession(page)
  await expect.poll(() => server.fetchJson('/saved', oldSession)).toHaveProperty('items.length', 1)

  await getButton(page, 'Ayarlar').click()
  await getButton(page, 'Verilerimi sıfırla').click()
  await getButton(page, 'Hepsini sil').click()

  await expect(page.getByText('Henüz konu seçmedin')).toBeVisible()
  await expect.poll(() => server.fetchStatus('/saved', oldSession)).toBe(401)
  await completeOnboarding(page)
  await getTab(page, 'Kitaplık').click()
  await expect(getHeading(page, 'Henüz kaydın yok')).toBeVisible()
  await getTab(page, 'Son bakılanlar').click()
  await expect(getHeading(page, 'Burası şimdilik boş')).toBeVisible()
})
