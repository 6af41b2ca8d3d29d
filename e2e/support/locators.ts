import type { Locator, Page } from '@playwright/test'

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true })
}

/** Finds a tab of the tab bar or of a segmented control. */
export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true })
}

/** Screens lower in the stack stay in the document, so hidden matches are left out. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true })
}

export function getStoryCards(page: Page): Locator {
  return getButton(page, /Kaynak dağılımı/)
}

export function getStoryCard(page: Page, headline: string): Locator {
  return getStoryCards(page).filter({ has: page.getByText(headline, { exact: true }) })
}

export function getLeaningBar(page: Page): Locator {
  return page.getByRole('img', { name: /^Kaynak dağılımı/ })
}

/** Finds the stand-in for the system's notification banner. */
export function getNotification(page: Page): Locator {
  return getButton(page, /^Bildirim:/)
}
