import { expect } from '@playwright/test'
import { buildArticles } from '../support/builders'
import { getButton, getText } from '../support/locators'
import { completeOnboarding, navigateBack, readArticles } from '../support/readerActions'
import { test } from './fixtures'

test('check 7: Perspective threshold', async ({ page, server }) => {
  const headline = 'Vapur seferleri iptal edildi'
  const articles = buildArticles([-2, -2, -2, -1, -1, 0, 0, 0, 1, 1])
  await server.createStory({ headline, articles })
  await completeOnboarding(page)
  await readArticles(page, headline, articles.slice(0, 9))
  const message = getText(page, 'Analizini görmek için birkaç haber daha oku.')
  const chart = page.getByRole('img', { name: /^\d+ okuma:/ })

  await getButton(page, 'Perspektifim').click()
  await expect(getText(page, '9/10')).toBeVisible()
  await expect(message).toBeVisible()
  await expect(chart).toBeHidden()

  await navigateBack(page)
  await readArticles(page, headline, articles.slice(9))
  await getButton(page, 'Perspektifim').click()
  await expect(chart).toHaveAccessibleName('10 okuma: Sol %50, Merkez %30, Sağ %20')
  await expect(getText(page, 'Okumaların merkez-sola yakın görünüyor')).toBeVisible()
  await expect(message).toBeHidden()
})
