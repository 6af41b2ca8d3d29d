import { screen } from '@testing-library/react-native'
import { buildArticle, buildStoryCard, buildStoryDetail } from './support/builders'
import { createEditorEnvironment } from './support/editorConsole'
import { advanceTime } from './support/environment'
import { buildErrorReply } from './support/fakeAdapter'
import { fillField } from './support/fields'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

function getListedHeadlines() {
  return screen
    .getAllByRole('button', { name: /^Haber \w+, / })
    .map((card) => card.props.accessibilityLabel.split(',')[0])
}

describe('merge', () => {
  const story = buildStoryCard({ id: 'selected', sourceCount: 3 })
  const largeStory = buildStoryCard({ id: 'large', sourceCount: 6 })
  const smallStory = buildStoryCard({ id: 'small', sourceCount: 1 })
  const unrelatedStory = buildStoryCard({ id: 'unrelated' })

  async function openMerge() {
    const environment = await createEditorEnvironment({
      stories: [story, largeStory, smallStory, unrelatedStory],
    })
    const { server } = environment
    server.setReply('GET /editor/stories/selected/merge-candidates', {
      items: [smallStory, largeStory],
    })
    server.setReply('GET /editor/stories/:id/merge-preview', ({ params }) =>
      buildStoryCard({ id: params.targetStoryId, sourceCount: 8, articleCount: 11 }),
    )
    server.setReply('POST /stories/:id/merge', (request) => {
      server.stories = server.stories.filter(({ id }) => id !== request.id)
      return buildStoryDetail({ id: request.body.targetStoryId })
    })
    await renderApp(environment, '/editor')
    await pressElement('button', 'Birleştir: Haber selected')
    await advanceTime()
    return server
  }

  test('lists the candidates in the order of their similarity', async () => {
    await openMerge()

    expect(getListedHeadlines()).toEqual(['Haber small', 'Haber large'])
  })

  test('searches every story but the selected one', async () => {
    await openMerge()

    await fillField('Başka bir haber ara', 'Haber')

    expect(getListedHeadlines()).toEqual(['Haber large', 'Haber small', 'Haber unrelated'])
  })

  test('shows the resulting card before it merges', async () => {
    const server = await openMerge()

    await pressElement('button', /^Haber large/)

    expect(screen.getByLabelText(/^Haber large, .*8 kaynak/)).toBeOnTheScreen()
    expect(screen.getByText(/^11 yazı tek haberde toplanır/)).toBeOnTheScreen()
    expect(server.getRequests('POST /stories/:id/merge')).toEqual([])
  })

  test.each([
    [/^Haber large/, 'Haber large'],
    [/^Haber small/, 'Haber selected'],
  ])(
    'with %s, keeps the headline that has more sources by default',
    async (candidate, expectedHeadline) => {
      await openMerge()

      await pressElement('button', candidate)

      expect(screen.getByRole('radio', { name: expectedHeadline })).toBeChecked()
    },
  )

  test('merges into the story whose headline the editor chose', async () => {
    const server = await openMerge()
    await pressElement('button', /^Haber large/)

    await pressElement('radio', 'Haber selected')
    await pressElement('button', 'Birleştir')

    expect(server.getRequests('POST /stories/:id/merge')).toMatchObject([
      { id: 'large', body: { targetStoryId: 'selected' } },
    ])
  })

  test('returns to a list without the merged story', async () => {
    await openMerge()
    await pressElement('button', /^Haber large/)

    await pressElement('button', 'Birleştir')

    expect(getListedHeadlines()).toEqual(['Haber large', 'Haber small', 'Haber unrelated'])
  })

  test('cannot be confirmed if the stories were merged meanwhile', async () => {
    const server = await openMerge()
    server.setReply('GET /editor/stories/:id/merge-preview', buildErrorReply(409, 'already_merged'))

    await pressElement('button', /^Haber large/)

    expect(screen.getByText('Bu haberler zaten birleştirilmiş.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Birleştir' })).toBeDisabled()
  })
})

describe('split', () => {
  async function openSplit(selectedIds) {
    const articles = ['a', 'b', 'c'].map((id) => buildArticle({ id }))
    const environment = await createEditorEnvironment({
      stories: [buildStoryDetail({ id: 'original', articles })],
    })
    const { server } = environment
    server.setReply('POST /stories/original/split', () => {
      server.stories = [...server.stories, buildStoryDetail({ id: 'created' })]
      return server.stories[1]
    })
    await renderApp(environment, '/editor')
    await pressElement('button', 'Ayır: Haber original')
    for (const id of selectedIds) await pressElement('checkbox', `Başlık ${id}, Örnek Gazete`)
    return server
  }

  test.each([
    [[], 'En az bir yazı seç.'],
    [['a', 'b', 'c'], 'En az bir yazı bu haberde kalmalı.'],
  ])('refuses the selection %j', async (selectedIds, expectedMessage) => {
    await openSplit(selectedIds)

    expect(screen.getByText(expectedMessage)).toBeVisible()
    expect(screen.getByRole('button', { name: 'Yeni habere taşı' })).toBeDisabled()
  })

  test('sends the articles that are still selected', async () => {
    const server = await openSplit(['a', 'b', 'c'])

    await pressElement('checkbox', 'Başlık b, Örnek Gazete')
    await pressElement('button', 'Yeni habere taşı')

    expect(server.getRequests('POST /stories/:id/split')[0].body).toEqual({
      articleIds: ['a', 'c'],
    })
  })

  test('returns to a list with the new story', async () => {
    await openSplit(['a'])

    await pressElement('button', 'Yeni habere taşı')

    expect(getListedHeadlines()).toEqual(['Haber original', 'Haber created'])
  })

  test('keeps the selection after a failure', async () => {
    const server = await openSplit(['a'])
    server.setReply('POST /stories/:id/split', buildErrorReply(503, 'database_unavailable'))

    await pressElement('button', 'Yeni habere taşı')

    expect(screen.getByText(/^Sunucuda geçici bir sorun var/)).toBeVisible()
    expect(screen.getByRole('checkbox', { name: 'Başlık a, Örnek Gazete' })).toBeChecked()
  })

  test('explains that one article cannot be split', async () => {
    const stories = [buildStoryDetail({ articles: [buildArticle()] })]

    await renderApp(await createEditorEnvironment({ stories }), '/editor/stories/story-1/split')

    expect(screen.getByText('Ayrılacak yazı yok')).toBeVisible()
  })
})
