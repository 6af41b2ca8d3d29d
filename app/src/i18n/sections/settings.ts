export const settings = {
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
    description: 'Her gün bu saatler arasında bildirim göndermeyiz, sonrası için de biriktirmeyiz.',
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
      title: 'Haberi değil, kaynağı değerlendiririz',
      text: 'Bir kaynağın genel yayın çizgisi, soldan sağa beş basamaklı bir ölçeğe yerleşir. Soldaki iki basamak Sol, ortadaki Merkez, sağdaki iki basamak Sağ olarak görünür.',
    },
    origin: {
      title: 'İlk değerler bir modelden gelir',
      text: 'Başlangıç değerlerini, kaynaklar hakkındaki kamuya açık tanımlara bakarak bir yapay zekâ modeli verdi. Bunları güncel tutmak ve düzeltmek editörlerin işi. Bir kaynağa dokunarak notunu ve son güncellenme tarihini görebilirsin.',
    },
    limits: {
      title: 'Eğilim, doğruluk puanı değildir',
      text: 'Merkezde olmak tarafsız ya da haklı olmak demek değil. Tek bir eksen Türkiye’deki her görüş ayrılığını anlatamaz; bir haber de kaynağının çizgisinden ayrılabilir.',
    },
    grouping: 'Haberler nasıl gruplanır?',
    matching: {
      title: 'Aynı olay, tek başlık',
      text: 'Kaynakların RSS akışlarını birkaç dakikada bir okuruz. Başlığı, özeti ve zamanı birbirine yakın yazılar otomatik olarak eşleşir. Bir haber, en az iki kaynak yazdığında listelere girer.',
    },
    headline: {
      title: 'Başlığı eğilime göre seçmeyiz',
      text: 'Kaynakların başlıkları arasından en sade ve diğerlerine en yakın olanı alırız. Özet, adı yanında yazan kaynağa aittir.',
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
}
