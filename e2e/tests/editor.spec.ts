import { expect } from '@playwright/test'
import {
  getButton,
  getHeading,
  getLeaningBar,
  getStoryCard,
  getStoryCards,
  getTab,
  getText,
} from '../support/locators'
import { completeOnboarding, navigateBack, openStory } from '../support/readerActions'
import { test } from './fixtures'

test('check 12: Editor merge', async ({ page, server, openEditorDevice }) => {
  const headlineA = 'Vapur seferleri iptal edildi'
  const headlineB = 'Lodos deniz ulaşımını durdurdu'
  await server.createStory({
    headline: headlineA,
    articles: [
      { source: 'Liman Sesi', leaning: -1 },
      { source: 'Kadran Ajans', leaning: 0 },
    ],
  })
  await server.createStory({
    headline: headlineB,
    articles: [
      { source: 'Kadran Ajans', leaning: 0 },
      { source: 'Ocak Haber', leaning: 1 },
      { source: 'Hisar Telgraf', leaning: 2 },
    ],
  })
  await completeOnboarding(page)
  await openStory(page, headlineB)
  await getButton(page, 'Kaydet').click()
  await navigateBack(page)
  await getTab(page, 'Kitaplık').click()

  const editorPage = await openEditorDevice()
  await getButton(editorPage, `Birleştir: ${headlineB}`).click()
  await expect(getHeading(editorPage, 'Haberi birleştir')).toBeVisible()
  await getStoryCard(editorPage, headlineA).click()
  await editorPage.getByRole('radio', { name: headlineA }).check()
  await getButton(editorPage, 'Birleştir').click()
  await expect(getHeading(editorPage, 'Editör')).toBeVisible()
  await expect(getStoryCards(editorPage)).toHaveText([new RegExp(headlineA)])

  await getStoryCard(page, headlineB).click()
  await expect(getHeading(page, headlineA)).toBeVisible()
  await expect(getText(page, '4 kaynak · 5 haber')).toBeVisible()
  await navigateBack(page)
  await expect(getStoryCards(page)).toHaveText([new RegExp(headlineA)])
})

test('a split shows the reader two stories', async ({ page, server, openEditorDevice }) => {
  const headline = 'Lodos nedeniyle vapur seferleri iptal edildi'
  await server.createStory({
    headline,
    articles: [
      { source: 'Emek Postası', leaning: -2 },
      { source: 'Liman Sesi', leaning: -1 },
      { source: 'Kadran Ajans', leaning: 0 },
      { source: 'Ocak Haber', leaning: 1, title: 'Lodos nedeniyle uçak seferleri iptal edildi' },
      { source: 'Hisar Telgraf', leaning: 2, title: 'Lodos nedeniyle uçak seferleri iptal edildi' },
    ],
  })

  const editorPage = await openEditorDevice()
  await getButton(editorPage, `Ayır: ${headline}`).click()
  await editorPage.getByRole('checkbox', { name: 'Ocak Haber' }).check()
  await editorPage.getByRole('checkbox', { name: 'Hisar Telgraf' }).check()
  await getButton(editorPage, 'Yeni habere taşı').click()
  await expect(getStoryCards(editorPage)).toHaveCount(2)

  await completeOnboarding(page)
  await expect(getStoryCard(page, headline)).toHaveAccessibleName(/sol 2, merkez 1, sağ 0/)
  await expect(
    getStoryCard(page, 'Lodos nedeniyle uçak seferleri iptal edildi'),
  ).toHaveAccessibleName(/sol 0, merkez 0, sağ 2/)
})

test("re-rating a source changes the reader's bar", async ({ page, server, openEditorDevice }) => {
  await server.createStory({
    headline: 'Vapur seferleri iptal edildi',
    articles: [
      { source: 'Liman Sesi', leaning: -1 },
      { source: 'Kadran Ajans', leaning: 0 },
    ],
  })
  await completeOnboarding(page)
  await expect(getLeaningBar(page)).toHaveAccessibleName('Kaynak dağılımı: sol 1, merkez 1, sağ 0')

  const editorPage = await openEditorDevice()
  await getTab(editorPage, 'Kaynaklar').click()
  await getButton(editorPage, /^Kadran Ajans, Merkez/).click()
  await editorPage.getByRole('radio', { name: '+2' }).check()
  await getButton(editorPage, 'Kaydet').click()
  await expect(getButton(editorPage, /^Kadran Ajans, Sağ/)).toBeVisible()

  await openStory(page, 'Vapur seferleri iptal edildi')
  await expect(getLeaningBar(page)).toHaveAccessibleName('Kaynak dağılımı: sol 1, merkez 0, sağ 1')
})
