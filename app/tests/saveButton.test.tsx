import { fireEvent, screen } from '@testing-library/react-native'
import * as pagedStoryListModule from '../src/components/PagedStoryList'
import * as saveButtonModule from '../src/components/SaveButton'
import * as storyCardModule from '../src/components/StoryCard'
import { buildStoryCard, buildStoryCards } from './support/builders'
import { advanceTime, createEnvironment } from './support/environment'
import { getListedStoryIds } from './support/listActions'
import { pressElement } from './support/pressElement'
import { renderApp } from './support/renderApp'

function buildUnlistedStories(count) {
  return Array.from({ length: count }, (_, index) => buildStoryCard({ id: `unlisted-${index}` }))
}

test('the button saves its story', async () => {
  const environment = await createEnvironment({ stories: buildStoryCards(1) })
  await renderApp(environment)

  await pressElement('button', 'Kaydet')

  expect(environment.server.getSavedStoryIds()).toEqual(['story-1'])
  expect(screen.getByText('Kaydedildi')).toBeOnTheScreen()
})

test('the button of a saved story unsaves it', async () => {
  const stories = buildStoryCards(1)
  const environment = await createEnvironment({ stories, savedStories: stories })
  await renderApp(environment)

  await pressElement('button', 'Kaydedilenlerden çıkar')

  expect(environment.server.getSavedStoryIds()).toEqual([])
})

test('undo restores an unsaved story', async () => {
  const stories = buildStoryCards(1)
  const environment = await createEnvironment({ stories, savedStories: stories })
  await renderApp(environment)
  await pressElement('button', 'Kaydedilenlerden çıkar')

  await pressElement('button', 'Geri al')

  expect(environment.server.getSavedStoryIds()).toEqual(['story-1'])
})

test('the 501st save shows the limit instead of a confirmation', async () => {
  await renderApp(
    await createEnvironment({
      stories: buildStoryCards(1),
      savedStories: buildUnlistedStories(500),
    }),
  )

  await pressElement('button', 'Kaydet')

  expect(screen.getByText(/Kaydettiğin haberlerden bazılarını kaldır/)).toBeOnTheScreen()
  expect(screen.queryByText('Kaydedildi')).toBeNull()
})

test('the 500th save among 100 cached stories re-renders only the button of that card', async () => {
  const renderList = jest.spyOn(pagedStoryListModule, 'PagedStoryList')
  const renderCard = jest.spyOn(storyCardModule, 'StoryCard')
  const renderButton = jest.spyOn(saveButtonModule, 'SaveButton')
  const environment = await createEnvironment({
    cachedStories: buildStoryCards(100),
    savedStories: buildUnlistedStories(499),
  })
  // The first page would replace the cached stories.
  environment.server.delayNextReply('GET /feed')
  await renderApp(environment)
  expect(getListedStoryIds()).toHaveLength(100)
  for (const renderSpy of [renderList, renderCard, renderButton]) {
    expect(renderSpy).toHaveBeenCalled()
    renderSpy.mockClear()
  }

  fireEvent.press(screen.getAllByRole('button', { name: 'Kaydet' })[2])
  await advanceTime(1000)

  expect(environment.server.getSavedStoryIds()).toHaveLength(500)
  expect(renderButton.mock.calls.map(([props]) => props.story.id)).toEqual(['story-3'])
  expect(renderCard).toHaveBeenCalledTimes(0)
  expect(renderList).toHaveBeenCalledTimes(0)
})
