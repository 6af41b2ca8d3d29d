export const story = {
  story: {
    summaryCredit: (sourceName: string) => `— ${sourceName}`,
    chartTitle: 'Kaynak dağılımı',
    unratedSources: (count: number) => `Değerlendirilmemiş ${count} kaynak grafiğe dahil değil.`,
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
    unrated: 'Bu kaynağın eğilimi değerlendirilmedi; haberleri listelenir ama grafiğe katılmaz.',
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
    offlineMessage: 'Haberin tamamı kaynağın sitesinde. Bağlantın gelince kendiliğinden açılacak.',
    failedTitle: 'Bu haber açılamıyor',
    failedMessage: 'Kaynağın sitesi yanıt vermiyor ya da sayfa kaldırılmış olabilir.',
  },

  library: {
    segmentsLabel: 'Kitaplık bölümleri',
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
    scaleLabel: (index: string) => `Denge endeksi ${index}; -2 sol, +2 sağ`,
    opens: 'okuma',
    donutLabel: (openCount: number, shares: string) => `${openCount} okuma: ${shares}`,
    categoriesTitle: 'Konulara göre',
    suggestionsTitle: 'Bir de buradan bak',
    suggestionsHint: 'Baktığın haberleri, en az okuduğun taraf böyle yazdı.',
    method: 'Analiz, kaynağında açtığın haberlere dayanır; görüşünü değil, okuduklarını yansıtır.',
    threshold: {
      title: 'Analizini görmek için birkaç haber daha oku.',
      message: (remainingCount: number) =>
        `${remainingCount} okuma kaldı. Kaynağında açtığın her haber bir okuma sayılır.`,
      progressLabel: (openCount: number, requiredCount: number) =>
        `${requiredCount} okumadan ${openCount} tanesi tamamlandı`,
    },
  },
}
