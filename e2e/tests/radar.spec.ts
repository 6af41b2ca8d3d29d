import { expect } from '@playwright/test'
import type { StoryDetail } from '../../app/src/lib/api/schema'
import { buildArticles } from '../support/builders'
import { getHeading, getStoryCard, getStoryCards, getTab } from '../support/locators'
import { completeOnboarding } from '../support/readerActions'
import { readSession } from '../support/TestServer'
import { test } from './fixtures'

test('check 6: Radar window', async ({ page, server }) => {
  const oldStoryId = await server.createStory({
    headline: 'Vapur seferleri iptal edildi',
    ageHours: 80,
    articles: buildArticles([-2, -1, -1, 0, 0, 1, 1, 2]),
  })
  const recentStoryId = await server.createStory({
    headline: 'Yeni metro hattı açıldı',
    ageHours: 71,
    articles: buildArticles([-2, -1]),
  })
  await completeOnboarding(page)
  await expect(getStoryCard(page, 'Vapur seferleri iptal edildi')).toContainText('8 kaynak')
  const session = await readSession(page)
  const oldStory = await server.fetchJson<StoryDetail>(`/stories/${oldStoryId}`, session)
  const recentStory = await server.fetchJson<StoryDetail>(`/stories/${recentStoryId}`, session)
  expect(oldStory.radarScore).toBeGreaterThan(recentStory.radarScore)

  await getTab(page, 'Radar').click()

  await expect(getHeading(page, 'Radar')).toBeVisible()
  await expect(getStoryCards(page)).toHaveText([/Yeni metro hattı açıldı/])
})
