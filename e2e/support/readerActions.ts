import { expect, type Page } from '@playwright/test'
import { getButton, getHeading, getStoryCard } from './locators'

interface OnboardingChoices {
  interests?: string[]
  allowNotifications?: boolean
}

/** Goes from a fresh install to the feed. */
export async function completeOnboarding(
  page: Page,
  { interests = ['Gündem', 'Ekonomi', 'Bilim'], allowNotifications }: OnboardingChoices = {},
): Promise<void> {
  await page.goto('/')
  for (const name of interests) await page.getByRole('checkbox', { name }).click()
  await getButton(page, 'Devam').click()
  await expect(getHeading(page, /Kim yazmış/)).toBeVisible()
  await getButton(page, 'Devam').click()
  await getButton(page, allowNotifications ? 'Bildirimleri aç' : 'Şimdi değil').click()
  await expect(getHeading(page, 'Akış')).toBeVisible()
  await expect(page.getByRole('progressbar')).toBeHidden()
}

export async function openStory(page: Page, headline: string): Promise<void> {
  await getStoryCard(page, headline).click()
  await expect(getHeading(page, headline)).toBeVisible()
}

export async function navigateBack(page: Page): Promise<void> {
  await getButton(page, 'Geri').click()
}

/** Opens the article of `sourceName` from the Story screen's full list. */
export async function openArticle(page: Page, sourceName: string): Promise<void> {
  await page
    .getByRole('button', { name: `, ${sourceName},` })
    .last()
    .click()
  await expect(page.frameLocator('iframe').getByText('Haberin tam metni')).toBeVisible()
}

/** Opens the story from a list, reads each source's article, and returns to the list. */
export async function readArticles(
  page: Page,
  headline: string,
  articles: { source: string }[],
): Promise<void> {
  await openStory(page, headline)
  for (const { source } of articles) {
    await openArticle(page, source)
    await navigateBack(page)
  }
  await navigateBack(page)
}
