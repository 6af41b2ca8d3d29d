import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { buildStoryCards } from './support/builders'
import { createEditorEnvironment } from './support/editorConsole'
import { advanceTime } from './support/environment'
import { buildErrorReply } from './support/fakeAdapter'
import { fillField, getFieldMessage } from './support/fields'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

async function renderSignedOut(url = '/editor/sign-in') {
  const environment = await createEditorEnvironment({
    isEditor: false,
    stories: buildStoryCards(1),
  })
  await renderApp(environment, url)
  return environment.server
}

async function signIn() {
  await fillField('Kullanıcı adı', ' deniz ')
  await fillField('Parola', ' gizli parola')
  await pressElement('button', 'Giriş yap')
}

async function pushRoute(url) {
  act(() => router.push(url))
  await advanceTime()
  await advanceTime()
}

describe('sign-in', () => {
  test('trims the username and sends the password as typed', async () => {
    const server = await renderSignedOut()

    await signIn()

    expect(server.getRequests('POST /session/editor')[0].body).toEqual({
      username: 'deniz',
      password: ' gizli parola',
    })
  })

  test('opens the console, which reads with the editor token', async () => {
    const server = await renderSignedOut()

    await signIn()
    await advanceTime()

    expect(screen.getByRole('button', { name: 'Birleştir: Haber story-1' })).toBeVisible()
    expect(server.getRequests('GET /editor/stories')[0].token).toBe('editor-token')
  })

  test('leaves no sign-in screen between the console and Settings', async () => {
    await renderSignedOut('/settings')
    fireEvent(screen.getByText('Sürüm'), 'longPress')
    await advanceTime()
    await signIn()

    await pressElement('button', 'Geri')

    expect(screen.getByRole('heading', { name: 'Ayarlar' })).toBeVisible()
  })

  test('shows an error beside each empty field and sends nothing', async () => {
    const server = await renderSignedOut()

    await pressElement('button', 'Giriş yap')

    expect(getFieldMessage('Kullanıcı adı')).toBe('Kullanıcı adını yaz.')
    expect(getFieldMessage('Parola')).toBe('Parolanı yaz.')
    expect(server.getRequests('POST /session/editor')).toEqual([])
  })

  test.each([
    [401, 'invalid_credentials', 'Kullanıcı adı ya da parola yanlış.'],
    [429, 'rate_limited', 'Çok fazla hatalı deneme yapıldı. 15 dakika sonra tekrar dene.'],
  ])('explains a %i %s', async (status, code, expectedMessage) => {
    const server = await renderSignedOut()
    server.setReply('POST /session/editor', buildErrorReply(status, code))

    await signIn()

    expect(screen.getByText(expectedMessage)).toBeVisible()
  })

  test('hides the password until the editor reveals it', async () => {
    await renderSignedOut()
    expect(screen.getByLabelText('Parola')).toHaveProp('secureTextEntry', true)

    await pressElement('button', 'Parolayı göster')

    expect(screen.getByLabelText('Parola')).toHaveProp('secureTextEntry', false)
  })
})

test.each([
  '/editor',
  '/editor/sources/new',
  '/editor/sources/source-1',
  '/editor/stories/story-1/edit',
  '/editor/stories/story-1/merge',
  '/editor/stories/story-1/split',
])('a link to %s shows sign-in without an editor session', async (url) => {
  const server = await renderSignedOut(url)

  expect(screen.getByRole('heading', { name: 'Editör girişi' })).toBeVisible()
  expect(server.requests.filter(({ route }) => route.includes('/editor/'))).toEqual([])
})

test('a link that arrives in the running app shows sign-in without an editor session', async () => {
  await renderSignedOut('/settings')

  await pushRoute('/editor/sources/new')

  expect(screen.getByRole('heading', { name: 'Editör girişi' })).toBeVisible()
})

test('sign-out discards the token and returns to sign-in', async () => {
  const environment = await createEditorEnvironment()
  await renderApp(environment, '/editor')

  await pressElement('button', 'Oturumu kapat')
  await pressElement('button', 'Çıkış yap')

  expect(screen.getByRole('heading', { name: 'Editör girişi' })).toBeVisible()
  expect(await environment.services.secureStorage.getItem('editorToken')).toBeNull()
})

describe('after a 401', () => {
  beforeEach(async () => {
    const environment = await createEditorEnvironment()
    environment.server.setReply('POST /sources', buildErrorReply(401, 'unauthorized'))
    await renderApp(environment, '/editor/sources/new')
    await fillField('Kaynak adı', 'Yeni Gazete')
    await fillField('Alan adı', 'yeni.example')
    await pressElement('button', 'RSS adresi ekle')
    await fillField('RSS adresi 2', 'yeni.example/spor')
    await pressElement('button', 'Kaydet')
  })

  test('sign-in says that the session expired', () => {
    expect(screen.getByText('Oturumunun süresi doldu. Yeniden giriş yap.')).toBeVisible()
  })

  test('the reopened form has its unsaved values', async () => {
    await signIn()
    await pushRoute('/editor/sources/new')

    expect(screen.getByLabelText('Kaynak adı')).toHaveDisplayValue('Yeni Gazete')
    expect(screen.getByLabelText('RSS adresi 2')).toHaveDisplayValue('yeni.example/spor')
  })

  test('the reopened form asks before it discards them', async () => {
    await signIn()
    await pushRoute('/editor/sources/new')

    await pressElement('button', 'Geri')

    expect(screen.getByText('Değişiklikler kaydedilmedi')).toBeOnTheScreen()
  })
})

describe('after a 403', () => {
  beforeEach(async () => {
    const environment = await createEditorEnvironment()
    environment.server.setReply('POST /sources', buildErrorReply(403, 'forbidden'))
    await renderApp(environment, '/settings')
    await pushRoute('/editor')
    await pushRoute('/editor/sources/new')
    await fillField('Kaynak adı', 'Yeni Gazete')
    await fillField('Alan adı', 'yeni.example')
    await pressElement('button', 'Kaydet')
  })

  test('the whole console closes with a message', () => {
    expect(screen.getByRole('heading', { name: 'Ayarlar' })).toBeVisible()
    expect(
      screen.getByText('Hesabının editör yetkisi olmadığı için editör paneli kapatıldı.'),
    ).toBeOnTheScreen()
  })

  test('sign-in opens again', async () => {
    await pushRoute('/editor/sign-in')

    expect(screen.getByRole('heading', { name: 'Editör girişi' })).toBeVisible()
  })
})

test('a 403 on a console that a link opened leaves the feed', async () => {
  const environment = await createEditorEnvironment()
  environment.server.setReply('GET /editor/stories', buildErrorReply(403, 'forbidden'))

  await renderApp(environment, '/editor')

  expect(screen.getByRole('heading', { name: 'Akış' })).toBeVisible()
})
