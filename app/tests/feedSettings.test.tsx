import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { createEnvironment } from './support/environment'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

describe('interests', () => {
  const settings = { categories: ['agenda', 'politics', 'technology'] }

  test('cannot be saved with two categories', async () => {
    await renderApp(await createEnvironment({ settings }), '/settings/interests')

    await pressElement('checkbox', 'Siyaset')

    expect(screen.getByRole('button', { name: 'Kaydet' })).toBeDisabled()
  })

  test('are stored on save, which closes the screen', async () => {
    const environment = await createEnvironment({ settings })
    const app = await renderApp(environment, '/settings/interests')

    await pressElement('checkbox', 'Siyaset')
    await pressElement('checkbox', 'Bilim')
    await pressElement('button', 'Kaydet')

    expect(environment.server.profile.settings.categories).toEqual([
      'agenda',
      'technology',
      'science',
    ])
    expect(app.getPathname()).toBe('/')
  })

  test('keep the screen open on back while a change is unsaved', async () => {
    const app = await renderApp(await createEnvironment({ settings }), '/settings/interests')

    await pressElement('checkbox', 'Bilim')
    await pressElement('button', 'Geri')

    expect(app.getPathname()).toBe('/settings/interests')
  })
})

describe('followed tags', () => {
  test('an unfollowed tag keeps its row', async () => {
    const environment = await createEnvironment({
      followedTags: [{ slug: 'vapur', label: 'Vapur' }],
    })
    await renderApp(environment, '/settings/tags')

    await pressElement('checkbox', 'Vapur etiketini takip et')

    expect([...environment.server.profile.tagSlugs]).toEqual([])
    expect(screen.getByRole('checkbox', { name: 'Vapur etiketini takip et' })).not.toBeChecked()
  })

  test('the empty state returns to the Explore tab', async () => {
    const app = await renderApp(await createEnvironment({ followedTags: [] }), '/')
    await pressElement('button', 'Ayarlar')
    await pressElement('button', 'Takip edilen etiketler, 0')

    await pressElement('button', 'Etiketleri keşfet')

    expect(app.getPathname()).toBe('/explore')
    expect(router.canDismiss()).toBe(false)
  })
})
