export const common = {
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
    database_unavailable: 'Şu an hizmet veremiyoruz. Birazdan tekrar dene.',
    internal_error: 'Bizden kaynaklanan bir sorun oluştu. Birazdan tekrar dene.',
  },
}
