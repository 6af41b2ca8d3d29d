import { expect, type Locator, type Page } from '@playwright/test'
import { buildArticles } from '../support/builders'
import { openEditorConsole } from '../support/editorActions'
import {
  getButton,
  getHeading,
  getLeaningBar,
  getStoryCards,
  getTab,
  getText,
} from '../support/locators'
import { measureDarkShare, measureDominantColors } from '../support/pixels'
import {
  completeOnboarding,
  navigateBack,
  openArticle,
  readArticles,
} from '../support/readerActions'
import { test } from './fixtures'

// The card, then left, centre and right: the order of their areas for 5, 3 and 2 sources.
const DARK_CHART_COLORS = ['#201E2A', '#4FB0DE', '#8F95AB', '#E39A55']

/** Waits for `content`, so that the loaded screen is measured. */
async function expectDarkScreen(page: Page, content: Locator) {
  await expect(content).toBeVisible()
  expect(await measureDarkShare(page), `dark share of ${page.url()}`).toBeGreaterThan(0.8)
}

test('the theme follows the system by default', async ({ page, server }) => {
  await server.createStory({ headline: 'Vapur seferleri iptal edildi' })
  await page.emulateMedia({ colorScheme: 'dark' })

  await completeOnboarding(page)

  await expectDarkScreen(page, getStoryCards(page))
})

test('check 10: Dark mode override', async ({ page, server }) => {
  const headline = 'Vapur seferleri iptal edildi'
  const articles = buildArticles([-1, -1, -1, -1, -1, 0, 0, 0, 1, 1])
  const storyId = await server.createStory({ headline, category: 'agenda', articles })
  await page.emulateMedia({ colorScheme: 'light' })
  await completeOnboarding(page)
  await readArticles(page, headline, articles)
  await getButton(page, 'Ayarlar').click()
  await expect(page.getByRole('radio', { name: 'Sistem' })).toBeChecked()
  expect(await measureDarkShare(page)).toBeLessThan(0.1)

  await page.getByRole('radio', { name: 'Koyu' }).click()

  await expectDarkScreen(page, page.getByRole('radio', { name: 'Koyu', checked: true }))
  await navigateBack(page)
  await expectDarkScreen(page, getStoryCards(page))
  await getButton(page, 'Kart görünümü').click()
  await expectDarkScreen(page, getHeading(page, headline))
  await getButton(page, 'Liste görünümü').click()
  await getTab(page, 'Radar').click()
  await expectDarkScreen(page, getButton(page, /^1\. sıra/))
  await getTab(page, 'Keşfet').click()
  await expectDarkScreen(page, getHeading(page, 'Keşfet'))
  await getTab(page, 'Kitaplık').click()
  await expectDarkScreen(page, getHeading(page, 'Kitaplık'))

  for (const [path, content] of Object.entries({
    '/category/agenda': getStoryCards(page),
    '/settings/interests': getHeading(page, 'İlgi alanları'),
    '/settings/tags': getHeading(page, 'Takip edilen etiketler'),
    '/settings/privacy': getHeading(page, 'Gizlilik ve iletişim'),
    '/sources': getText(page, '10 kaynağı izliyoruz'),
    '/editor/sign-in': getHeading(page, 'Editör girişi'),
  })) {
    await page.goto(path)
    await expectDarkScreen(page, content)
  }

  await page.goto('/perspective')
  const donutChart = page.getByRole('img', { name: /^10 okuma:/ })
  await expectDarkScreen(page, donutChart)
  expect(await measureDominantColors(donutChart, 4)).toEqual(DARK_CHART_COLORS)

  await page.goto(`/story/${storyId}`)
  await expectDarkScreen(page, getLeaningBar(page))
  expect(await measureDominantColors(getLeaningBar(page), 4)).toEqual(DARK_CHART_COLORS)

  await openArticle(page, 'Gazete 1')
  // The outlet's page has its own colours.
  await page.addStyleTag({ content: 'iframe { visibility: hidden }' })
  await expectDarkScreen(page, getButton(page, 'Tarayıcıda aç'))

  await page.goto('/')
  await openEditorConsole(page)
  await expectDarkScreen(page, getStoryCards(page))
  for (const [action, content] of Object.entries({
    Düzenle: getText(page, 'ÖNİZLEME'),
    Birleştir: getHeading(page, 'Benzer haber bulunamadı'),
    Ayır: getButton(page, 'Yeni habere taşı'),
  })) {
    await getButton(page, `${action}: ${headline}`).click()
    await expectDarkScreen(page, content)
    await navigateBack(page)
  }
  await getTab(page, 'Kaynaklar').click()
  await expectDarkScreen(page, getButton(page, /^Gazete 1,/))
  await getButton(page, /^Gazete 1,/).click()
  await expectDarkScreen(page, getHeading(page, 'Kaynağı düzenle'))
})
