import { expect } from '@playwright/test'
import { getStoryCards, getTab, getText } from '../support/locators'
import { completeOnboarding, navigateBack, openStory } from '../support/readerActions'
import { readSession } from '../support/TestServer'
import { test } from './fixtures'

test('check 5: Recent list', async ({ page, server }) => {
  // The headlines share no word, so that clustering keeps them apart.
  const headlines = Array.from({ length: 51 }, (_, index) => `A${index + 1} b${index + 1}`)
  for (const [index, headline] of headlines.entries()) {
    await server.createStory({ headline, ageHours: index + 1 })
  }
  await completeOnboarding(page)
  const feedList = page.getByTestId('story-list').filter({ visible: true })
  for (const headline of headlines) {
    await openStory(page, headline)
    await navigateBack(page)
    // In a browser, a list that was hidden takes its offset to be 0 until it scrolls again.
    await feedList.evaluate((list) => list.scrollBy(0, -1))
  }

  await getTab(page, 'Kitaplık').click()
  await getTab(page, 'Son bakılanlar').click()

  const expectedHeadlines = headlines.slice(1).reverse()
  await expect(getText(page, '50 HABER')).toBeVisible()
  // The list renders only the rows near the viewport; from its middle, that is all of them.
  await getStoryCards(page).nth(25).scrollIntoViewIfNeeded()
  await expect(getStoryCards(page)).toHaveCount(50)
  await expect(getStoryCards(page)).toContainText(expectedHeadlines)
  const session = await readSession(page)
  await expect
    .poll(() => server.fetchJson('/views/recent', session))
    .toMatchObject({ items: expectedHeadlines.map((headline) => ({ story: { headline } })) })
})
