import { expect, type Page } from '@playwright/test'
import type { Profile } from '../../app/src/lib/api/schema'
import { TIME_ZONE } from '../support/baseConfig'
import { markStoryImportant } from '../support/editorActions'
import { getButton, getHeading, getNotification } from '../support/locators'
import { completeOnboarding } from '../support/readerActions'
import { HOUR_MS, readSession, type TestServer } from '../support/TestServer'
import { test } from './fixtures'

const timeFormat = new Intl.DateTimeFormat('tr-TR', { timeStyle: 'short', timeZone: TIME_ZONE })

/** `start` and `end` are hours from now. */
async function setQuietHours(page: Page, { start, end }: { start: number; end: number }) {
  await getButton(page, 'Ayarlar').click()
  await getButton(page, /^Sessiz saatler/).click()
  await page.getByLabel('Başlangıç').fill(timeFormat.format(Date.now() + start * HOUR_MS))
  await page.getByLabel('Bitiş').fill(timeFormat.format(Date.now() + end * HOUR_MS))
  const profileResponse = page.waitForResponse(
    (response) => response.ok() && Boolean(response.request().postDataJSON()?.quietStart),
  )
  await getButton(page, 'Kaydet').click()
  await profileResponse
}

/** Completes onboarding with notifications allowed, and returns the registered device id. */
async function registerDevice(page: Page, server: TestServer) {
  await completeOnboarding(page, { allowNotifications: true })
  const session = await readSession(page)
  const fetchProfile = () => server.fetchJson<Profile>('/profile', session)
  await expect
    .poll(fetchProfile)
    .toMatchObject({ notifyImportant: true, pushDeviceId: expect.any(String) })
  return (await fetchProfile()).pushDeviceId
}

test('check 8: Important push', async ({ page, server, openEditorDevice }) => {
  await server.createStory({ headline: 'Yeni metro hattı açıldı' })
  const storyId = await server.createStory({ headline: 'Vapur seferleri iptal edildi' })
  await registerDevice(page, server)

  await markStoryImportant(await openEditorDevice(), 'Vapur seferleri iptal edildi')

  await expect(getNotification(page)).toContainText('Vapur seferleri iptal edildi')
  await getNotification(page).click()
  await expect(getHeading(page, 'Vapur seferleri iptal edildi')).toBeVisible()
  await expect(page).toHaveURL(`/story/${storyId}`)
})

test('check 9: Quiet hours', async ({ page, server, openDevice, openEditorDevice }) => {
  const storyId = await server.createStory({ headline: 'Vapur seferleri iptal edildi' })
  await registerDevice(page, server)
  await setQuietHours(page, { start: -1, end: 1 })
  const controlPage = await openDevice()
  const controlDeviceId = await registerDevice(controlPage, server)
  await setQuietHours(controlPage, { start: 2, end: 4 })

  await markStoryImportant(await openEditorDevice(), 'Vapur seferleri iptal edildi')

  await expect(getNotification(controlPage)).toContainText('Vapur seferleri iptal edildi')
  const nextPoll = await page.waitForRequest('**/dev/pushes?*')
  expect(await (await nextPoll.response())?.json()).toEqual({ items: [] })
  expect(await getNotification(page).count()).toBe(0)
  expect(await server.fetchPushedDeviceIds(storyId)).toEqual([controlDeviceId])
})
