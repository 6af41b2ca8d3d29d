export const feed = {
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
}
