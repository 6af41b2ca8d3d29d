import { expect, type Page } from '@playwright/test'
import editorLogin from '../../dev/editor-login.json'
import { getButton, getHeading } from './locators'

export async function submitEditorLogin(page: Page): Promise<void> {
  await page.getByLabel('Kullanıcı adı').fill(editorLogin.username)
  await page.getByLabel('Parola', { exact: true }).fill(editorLogin.password)
  await getButton(page, 'Giriş yap').click()
}

/** Goes from the feed to the console, through a long press of the version row in Settings. */
export async function openEditorConsole(page: Page): Promise<void> {
  await getButton(page, 'Ayarlar').click()
  await getButton(page, /^Sürüm/).hover()
  await page.mouse.down()
  await expect(getHeading(page, 'Editör girişi')).toBeVisible()
  await page.mouse.up()
  await submitEditorLogin(page)
  await expect(getHeading(page, 'Editör')).toBeVisible()
}

export async function markStoryImportant(page: Page, headline: string): Promise<void> {
  await getButton(page, `Önemli: ${headline}`).click()
  await getButton(page, 'İşaretle ve gönder').click()
  await expect(page.getByRole('dialog')).toBeHidden()
}
