import { act } from '@testing-library/react-native'
import { buildStoryCard, buildStoryCards } from '../../tests/support/builders'
import { advanceTime, createEnvironment } from '../../tests/support/environment'
import { TIMEOUT_REPLY } from '../../tests/support/fakeAdapter'
import { launchStore } from '../../tests/support/launchStore'
import { useCategoryFeed, useFeed, useRadar } from './storyListHooks'

async function renderList(useList, initialProps?) {
  const environment = await createEnvironment({ stories: buildStoryCards(45) })
  const app = await launchStore(environment)
  const hook = await app.renderStoreHook(useList, initialProps)

  async function callMethod(methodName) {
    act(() => hook.result.current[methodName]())
    await advanceTime()
  }

  return { ...environment, ...hook, callMethod }
}

describe.each([
  ['GET /feed', useFeed],
  ['GET /categories/agenda/feed', useCategoryFeed],
])('the list of %s', (route, useList) => {
  test('loads pages of 20 until the last one', async () => {
    const { result, callMethod } = await renderList(useList, 'agenda')
    expect(result.current.items).toHaveLength(20)

    await callMethod('loadNextPage')
    await callMethod('loadNextPage')

    expect(result.current.items).toHaveLength(45)
    expect(result.current.hasNextPage).toBe(false)
  })

  test('drops an id that a later page repeats', async () => {
    const { server, result, callMethod } = await renderList(useList, 'agenda')
    server.stories.unshift(buildStoryCard({ id: 'story-new' }))

    await callMethod('loadNextPage')

    expect(result.current.items).toHaveLength(39)
  })

  test.each([
    ['refresh', { firstPageError: { code: 'timeout' }, nextPageError: null }],
    ['loadNextPage', { firstPageError: null, nextPageError: { code: 'timeout' } }],
  ])('keeps its items and sets one error after a failed %s', async (methodName, expectedErrors) => {
    const { server, result, callMethod } = await renderList(useList, 'agenda')
    await callMethod('loadNextPage')
    server.setReply(route, TIMEOUT_REPLY)

    await callMethod(methodName)

    expect(result.current).toMatchObject(expectedErrors)
    expect(result.current.items).toHaveLength(40)
  })

  test('never appends a stale next page to a refreshed list', async () => {
    const { server, result, callMethod } = await renderList(useList, 'agenda')
    const sendStalePage = server.delayNextReply(route)
    await callMethod('loadNextPage')
    server.stories = [buildStoryCard({ id: 'story-new' })]
    await callMethod('refresh')

    sendStalePage()
    await advanceTime()

    expect(result.current.items).toMatchObject([{ id: 'story-new' }])
  })

  test('reports isRefreshing until the first page arrives', async () => {
    const { server, result, callMethod } = await renderList(useList, 'agenda')
    const sendPage = server.delayNextReply(route)

    await callMethod('refresh')
    expect(result.current).toMatchObject({ isRefreshing: true, isLoading: false })
    sendPage()
    await advanceTime()

    expect(result.current.isRefreshing).toBe(false)
  })

  test('loads a failed next page after reconnection', async () => {
    const { result, callMethod, setConnected } = await renderList(useList, 'agenda')
    await setConnected(false)
    await callMethod('loadNextPage')

    await setConnected(true)
    await advanceTime()

    expect(result.current.items).toHaveLength(40)
  })
})

test('the feed continues past a page of repeated ids', async () => {
  const { server, result, callMethod } = await renderList(useFeed)
  server.setReplyOnce('GET /feed', { items: buildStoryCards(20), nextCursor: '40' })

  await callMethod('loadNextPage')

  expect(result.current.items).toHaveLength(25)
})

test("the Radar hides the previous category's stories while it loads", async () => {
  const { server, result, rerender } = await renderList(useRadar, null)
  expect(result.current.items).toHaveLength(30)
  server.delayNextReply('GET /radar')

  rerender('sports')
  await advanceTime()

  expect(result.current).toMatchObject({ items: [], isLoading: true })
})
