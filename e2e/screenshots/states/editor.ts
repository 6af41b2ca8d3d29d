import { expect } from '@playwright/test'
import type { EditorSource, EditorSourceList } from '../../../app/src/lib/api/schema'
import { markStoryImportant, submitEditorLogin } from '../../support/editorActions'
import { getNotification } from '../../support/locators'
import { navigateBack } from '../../support/readerActions'
import { HOUR_MS } from '../../support/TestServer'
import {
  buildLoadStates,
  editResponse,
  expectBusyButton,
  expectStoryCards,
  expectText,
  failRequests,
  fillField,
  openPath,
  pressButton,
  pressOption,
  pressStoryCard,
  pressTab,
  scrollToText,
  stallRequests,
  stubEmptyList,
  stubResponse,
  type States,
  type Step,
} from '../steps'
import { FERRY_HEADLINE, SNOW_HEADLINE } from './samples'

const openSignIn = openPath('/editor/sign-in')
const openConsole = [openSignIn, submitEditorLogin]
const openSources = [...openConsole, pressTab('Kaynaklar')]
const openSource = [...openSources, pressButton(/^Emek Postası/)]
const openNewSource = [...openSources, pressButton('Kaynak ekle')]
const openStoryForm = [...openConsole, pressButton(`Düzenle: ${FERRY_HEADLINE}`)]
const openMerge = [
  ...openConsole,
  pressButton(`Birleştir: ${FERRY_HEADLINE}`),
  expectText('BENZEYENLER'),
]
const openSplit = [...openConsole, pressButton(`Ayır: ${FERRY_HEADLINE}`)]
const pressSave = pressButton('Kaydet')

function addRssFailure(source: EditorSource): EditorSource {
  const failingSince = new Date(Date.now() - 3 * HOUR_MS).toISOString()
  return {
    ...source,
    rssFeeds: source.rssFeeds.map((rssFeed) => ({
      ...rssFeed,
      failingSince,
      failureCause: 'timeout',
    })),
  }
}

const failFirstSource = editResponse<EditorSourceList>('/editor/sources', ({ items }) => ({
  items: items.map((source, index) => (index === 0 ? addRssFailure(source) : source)),
}))

const enableNotifications: Step = async (page) => {
  const profileResponse = page.waitForResponse((response) =>
    Boolean(response.request().postDataJSON()?.pushDeviceId),
  )
  await page.getByRole('switch', { name: 'Önemli gelişmeler' }).click()
  await profileResponse
}

export const editorStates: States = {
  'editor-sign-in': [openSignIn, expectText('Giriş yap')],
  'editor-sign-in-invalid': [openSignIn, pressButton('Giriş yap'), expectText('Parolanı yaz')],
  'editor-sign-in-busy': [
    stallRequests('/session/editor'),
    ...openConsole,
    expectBusyButton('Giriş yap'),
  ],
  'editor-sign-in-refused': [
    openSignIn,
    fillField('Kullanıcı adı', 'misafir'),
    fillField('Parola', 'yanlış parola'),
    pressButton('Giriş yap'),
    expectText('parola yanlış'),
  ],
  'editor-sign-in-expired': [
    stubResponse('/editor/stories', { code: 'unauthorized', message: '', details: {} }, 401),
    ...openConsole,
    expectText('süresi doldu'),
  ],
  'editor-sign-out-sheet': [
    ...openConsole,
    expectStoryCards,
    pressButton('Oturumu kapat'),
    expectText('Çıkış yap'),
  ],

  'editor-stories': [...openConsole, expectStoryCards],
  ...buildLoadStates('editor-stories', '/editor/stories', ...openConsole),
  'editor-stories-empty': [
    stubEmptyList('/editor/stories'),
    ...openConsole,
    expectText('Henüz haber yok'),
  ],
  'editor-stories-search-empty': [
    ...openConsole,
    fillField('Başlıkta ara', 'zzz'),
    expectText('Eşleşen haber yok'),
  ],
  'editor-story-form': [...openStoryForm, expectText('ÖNİZLEME')],
  'editor-story-form-invalid': [
    ...openStoryForm,
    fillField('Başlık', ''),
    pressSave,
    expectText('başlığını yaz'),
  ],
  'editor-merge': [...openMerge, expectStoryCards],
  ...buildLoadStates('editor-merge', /merge-candidates/, ...openMerge),
  'editor-merge-empty': [
    stubEmptyList(/merge-candidates/),
    ...openMerge,
    expectText('Benzer haber bulunamadı'),
  ],
  'editor-merge-sheet': [
    ...openMerge,
    pressStoryCard('kaynak'),
    (page) => expect(page.getByRole('dialog').getByText(/\d kaynak/)).toBeVisible(),
  ],
  'editor-split': [...openSplit, pressOption('checkbox', 'vapur'), expectText('1 yazı taşınır')],
  'editor-split-busy': [
    stallRequests(/split$/),
    ...openSplit,
    pressOption('checkbox', 'vapur'),
    pressButton('Yeni habere taşı'),
    expectBusyButton('Yeni habere taşı'),
  ],
  'editor-important-sheet': [
    ...openConsole,
    pressButton(`Önemli: ${FERRY_HEADLINE}`),
    expectText('cihaz'),
  ],

  'editor-sources': [...openSources, expectText('Son haber')],
  ...buildLoadStates('editor-sources', '/editor/sources', ...openSources),
  'editor-sources-empty': [
    stubEmptyList('/editor/sources'),
    ...openSources,
    expectText('Henüz kaynak yok'),
  ],
  'editor-sources-failing': [failFirstSource, ...openSources, expectText('yanıt vermiyor')],
  'editor-source-form': [...openSource, expectText('Kaynak etkin')],
  'editor-source-form-end': {
    steps: [...openSource],
    scrollToSubject: scrollToText('Eğilim notu'),
  },
  'editor-source-form-failing': {
    steps: [failFirstSource, ...openSource],
    scrollToSubject: scrollToText('20 saniye'),
  },
  'editor-source-form-busy': [
    stallRequests(/^\/sources\//),
    ...openSource,
    pressSave,
    expectBusyButton('Kaydet'),
  ],
  'editor-source-form-error': [
    failRequests(/^\/sources\//),
    ...openSource,
    pressSave,
    expectText('geçici bir sorun'),
  ],
  'editor-source-form-duplicate': [
    ...openSource,
    fillField('Alan adı', 'limansesi.example'),
    pressSave,
    expectText('zaten var'),
  ],
  'editor-source-form-new': [...openNewSource, expectText('Yeni kaynak')],
  'editor-source-form-invalid': [...openNewSource, pressSave, expectText('Kaynağın adını yaz')],
  'editor-rss-category-sheet': [
    ...openSource,
    pressButton(/^Kategori:/),
    expectText('RSS kategorisi'),
  ],

  notification: [
    openPath('/settings'),
    enableNotifications,
    ...openConsole,
    (page) => markStoryImportant(page, SNOW_HEADLINE),
    navigateBack,
    (page) => expect(getNotification(page)).toBeVisible(),
  ],
}
