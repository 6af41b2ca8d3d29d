import { expect } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import type { StoryDetail, StoryPage } from '../../../app/src/lib/api/schema'
import { swipeScreen } from '../../support/gestures'
import { getButton } from '../../support/locators'
import { navigateBack } from '../../support/readerActions'
import {
  buildLoadStates,
  disconnectDevice,
  editResponse,
  expectProgressBar,
  expectStoryCards,
  expectText,
  failRequests,
  openPath,
  pressButton,
  pressOption,
  pressStoryCard,
  pressTab,
  scrollToSkeleton,
  scrollToText,
  stallRequests,
  stubResponse,
  type States,
  type Step,
} from '../steps'
import { FERRY_HEADLINE, INTEREST_RATE_HEADLINE, LONG_HEADLINE } from './samples'

const STORY = /^\/stories\//
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000'
const MAX_SAVED_STORY_COUNT = 500
const ARTICLE_LABEL = /, (Sol|Merkez|Sağ), /

const openStoryCard = [openPath('/'), pressStoryCard(FERRY_HEADLINE)]
const openStory = [...openStoryCard, expectText('SOL · ')]
const openUnknownStory = openPath(`/story/${UNKNOWN_ID}`)
const openUnknownArticle = openPath(`/reader?storyId=${UNKNOWN_ID}&articleId=${UNKNOWN_ID}`)
const pressSave = pressButton('Kaydet')
const openSaved = [
  openPath('/'),
  pressSave,
  pressSave,
  pressSave,
  pressSave,
  expectText('Kaydedildi'),
  openPath('/library'),
  expectStoryCards,
]
const openRecent = [
  ...openStory,
  navigateBack,
  pressStoryCard(INTEREST_RATE_HEADLINE),
  navigateBack,
  pressTab('Kitaplık'),
  pressTab('Son bakılanlar'),
  expectText('Tümünü temizle'),
]
const swipeLeft: Step = (page) => swipeScreen(page, { x: 330, y: 260 }, { x: 60, y: 260 })
const expectArticlePage: Step = (page) =>
  expect(page.frameLocator('iframe').locator('h1')).toBeVisible()

/** Fills the saved list with copies of the feed's stories. */
const stubFullSavedList: Step = async (page, apiUrl) => {
  const feedResponse = page.waitForResponse(/\/feed\?/)
  await page.goto('/')
  const { items: stories }: StoryPage = await (await feedResponse).json()
  const items = Array.from({ length: MAX_SAVED_STORY_COUNT }, (_, index) => ({
    story: { ...stories[index % stories.length], id: randomUUID() },
    savedAt: new Date(),
  }))
  await stubResponse('/saved', { items })(page, apiUrl)
}

function editStory(changes: Partial<StoryDetail>): Step {
  return editResponse<StoryDetail>(STORY, (story) => ({ ...story, ...changes }))
}

function readArticles(headline: string, articleCount: number): Step[] {
  const articleSteps = Array.from({ length: articleCount }, (_, index): Step[] => [
    // The three rows of the comparison precede the full list.
    (page) =>
      getButton(page, ARTICLE_LABEL)
        .nth(3 + index)
        .click(),
    expectArticlePage,
    navigateBack,
  ])
  return [pressStoryCard(headline), ...articleSteps.flat(), navigateBack]
}

const openThreshold = [
  openPath('/'),
  ...readArticles(FERRY_HEADLINE, 3),
  pressButton('Perspektifim'),
  expectText('3/10'),
]
const openAnalysis = [
  openPath('/'),
  ...readArticles(FERRY_HEADLINE, 5),
  ...readArticles(INTEREST_RATE_HEADLINE, 7),
  pressButton('Perspektifim'),
]

export const storyStates: States = {
  story: openStory,
  ...buildLoadStates('story', STORY, openUnknownStory),
  'story-missing': [openUnknownStory, expectText('Bu haberi bulamadık')],
  'page-missing': [openPath('/unknown'), expectText('Akışa göz at')],
  'story-tags': {
    steps: [...openStory, pressOption('checkbox', 'Ulaşım')],
    scrollToSubject: scrollToText('ETİKETLERİ TAKİP ET'),
  },
  'story-articles': { steps: [...openStory], scrollToSubject: scrollToText('MERKEZ · ') },
  'story-articles-loading': {
    steps: [stallRequests(STORY), ...openStoryCard],
    scrollToSubject: scrollToSkeleton,
  },
  'story-cached-error': [failRequests(STORY), ...openStoryCard, expectText('Tekrar dene')],
  'story-cached-offline': [...openStory, disconnectDevice, expectText('Son güncelleme')],
  'story-empty-bucket': {
    steps: [openPath('/category/politics'), pressStoryCard('Sağ 0')],
    scrollToSubject: scrollToText('İzlediğimiz sağ'),
  },
  'story-merged': [editStory({ id: UNKNOWN_ID }), ...openStory, expectText('birleştirildi')],
  'story-archived': [editStory({ status: 'archived' }), ...openStory],
  'story-broken-image': [stubResponse(/illustrations/, 'not an image'), ...openStory],
  'story-no-image': [editStory({ imageUrl: null }), ...openStory],
  'story-long-headline': [editStory({ headline: LONG_HEADLINE }), ...openStory],
  'source-sheet': [...openStory, pressButton(/^Kaynak hakkında/), expectText('Son güncelleme:')],
  'source-sheet-unrated': [
    openPath('/sources'),
    pressButton(/^Kırlangıç/),
    expectText('Son güncelleme:'),
  ],

  reader: [...openStory, pressButton(ARTICLE_LABEL), expectArticlePage],
  'reader-loading': [stallRequests(STORY), openUnknownArticle, expectProgressBar],
  'reader-page-loading': [
    ...openStory,
    stallRequests(/^\/outlets\/(?!illustrations)/),
    pressButton(ARTICLE_LABEL),
    expectProgressBar,
  ],
  'reader-error': [openUnknownArticle, expectText('Bu haber açılamıyor')],
  'reader-offline': [
    ...openStory,
    disconnectDevice,
    expectText('Çevrimdışı'),
    pressButton(ARTICLE_LABEL),
    expectText('bağlantı gerekiyor'),
  ],

  'library-saved': openSaved,
  'library-saved-empty': [openPath('/library'), expectText('Henüz kaydın yok')],
  'library-saved-removed': [...openSaved, swipeLeft, expectText('Geri al')],
  'library-saved-limit': [stubFullSavedList, openPath('/library'), expectText('bazılarını kaldır')],
  'library-offline': [...openSaved, disconnectDevice, expectText('Çevrimdışı')],
  'library-recent': openRecent,
  'library-recent-empty': [
    openPath('/library'),
    pressTab('Son bakılanlar'),
    expectText('şimdilik boş'),
  ],
  'library-clear-sheet': [
    ...openRecent,
    pressButton('Tümünü temizle'),
    expectText('temizlensin mi?'),
  ],

  perspective: [...openAnalysis, expectText('Denge endeksi')],
  ...buildLoadStates('perspective', '/perspective', openPath('/perspective')),
  'perspective-suggestions': {
    steps: [...openAnalysis],
    scrollToSubject: scrollToText('en az okuduğun taraf'),
  },
  'perspective-empty': [openPath('/perspective'), expectText('0/10')],
  'perspective-threshold': openThreshold,
  'perspective-cached-offline': [...openThreshold, disconnectDevice, expectText('Son güncelleme')],
}
