import type { StoryPage } from '../../../app/src/lib/api/schema'
import { swipeScreen } from '../../support/gestures'
import { getStoryCards } from '../../support/locators'
import {
  buildLoadStates,
  disconnectDevice,
  editResponse,
  expectProgressBar,
  expectStoryCards,
  expectText,
  failRequests,
  fillField,
  openPath,
  pressButton,
  pressOption,
  scrollToSkeleton,
  scrollToText,
  stallRequests,
  stubEmptyList,
  stubResponse,
  type States,
  type Step,
} from '../steps'
import { LONG_HEADLINE } from './samples'

const NEXT_PAGE = /cursor=/

const openFeed = [openPath('/'), expectStoryCards]
const openCards = [openPath('/'), pressButton('Kart görünümü')]
const openRadar = [openPath('/radar'), expectStoryCards]
const openExplore = [openPath('/explore'), expectText(/^\d+ haber$/)]
const breakImages = stubResponse(/illustrations/, 'not an image')
const swipeRight: Step = (page) => swipeScreen(page, { x: 60, y: 350 }, { x: 320, y: 350 })
const scrollToListEnd: Step = (page) => getStoryCards(page).nth(19).scrollIntoViewIfNeeded()
const lengthenHeadlines = editResponse<StoryPage>(/^\/(feed|radar)/, (storyPage) => ({
  ...storyPage,
  items: storyPage.items.map((story) => ({ ...story, headline: LONG_HEADLINE, important: true })),
}))
const openSlideAfterPage = [
  editResponse<StoryPage>(/^\/feed\?limit/, (storyPage) => ({
    ...storyPage,
    items: storyPage.items.slice(0, 1),
  })),
  ...openCards,
  pressButton('Sonraki haber'),
]

export const listStates: States = {
  feed: openFeed,
  ...buildLoadStates('feed', '/feed', openPath('/')),
  'feed-empty': [stubEmptyList('/feed'), openPath('/'), expectText('uygun haber henüz yok')],
  'feed-cached-error': [
    ...openFeed,
    failRequests('/feed'),
    openPath('/'),
    expectText('Tekrar dene'),
  ],
  'feed-cached-offline': [...openFeed, disconnectDevice, expectText('Son güncelleme')],
  'feed-next-page-loading': {
    steps: [stallRequests(NEXT_PAGE), ...openFeed, scrollToListEnd],
    scrollToSubject: scrollToSkeleton,
  },
  'feed-next-page-error': {
    steps: [failRequests(NEXT_PAGE), ...openFeed, scrollToListEnd],
    scrollToSubject: scrollToText('Sonraki haberler yüklenemedi'),
  },
  'feed-end': {
    steps: [stubEmptyList(NEXT_PAGE), ...openFeed, scrollToListEnd],
    scrollToSubject: scrollToText('hepsi bu kadar'),
  },
  'feed-broken-image': [breakImages, ...openFeed],
  'feed-long-headline': [lengthenHeadlines, ...openFeed],
  'feed-saved': [...openFeed, pressButton('Kaydet'), expectText('Kaydedildi')],

  cards: [...openCards, expectText('1 / 20')],
  ...buildLoadStates('cards', '/feed', ...openCards),
  'cards-empty': [stubEmptyList('/feed'), ...openCards, expectText('uygun haber henüz yok')],
  'cards-cached-offline': [
    ...openCards,
    expectText('1 / 20'),
    disconnectDevice,
    expectText('Son güncelleme'),
  ],
  'cards-next-page-loading': [stallRequests(NEXT_PAGE), ...openSlideAfterPage, expectProgressBar],
  'cards-next-page-error': [
    failRequests(NEXT_PAGE),
    ...openSlideAfterPage,
    expectText('Tekrar dene'),
  ],
  'cards-end': [stubEmptyList(NEXT_PAGE), ...openSlideAfterPage, expectText('Akışı yenile')],
  'cards-broken-image': [breakImages, ...openCards, expectText('1 / 20')],
  'cards-long-headline': [lengthenHeadlines, ...openCards, expectText('1 / 20')],
  'cards-saved': [...openCards, expectText('12 kaynak'), swipeRight, expectText('Kaydedildi')],

  radar: openRadar,
  ...buildLoadStates('radar', '/radar', openPath('/radar')),
  'radar-empty': [stubEmptyList('/radar'), openPath('/radar'), expectText('Radar şimdilik sakin')],
  'radar-cached-offline': [...openRadar, disconnectDevice, expectText('Son güncelleme')],
  'radar-filtered': [...openRadar, pressOption('radio', 'Siyaset'), expectStoryCards],
  'radar-long-headline': [lengthenHeadlines, ...openRadar],

  category: [openPath('/category/sports'), expectStoryCards],
  ...buildLoadStates('category', /^\/categories/, openPath('/category/sports')),
  'category-empty': [
    stubEmptyList(/^\/categories/),
    openPath('/category/sports'),
    expectText('henüz haber yok'),
  ],

  explore: openExplore,
  ...buildLoadStates('explore', '/tags/popular', openPath('/explore')),
  'explore-empty': {
    steps: [stubEmptyList('/tags/popular'), openPath('/explore')],
    scrollToSubject: scrollToText('öne çıkan etiket yok'),
  },
  'explore-search-hint': [...openExplore, fillField('Etiket ara', 'a'), expectText('en az 2 harf')],
  'explore-search': [
    ...openExplore,
    fillField('Etiket ara', 'an'),
    expectText('Anayasa'),
    pressOption('checkbox', 'Ankara'),
    expectText('Takipte'),
  ],
  'explore-search-empty': [
    ...openExplore,
    fillField('Etiket ara', 'zzz'),
    expectText('Etiket bulunamadı'),
  ],
}
