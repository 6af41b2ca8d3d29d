import { screen } from '@testing-library/react-native'
import { buildSource } from './support/builders'
import { createEnvironment } from './support/environment'
import { buildErrorReply } from './support/fakeAdapter'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

async function renderSources(reply) {
  const environment = await createEnvironment()
  environment.server.setReply('GET /sources', reply)
  await renderApp(environment, '/sources')
  return environment
}

test('lists each source under its bucket and omits an empty bucket', async () => {
  await renderSources({
    items: [
      buildSource({ id: 'a', name: 'Gazete A', leaning: null }),
      buildSource({ id: 'b', name: 'Gazete B', leaning: 2 }),
      buildSource({ id: 'c', name: 'Gazete C', leaning: -1 }),
      buildSource({ id: 'd', name: 'Gazete D', leaning: -2 }),
    ],
  })

  expect(screen.getAllByText(/KAYNAK$|^Gazete/).map(({ props }) => props.children)).toEqual([
    'SOL · 2 KAYNAK',
    'Gazete C',
    'Gazete D',
    'SAĞ · 1 KAYNAK',
    'Gazete B',
    'DEĞERLENDİRİLMEDİ · 1 KAYNAK',
    'Gazete A',
  ])
})

test('a source opens its sheet, which has no link to this screen', async () => {
  await renderSources({ items: [buildSource({ name: 'Gazete A', leaningNote: 'Örnek not.' })] })

  await pressElement('button', /^Gazete A/)

  expect(screen.getByText('Örnek not.')).toBeOnTheScreen()
  expect(screen.queryByText('Tüm kaynaklar ve yöntem')).toBeNull()
})

test('explains an empty source list', async () => {
  await renderSources({ items: [] })

  expect(screen.getByText('Henüz kaynak yok')).toBeOnTheScreen()
})

test('loads the sources on retry after a failure', async () => {
  const { server } = await renderSources(buildErrorReply(503, 'database_unavailable'))
  server.setReply('GET /sources', { items: [buildSource({ name: 'Gazete A' })] })

  await pressElement('button', 'Tekrar dene')

  expect(screen.getByText('Gazete A')).toBeOnTheScreen()
})

test('shows the method although the sources cannot load', async () => {
  await renderSources(buildErrorReply(503, 'database_unavailable'))

  await pressElement('tab', 'Yöntem')

  expect(screen.getByText(/bir yapay zekâ modeli verdi/)).toBeOnTheScreen()
})
