import {
  buildLoadStates,
  disconnectDevice,
  expectText,
  fillField,
  openPath,
  pressButton,
  pressOption,
  pressTab,
  scrollToText,
  stubEmptyList,
  type States,
  type Step,
} from '../steps'

const clearStorage: Step = (page) => page.addInitScript(() => localStorage.clear())
// Chromium denies every permission that is not granted.
const denyNotifications: Step = (page) => page.context().grantPermissions([])
const openOnboarding = [clearStorage, openPath('/')]
const chooseInterests = ['Gündem', 'Ekonomi', 'Bilim'].map((name) => pressOption('checkbox', name))
const openLeaningsStep = [
  ...openOnboarding,
  ...chooseInterests,
  pressButton('Devam'),
  expectText('Kim yazmış'),
]
const openQuietHours = [openPath('/settings'), pressButton(/^Sessiz saatler/)]
const openResetSheet = [openPath('/settings'), pressButton('Verilerimi sıfırla')]
const openChangedInterests = [
  openPath('/settings/interests'),
  ...chooseInterests,
  pressOption('checkbox', 'Dünya'),
]

export const settingsStates: States = {
  'onboarding-interests-empty': [...openOnboarding, expectText('Henüz konu seçmedin')],
  'onboarding-interests': [...openOnboarding, ...chooseInterests, expectText('3 konu seçildi')],
  'onboarding-leanings': openLeaningsStep,
  'onboarding-notifications': [
    ...openLeaningsStep,
    pressButton('Devam'),
    expectText('Şimdi değil'),
  ],

  settings: [openPath('/settings'), expectText('Sistem')],
  'settings-end': { steps: [openPath('/settings')], scrollToSubject: scrollToText('Sürüm') },
  'settings-notifications-denied': [
    denyNotifications,
    openPath('/settings'),
    expectText('Sistem ayarlarından etkinleştir'),
  ],
  'settings-quiet-hours': [...openQuietHours, expectText('Başlangıç')],
  'settings-quiet-hours-invalid': [
    ...openQuietHours,
    fillField('Bitiş', '23:00'),
    expectText('aynı saat olamaz'),
  ],
  'settings-reset-sheet': [...openResetSheet, expectText('Hepsini sil')],
  'settings-reset-sheet-offline': [
    ...openResetSheet,
    disconnectDevice,
    expectText('yeniden bağlandığında'),
  ],
  'settings-interests': [openPath('/settings/interests'), expectText('6 konu seçildi')],
  'settings-interests-invalid': [...openChangedInterests, expectText('1 konu daha seç')],
  'settings-unsaved-sheet': [
    ...openChangedInterests,
    pressButton('Geri'),
    expectText('Kaydetmeden çık'),
  ],
  'settings-tags': [
    openPath('/explore'),
    pressOption('checkbox', 'Ankara'),
    pressOption('checkbox', 'TBMM'),
    pressTab('Akış'),
    pressButton('Ayarlar'),
    pressButton(/^Takip edilen/),
    expectText('2 / 100'),
  ],
  'settings-tags-empty': [openPath('/settings/tags'), expectText('takip etmiyorsun')],
  privacy: [openPath('/settings/privacy'), expectText('Kim olduğunu sormuyoruz')],
  'privacy-end': {
    steps: [openPath('/settings/privacy')],
    scrollToSubject: scrollToText('E-posta gönder'),
  },

  sources: [openPath('/sources'), expectText('kaynağı izliyoruz')],
  ...buildLoadStates('sources', '/sources', openPath('/sources')),
  'sources-empty': [
    stubEmptyList('/sources'),
    openPath('/sources'),
    expectText('Henüz kaynak yok'),
  ],
  'sources-method': [openPath('/sources'), pressTab('Yöntem'), expectText('Yazıyı değil')],
}
