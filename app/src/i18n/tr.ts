const formatLengthError = (maxLength: number) => `En fazla ${maxLength} karakter olabilir.`

/** Every string that a user sees, nested by screen. */
export const strings = {
  brand: { name: 'Yelpaze', tagline: 'Bir haber,\nher açıdan.' },
  tabs: { feed: 'Akış', radar: 'Radar', explore: 'Keşfet', library: 'Kitaplık' },
  notificationChannelName: 'Önemli gelişmeler',

  actions: {
    back: 'Geri',
    cancel: 'Vazgeç',
    clearSearch: 'Aramayı temizle',
    close: 'Kapat',
    retry: 'Tekrar dene',
    save: 'Kaydet',
    share: 'Paylaş',
    undo: 'Geri al',
  },

  categories: {
    agenda: 'Gündem',
    politics: 'Siyaset',
    economy: 'Ekonomi',
    world: 'Dünya',
    technology: 'Teknoloji',
    sports: 'Spor',
    health: 'Sağlık',
    science: 'Bilim',
    culture: 'Kültür',
  },

  leanings: {
    buckets: { left: 'Sol', centre: 'Merkez', right: 'Sağ', unrated: 'Değerlendirilmedi' },
    disclaimer: 'Eğilimler bir rehberdir, kesin hüküm değildir.',
    chartLabel: (counts: { leftCount: number; centreCount: number; rightCount: number }) =>
      `Kaynak dağılımı: sol ${counts.leftCount}, merkez ${counts.centreCount}, sağ ${counts.rightCount}`,
  },

  counts: {
    sources: (count: number) => `${count} kaynak`,
    stories: (count: number) => `${count.toLocaleString('tr-TR')} haber`,
  },

  time: {
    justNow: 'az önce',
    minutes: (count: number) => `${count} dk`,
    hours: (count: number) => `${count} sa`,
    days: (count: number) => `${count} gün`,
  },

  storyCard: { important: 'Önemli', read: 'Okundu', rank: (rank: number) => `${rank}. sıra` },
  articleRow: { aboutSource: (source: string) => `Kaynak hakkında: ${source}` },

  states: {
    loading: 'Yükleniyor',
    offline: 'Çevrimdışı',
    lastUpdated: (relativeTime: string) => `Son güncelleme ${relativeTime}`,
    loadFailed: 'Şu an yüklenemiyor',
    nextPageFailed: 'Sonraki haberler yüklenemedi.',
    endOfList: 'Şimdilik hepsi bu kadar',
  },

  missingPage: {
    title: 'Bu sayfayı bulamadık',
    message: 'Açtığın bağlantı eski ya da hatalı olabilir.',
  },

  errors: {
    offline: 'Bağlantı kurulamadı. İnternetini kontrol edip tekrar dene.',
    timeout: 'Bağlantı çok yavaş, yanıt alınamadı.',
    invalid_input: 'Girdiğin bilgiler kabul edilmedi. Kontrol edip tekrar dene.',
    unauthorized: 'Oturumun doğrulanamadı. Tekrar dene.',
    invalid_credentials: 'Kullanıcı adı ya da parola yanlış.',
    forbidden: 'Bu işlem için yetkin yok.',
    not_found: 'Aradığın içerik bulunamadı. Kaldırılmış olabilir.',
    method_not_allowed: 'Bu işlem desteklenmiyor. Uygulamayı güncellemeyi dene.',
    duplicate_domain: 'Bu alan adıyla kayıtlı bir kaynak zaten var.',
    already_merged: 'Bu haberler zaten birleştirilmiş.',
    story_archived: 'Bu haber arşivlendiği için değiştirilemez.',
    saved_limit_reached:
      'Kaydettiğin haberlerden bazılarını kaldır. En fazla 500 haber kaydedebilirsin.',
    tag_limit_reached: 'En fazla 100 etiket takip edebilirsin. Önce birkaçını bırak.',
    body_too_large: 'Gönderdiğin içerik çok uzun. Kısaltıp tekrar dene.',
    rate_limited: 'Çok fazla deneme yapıldı. Biraz bekleyip tekrar dene.',
    database_unavailable: 'Sunucuda geçici bir sorun var.',
    internal_error: 'Bizden kaynaklanan bir sorun oluştu. Birazdan tekrar dene.',
  },

  saveButton: {
    unsave: 'Kaydedilenlerden çıkar',
    saved: 'Kaydedildi',
    unsaved: 'Kaydedilenlerden çıkarıldı',
  },

  interestsPicker: {
    label: 'İlgi alanları',
    noneSelected: 'Henüz konu seçmedin',
    selectedCount: (count: number) => `${count} konu seçildi`,
    missingCount: (count: number) => `${count} konu daha seç`,
  },

  onboarding: {
    progress: (step: number, stepCount: number) => `${stepCount} adımdan ${step}. adım`,
    continue: 'Devam',
    interests: {
      message: (minCount: number) => `Akışını oluşturmak için en az ${minCount} konu seç.`,
    },
    leanings: {
      title: 'Kim yazmış,\nbir bakışta gör.',
      message: 'Çubuk, haberi soldan, merkezden ve sağdan kaç kaynağın yazdığını gösterir.',
      exampleLabel: 'Örnek haber',
      exampleHeadline: 'Çarşı araç trafiğine kapanıyor',
      exampleTitles: {
        left: 'Çarşı kararı esnafa sorulmadan alındı',
        centre: 'Çarşıya mayıstan sonra araç giremeyecek',
        right: 'Tarihî çarşı yayalarla nefes alacak',
      },
    },
    notifications: {
      title: 'Önemli gelişmeleri\nkaçırma.',
      message: 'Yalnızca gerçekten bilmen gereken bir şey olduğunda haber veririz.',
      exampleMessage: 'Örnek: Fırtına nedeniyle deniz seferleri iptal edildi',
      dailyLimit: 'Günde en fazla 3 bildirim',
      quietHours: 'Sessiz saatleri sen belirlersin',
      allow: 'Bildirimleri aç',
      skip: 'Şimdi değil',
    },
  },

  feed: {
    openCards: 'Kart görünümü',
    openPerspective: 'Perspektifim',
    openSettings: 'Ayarlar',
    empty: {
      title: 'İlgi alanlarına uygun haber henüz yok',
      message: 'Birkaç konu daha eklersen akışın hemen hareketlenir.',
      action: 'İlgi alanlarını düzenle',
    },
  },

  cards: {
    openList: 'Liste görünümü',
    position: (position: number, count: number) => `${position} / ${count}`,
    positionLabel: (position: number, count: number) => `${count} haberden ${position}. haber`,
    compare: 'Kaynakları karşılaştır',
    previous: 'Önceki haber',
    next: 'Sonraki haber',
    gestureHint: 'Yukarı kaydır: sonraki · Sağa kaydır: kaydet',
    nextPageFailed: 'Sonraki haberler yüklenemedi',
    end: {
      message: 'Akışındaki bütün haberleri gördün.',
      refresh: 'Akışı yenile',
    },
  },

  radar: {
    subtitle: 'Son 72 saatte en çok yazılanlar',
    filterLabel: 'Kategori',
    allCategories: 'Tümü',
    empty: {
      title: 'Radar şimdilik sakin',
      message: 'Son 72 saatte birden çok kaynağın yazdığı bir haber yok.',
      categoryMessage: (category: string) =>
        `${category} kategorisinde son 72 saatte öne çıkan bir haber yok.`,
      showAll: 'Tüm kategorileri göster',
      refresh: 'Yenile',
    },
  },

  categoryFeed: {
    empty: {
      title: 'Bu kategoride henüz haber yok',
      message: 'Bir haberi en az iki kaynak yazdığında burada görürsün.',
      action: 'Diğer kategorilere bak',
    },
  },

  story: {
    summaryCredit: (sourceName: string) => `— ${sourceName}`,
    chartTitle: 'Kaynak dağılımı',
    unratedSources: (count: number) => `Değerlendirilmemiş ${count} kaynak çubuğa dahil değil.`,
    comparisonTitle: 'Kim nasıl yazdı?',
    emptyBucket: {
      left: 'İzlediğimiz sol kaynaklarda bu haberle eşleşen bir başlık bulamadık.',
      centre: 'İzlediğimiz merkez kaynaklarda bu haberle eşleşen bir başlık bulamadık.',
      right: 'İzlediğimiz sağ kaynaklarda bu haberle eşleşen bir başlık bulamadık.',
    },
    tagsTitle: 'Etiketleri takip et',
    articlesTitle: 'Tüm başlıklar',
    articlesUnavailable: 'Başlıkların tamamı, bağlantı kurulunca burada görünecek.',
    showMoreArticles: (count: number) => `${count} başlık daha göster`,
    merged: 'Açtığın haber, aynı olayı anlatan bu haberle birleştirildi.',
    archived: 'Bu haber arşivde; artık güncellenmiyor.',
    missingTitle: 'Bu haberi bulamadık',
    missingMessage: 'Haber kaldırılmış ya da bağlantısı hatalı olabilir.',
    browseFeed: 'Akışa göz at',
    shareFailed: 'Paylaşım başlatılamadı. Tekrar dene.',
  },

  sourceSheet: {
    positions: ['Sol', 'Merkez-sol', 'Merkez', 'Merkez-sağ', 'Sağ'],
    scaleLabel: (position: string) => `Beş basamaklı ölçekteki yeri: ${position}`,
    noteTitle: 'Neden bu eğilim?',
    unratedNoteTitle: 'Bu kaynak hakkında',
    unrated: 'Bu kaynağın eğilimi değerlendirilmedi; yazıları listelenir ama çubukta sayılmaz.',
    noNote: 'Bu kaynak için henüz bir açıklama yazılmadı.',
    noteOffline: 'Açıklamayı görmek için bağlantı gerekiyor.',
    updatedAt: (date: string) => `Son güncelleme: ${date}`,
    allSources: 'Tüm kaynaklar ve yöntem',
  },

  reader: {
    progressLabel: 'Sayfa yükleniyor',
    openInBrowser: 'Tarayıcıda aç',
    browserFailed: 'Tarayıcı açılamadı.',
    goBack: 'Geri dön',
    offlineTitle: 'Bu haber için bağlantı gerekiyor',
    offlineMessage: 'Tam metin kaynağın sitesinde. Bağlantın gelir gelmez açılacak.',
    failedTitle: 'Bu haber açılamıyor',
    failedMessage: 'Kaynağın sitesi yanıt vermiyor ya da sayfa kaldırılmış olabilir.',
  },

  library: {
    segmentsLabel: 'Kitaplık bölümleri',
    offline: 'Kitaplığını kullanabilirsin',
    saved: {
      title: 'Kaydedilenler',
      swipeHint: 'Çıkarmak için sola kaydır',
      remove: 'Çıkar',
      emptyTitle: 'Henüz kaydın yok',
      emptyMessage: 'Kaydettiğin haberler burada durur; bağlantın yokken de açılır.',
    },
    recent: {
      title: 'Son bakılanlar',
      clearAll: 'Tümünü temizle',
      clearTitle: 'Geçmiş temizlensin mi?',
      clearMessage:
        'Son bakılanlar ve okundu işaretleri silinir. Kaydettiğin haberler ve Perspektifim olduğu gibi kalır.',
      clearConfirm: 'Temizle',
      emptyTitle: 'Burası şimdilik boş',
      emptyMessage: 'Açtığın son 50 haberi burada yeniden bulabilirsin.',
    },
  },

  perspective: {
    title: 'Perspektifim',
    period: 'Son 30 gün',
    balances: {
      left: 'Okumaların sola yakın görünüyor',
      centreLeft: 'Okumaların merkez-sola yakın görünüyor',
      balanced: 'Okumaların dengeli görünüyor',
      centreRight: 'Okumaların merkez-sağa yakın görünüyor',
      right: 'Okumaların sağa yakın görünüyor',
      unrated: 'Okuduğun kaynaklar henüz değerlendirilmedi',
    },
    balanced: 'Dengeli',
    balanceIndex: (index: string) => `Denge endeksi ${index}`,
    scaleLabel: (index: string) => `Denge endeksi ${index}; −2 sol, +2 sağ`,
    opens: 'okuma',
    donutLabel: (openCount: number, shares: string) => `${openCount} okuma: ${shares}`,
    categoriesTitle: 'Konulara göre',
    suggestionsTitle: 'Bir de buradan bak',
    suggestionsHint: 'Baktığın haberleri, en az okuduğun taraf böyle yazdı.',
    method: 'Analiz, açtığın yazılara dayanır; görüşünü değil, okuduklarını yansıtır.',
    threshold: {
      title: 'Analizini görmek için birkaç haber daha oku.',
      message: (remainingCount: number) =>
        `${remainingCount} okuma kaldı. Bir haberin içinden açtığın her yazı bir okuma sayılır.`,
      progressLabel: (openCount: number, requiredCount: number) =>
        `${requiredCount} okumadan ${openCount} tanesi tamamlandı`,
    },
  },

  explore: {
    searchLabel: 'Etiket ara',
    searchHint: (minLength: number) => `Aramak için en az ${minLength} harf yaz.`,
    categories: 'Kategoriler',
    popularTags: 'Öne çıkan etiketler',
    followHint: 'Takip ettiğin etiketler akışına eklenir.',
    follow: 'Takip et',
    following: 'Takipte',
    followLabel: (tagLabel: string) => `${tagLabel} etiketini takip et`,
    noPopularTags: {
      title: 'Henüz öne çıkan etiket yok',
      text: 'Haberler geldikçe en çok geçen adlar ve konular burada görünür.',
    },
    noResults: {
      title: 'Etiket bulunamadı',
      message: 'Daha kısa yazmayı ya da bir kişi, yer veya konu adı aramayı dene.',
      action: 'Öne çıkanlara dön',
    },
  },

  settings: {
    title: 'Ayarlar',
    sections: {
      appearance: 'Görünüm',
      feed: 'Akış',
      notifications: 'Bildirimler',
      privacy: 'Gizlilik',
      about: 'Hakkında',
    },
    theme: 'Tema',
    themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
    interestCount: (count: number) => `${count} konu`,
    notifyImportant: 'Önemli gelişmeler',
    enableInSystemSettings: 'Sistem ayarlarından etkinleştir',
    analytics: 'Anonim kullanım verisi',
    reset: {
      label: 'Verilerimi sıfırla',
      title: 'Verilerin sıfırlansın mı?',
      message:
        'İlgi alanların, etiketlerin, kaydettiğin haberler, okuma geçmişin ve ayarların hem bu telefondan hem sunucumuzdan silinir. Bunu geri alamazsın.',
      offlineNote: 'Sunucudaki verilerin, uygulama yeniden bağlandığında silinir.',
      confirm: 'Hepsini sil',
    },
    editorConsole: 'Editör paneli',
    version: 'Sürüm',
  },

  interestSettings: {
    title: 'İlgi alanları',
    heading: 'Akışında\nneler olsun?',
    description: (minCount: number) =>
      `En az ${minCount} konu seç. Seçmediklerine Keşfet’ten her zaman göz atabilirsin.`,
    saved: 'İlgi alanların güncellendi',
  },

  followedTags: {
    title: 'Takip edilen etiketler',
    description: 'Takip ettiğin etiketlerin haberleri, konusu ne olursa olsun akışına gelir.',
    count: (count: number, maxCount: number) => `${count} / ${maxCount} etiket`,
    explore: 'Etiketleri keşfet',
    emptyTitle: 'Henüz etiket takip etmiyorsun',
  },

  quietHours: {
    title: 'Sessiz saatler',
    description: 'Bu saatlerde bildirim almazsın; kaçırdıkların sonradan da gelmez.',
    turnOff: 'Sessiz saatleri kapat',
    start: 'Başlangıç',
    end: 'Bitiş',
    off: 'Kapalı',
    range: (start: string, end: string) => `${start} – ${end}`,
    active: 'Şu an etkin',
    activeNote: 'Şu an bu aralığın içindesin.',
    equalTimes: 'Başlangıç ve bitiş aynı saat olamaz.',
  },

  sourceDirectory: {
    title: 'Kaynaklar ve yöntem',
    segments: { sources: 'Kaynaklar', method: 'Yöntem' },
    summary: (count: number) => `${count} kaynağı izliyoruz`,
    empty: {
      title: 'Henüz kaynak yok',
      message: 'Editörler kaynak ekledikçe hepsini eğilimleriyle burada göreceksin.',
      action: 'Yenile',
    },
  },

  method: {
    ratings: 'Eğilimler nasıl belirlenir?',
    scale: {
      title: 'Yazıyı değil, kaynağı değerlendiririz',
      text: 'Bir kaynağın genel yayın çizgisi, soldan sağa beş basamaklı bir ölçeğe yerleşir. Soldaki iki basamak Sol, ortadaki Merkez, sağdaki iki basamak Sağ olarak görünür.',
    },
    origin: {
      title: 'İlk değerleri yapay zekâ verdi',
      text: 'Başlangıç değerlerini, kaynaklar hakkındaki kamuya açık tanımlara bakarak bir yapay zekâ modeli verdi. Bunları güncel tutmak ve düzeltmek editörlerin işi. Bir kaynağa dokunarak notunu ve son güncellenme tarihini görebilirsin.',
    },
    limits: {
      title: 'Eğilim, doğruluk puanı değildir',
      text: 'Merkezde olmak tarafsız ya da haklı olmak demek değil. Tek bir eksen Türkiye’deki her görüş ayrılığını anlatamaz; bir yazı da kaynağının çizgisinden ayrılabilir.',
    },
    grouping: 'Haberler nasıl gruplanır?',
    matching: {
      title: 'Aynı olay, tek başlık',
      text: 'Kaynakların RSS akışlarını birkaç dakikada bir okuruz. Başlığı, özeti ve zamanı birbirine yakın yazılar otomatik olarak tek haberde toplanır. Bir haber, en az iki kaynak yazdığında listelere girer.',
    },
    headline: {
      title: 'Başlığı eğilime göre seçmeyiz',
      text: 'Kaynakların başlıkları arasından en sade ve diğerlerine en yakın olanı alırız. Özetin hangi kaynaktan alındığı hemen altında yazar.',
    },
    counting: {
      title: 'Her kaynak bir kez sayılır',
      text: 'Bir kaynak aynı olayı kaç kez yazarsa yazsın çubukta bir kez yer alır. Değerlendirilmemiş kaynaklar toplam sayıya girer, çubuğa girmez.',
    },
    mistakes: {
      title: 'Eşleştirme yanılabilir',
      text: 'Bir tarafın boş görünmesi, o tarafta kimsenin yazmadığını kanıtlamaz. Editörler haberleri birleştirebilir, ayırabilir ve başlıklarını düzeltebilir.',
    },
    contactPrompt: 'Bir değerlendirmeye katılmıyor ya da eksik bir kaynak görüyorsan bize yaz.',
  },

  privacy: {
    title: 'Gizlilik ve iletişim',
    heading: 'Kim olduğunu sormuyoruz',
    introduction:
      'Adını, e-postanı ya da telefon numaranı istemeyiz; seni rastgele bir kimlikle tanırız. Sakladığımız her şey, süresiyle birlikte aşağıda.',
    retentionLabel: (retention: string) => `Saklama süresi: ${retention}`,

    device: 'Telefonunda',
    preferences: {
      title: 'Ayarların ve kimliğin',
      text: 'İlgi alanların, etiketlerin, tercihlerin, oturum anahtarın, rastgele kurulum kimliğin ve henüz gönderilmemiş değişikliklerin.',
      retention: 'Sen sıfırlayana kadar',
    },
    offlineStories: {
      title: 'Çevrimdışı haberler',
      text: 'Kaydettiğin en fazla 500 haber ile akışından 100 haber. Akış yenilendikçe eskilerin yerini yenileri alır.',
      retention: 'Sen kaldırana kadar',
    },
    recentStories: {
      title: 'Son bakılanlar',
      text: 'Baktığın son 50 haber; ayrıca son 2.000 haberin ve 2.000 yazının okundu işareti.',
      retention: 'Sen temizleyene kadar',
    },
    webCache: {
      title: 'Görseller ve çerezler',
      text: 'Görsel önbelleği ile açtığın sitelerin çerezleri ve verileri. Sıfırlama bunları silmez.',
      retention: 'En geç uygulamayı silene kadar',
    },

    server: 'Sunucumuzda',
    profile: {
      title: 'Anonim profilin',
      text: 'Rastgele kimliğin, ilgi alanların, etiketlerin, teman, saat dilimin, sessiz saatlerin, bildirim ve kullanım verisi tercihlerin; izin verdiysen cihazının bildirim adresi.',
      retention: 'Sen sıfırlayana kadar',
    },
    savedStories: {
      title: 'Kaydettiğin haberler',
      text: 'Hangi haberi ne zaman kaydettiğin ya da kaldırdığın.',
      retention: 'Kaldırdıktan sonra 90 gün',
    },
    views: {
      title: 'Okuma geçmişin',
      text: 'Hangi haberi ve yazıyı ne zaman açtığın. Yalnızca Son bakılanlar ve Perspektifim için kullanılır; editör panelinde görünmez.',
      retention: '90 gün',
    },
    analytics: {
      title: 'Anonim kullanım verisi',
      text: 'Her gün uygulamayı, haberleri, yazıları ve bildirimleri kaç kez açtığın; kaç kez kaydettiğin, paylaştığın, etiket takip ettiğin ve tanıtımı bitirdiğin. Profiline değil kurulum kimliğine bağlıdır; hangi haber olduğunu içermez. Ayarlar’dan kapatabilirsin.',
      retention: '90 gün',
    },
    counters: {
      title: 'Kısa süreli sayaçlar',
      text: 'Günde 3 bildirimi aşmamak için cihazına giden bildirimler; kötüye kullanımı önlemek için IP adresinden türetilen bir kod. IP adresinin kendisini kaydetmeyiz.',
      retention: 'En fazla 2 gün',
    },

    thirdParties: 'Başkalarının gördükleri',
    outlets: {
      title: 'Haber siteleri',
      text: 'Görseller ve yazılar doğrudan kaynakların kendi sitelerinden yüklenir. Bu siteler IP adresini görür; kendi çerezlerini, reklamlarını ve gizlilik kurallarını uygular.',
    },
    pushProviders: {
      title: 'Apple ve Google',
      text: 'Bildirimler telefonuna onların servisleriyle ulaşır. Cihazının bildirim adresini ve bildirimin içeriğini görürler.',
    },

    deletion: 'Silmek istersen',
    reset: {
      title: 'Ayarlar’dan verilerini sıfırla',
      text: 'Profilin, kayıtların ve okuma geçmişin silinir; kullanım verisi ve sayaçlar süreleri dolunca gider. Yalnızca uygulamayı kaldırmak sunucudaki profilini silmez.',
    },
    contactPrompt: 'Verilerinle ilgili her soru ve istek için bize yazabilirsin.',
  },

  contact: {
    title: 'İletişim',
    sendEmail: 'E-posta gönder',
    noEmailApp: 'E-posta uygulaması açılamadı. Adrese basılı tutup kopyalayabilirsin.',
  },

  unsavedChanges: {
    title: 'Değişiklikler kaydedilmedi',
    message: 'Şimdi çıkarsan yaptığın değişiklikler kaybolur.',
    discard: 'Kaydetmeden çık',
    keepEditing: 'Düzenlemeye devam et',
  },

  editorSignIn: {
    title: 'Editör girişi',
    message: 'Kaynakları ve haberleri yönetmek için editör hesabınla giriş yap.',
    username: 'Kullanıcı adı',
    usernameRequired: 'Kullanıcı adını yaz.',
    password: 'Parola',
    passwordRequired: 'Parolanı yaz.',
    showPassword: 'Parolayı göster',
    hidePassword: 'Parolayı gizle',
    submit: 'Giriş yap',
    expired: 'Oturumunun süresi doldu. Yeniden giriş yap.',
    rateLimited: 'Çok fazla hatalı deneme yapıldı. 15 dakika sonra tekrar dene.',
  },

  editorConsole: {
    title: 'Editör',
    sections: 'Editör bölümleri',
    stories: 'Haberler',
    sources: 'Kaynaklar',
    signOut: 'Oturumu kapat',
    signOutTitle: 'Çıkış yapılsın mı?',
    signOutMessage: 'Editör paneline dönmek için yeniden giriş yapman gerekir.',
    signOutConfirm: 'Çıkış yap',
    draftRestored: 'Kaydedilmemiş değişikliklerin geri yüklendi',
    forbidden: 'Hesabının editör yetkisi olmadığı için editör paneli kapatıldı.',
  },

  editorSources: {
    add: 'Kaynak ekle',
    addFirst: 'İlk kaynağı ekle',
    working: 'Çalışan kaynaklar',
    workingCountLabel: (workingCount: number, activeCount: number) =>
      `${activeCount} etkin kaynaktan ${workingCount} tanesi çalışıyor`,
    skewWarning: 'Çalışmayan kaynaklar dağılımı çarpıtır.',
    inactiveSection: 'Devre dışı',
    emptyTitle: 'Henüz kaynak yok',
    emptyMessage: 'İlk kaynağı eklediğinde haberleri birkaç dakika içinde gelmeye başlar.',
  },

  rssHealth: {
    inactive: 'Taranmıyor',
    noRssFeed: 'RSS adresi yok',
    pending: 'İlk tarama bekleniyor',
    noArticle: 'Henüz haber gelmedi',
    lastArticle: (relativeTime: string) => `Son haber ${relativeTime}`,
    lastSuccess: (relativeTime: string) => `Çalışıyor, ${relativeTime} tarandı`,
    failure: (duration: string, symptom: string) => `RSS ${duration} ${symptom}`,
    durations: {
      justNow: 'şu an',
      minutes: (count: number) => `${count} dakikadır`,
      hours: (count: number) => `${count} saattir`,
      days: (count: number) => `${count} gündür`,
    },
    symptoms: {
      timeout: 'yanıt vermiyor',
      connection_failed: 'açılmıyor',
      address_refused: 'engelleniyor',
      too_many_redirects: 'yönlendirmede takılıyor',
      http_error: 'hata veriyor',
      too_large: 'boyut sınırını aşıyor',
      invalid_document: 'okunamıyor',
      internal_error: 'işlenemiyor',
    },
    causes: {
      timeout: 'Site 20 saniye içinde yanıt vermedi. Sorun geçici olabilir.',
      connection_failed: 'Siteye bağlanılamadı. Adres yanlış ya da site kapalı olabilir.',
      address_refused: 'Adres, internete açık bir siteye ait değil.',
      too_many_redirects: 'Adres art arda başka adreslere yönlendiriyor. Güncel adresi yaz.',
      http_error: 'Site isteği geri çevirdi. Adres değişmiş ya da erişim kapatılmış olabilir.',
      too_large: 'Dosya 10 MB’tan büyük. Sitenin daha kısa bir RSS adresini dene.',
      invalid_document: 'Bu adreste geçerli bir RSS ya da Atom dosyası yok.',
      internal_error: 'Sorun bizim sunucumuzda. Sürerse teknik ekibe haber ver.',
    },
  },

  sourceForm: {
    createTitle: 'Yeni kaynak',
    editTitle: 'Kaynağı düzenle',
    active: 'Kaynak etkin',
    activeHint: 'Taranır ve haberlerde görünür.',
    inactiveHint: 'Taranmaz ve güncel haberlerden çıkar. Hiçbir şey silinmez.',
    name: 'Kaynak adı',
    domain: 'Alan adı',
    domainPlaceholder: 'example.com',
    domainHint: 'Sitenin adresini olduğu gibi yapıştırabilirsin.',
    leaning: 'Eğilim',
    leaningHint: 'Eğilimi değiştirdiğinde haberlerdeki dağılım da güncellenir.',
    unratedHint: 'Kaynak sayısına katılır, dağılım çubuğunda yer almaz.',
    note: 'Eğilim notu',
    noteHint: 'İsteğe bağlı. Değerlendirmenin neye dayandığını okurlara anlatır.',
    rssFeeds: 'RSS adresleri',
    rssUrl: (position: number) => `RSS adresi ${position}`,
    rssUrlPlaceholder: 'https://example.com/rss',
    addRssFeed: 'RSS adresi ekle',
    removeRssFeed: (position: number) => `${position}. RSS adresini kaldır`,
    rssCategory: (category: string) => `Kategori: ${category}`,
    rssCategoryTitle: 'RSS kategorisi',
    rssCategoryHint: 'Bu adres tek bir konuda yayın yapıyorsa kategorisini seç.',
    noCategory: 'Genel',
    created: (name: string) => `${name} eklendi`,
    updated: (name: string) => `${name} güncellendi`,
    errors: {
      name: 'Kaynağın adını yaz.',
      domain: 'Geçerli bir alan adı yaz. Örnek: example.com',
      leaning: '−2 ile +2 arasında bir eğilim seç.',
      leaningNote: 'Bu not kaydedilemiyor. Kontrol edip tekrar dene.',
      rssUrl: 'Geçerli bir adres yaz. Örnek: example.com/rss',
      duplicateRssUrl: 'Bu adres listede zaten var.',
      tooLong: formatLengthError,
    },
  },

  editorStories: {
    search: 'Başlıkta ara',
    edit: 'Düzenle',
    merge: 'Birleştir',
    split: 'Ayır',
    markImportant: 'Önemli',
    actionLabel: (action: string, headline: string) => `${action}: ${headline}`,
    singleSource: 'Tek kaynaklı, akışta görünmüyor',
    emptyTitle: 'Henüz haber yok',
    emptyMessage: 'Kaynaklar tarandıkça haberler burada listelenir.',
    refresh: 'Yenile',
    noMatchTitle: 'Eşleşen haber yok',
    noMatchMessage: 'Başka bir sözcükle aramayı dene.',
    showAll: 'Aramayı sıfırla',
  },

  storyForm: {
    title: 'Haberi düzenle',
    headline: 'Başlık',
    headlineHint: 'Olayı taraf tutmadan, yalın bir dille anlat.',
    category: 'Kategori',
    preview: 'Önizleme',
    lockNote: 'Değiştirdiğin başlık ya da kategori, habere yeni yazılar eklense de korunur.',
    saved: 'Haber güncellendi',
    errors: { headline: 'Haberin başlığını yaz.', tooLong: formatLengthError },
  },

  storyMerge: {
    title: 'Haberi birleştir',
    instruction: 'Bu haberle aynı olayı anlatan haberi seç.',
    search: 'Başka bir haber ara',
    candidates: 'En çok benzeyenler',
    searchResults: 'Arama sonuçları',
    noCandidateTitle: 'Benzer haber bulunamadı',
    noCandidateMessage: 'Birleştirmek istediğin haberi başlığıyla arayabilirsin.',
    confirmTitle: 'Birleştirilsin mi?',
    headlineChoice: 'Hangi başlık kalsın?',
    result: 'Birleşince böyle görünür',
    message: (articleCount: number) =>
      `${articleCount} yazı tek haberde toplanır. İki haberden birini kaydedenler bu haberi görür.`,
    confirm: 'Birleştir',
    merged: 'Haberler birleştirildi',
  },

  storySplit: {
    title: 'Haberi ayır',
    instruction: 'Başka bir olayı anlatan yazıları seç. Seçtiklerin yeni bir habere taşınır.',
    articles: (count: number) => `${count} yazı`,
    noneSelected: 'En az bir yazı seç.',
    allSelected: 'En az bir yazı bu haberde kalmalı.',
    selection: (movedCount: number, keptCount: number) =>
      `${movedCount} yazı taşınır, ${keptCount} yazı kalır.`,
    confirm: 'Yeni habere taşı',
    created: (headline: string) => `Yeni haber oluşturuldu: ${headline}`,
    singleArticleTitle: 'Ayrılacak yazı yok',
    singleArticleMessage: 'Bir haberi ayırmak için içinde en az iki yazı olmalı.',
    backToStories: 'Haberlere dön',
  },

  markImportant: {
    title: 'Önemli olarak işaretlensin\u00A0mi?',
    alreadyImportantTitle: 'Bu haber önemli olarak işaretli',
    dismiss: 'Tamam',
    audience: (deviceCount: string) =>
      `Bildirim şu an uygun olan ${deviceCount} cihaza gider ve geri alınamaz.`,
    noAudience:
      'Şu an bildirim alabilecek cihaz yok. Bildirim bekletilmez, sonradan da gönderilmez.',
    alreadySent: 'Bu haberin bildirimi daha önce gönderildi. Yeniden gönderilmez.',
    pushNotConfigured: 'Sunucuda bildirim gönderimi kurulu değil. Okurlara bildirim gitmez.',
    markAndSend: 'İşaretle ve gönder',
    markOnly: 'Yalnızca işaretle',
    marked: 'Haber önemli olarak işaretlendi',
    markedAndSent: 'Haber işaretlendi, bildirim gönderiliyor',
  },
}
