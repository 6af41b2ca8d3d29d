// Headlines of the sample outlets' stories.
export const FERRY_HEADLINE =
  "İstanbul'da vapur biletine yüzde 18 zam: Yeni tarife pazartesi başlıyor"
export const INTEREST_RATE_HEADLINE = 'Merkez Bankası politika faizini 150 baz puan indirdi'
export const SNOW_HEADLINE = "Erzurum'da okullara kar tatili, 214 köy yolu kapalı"

/** Has 160 characters. */
export const LONG_HEADLINE =
  'Büyükşehir belediyelerinin toplu taşıma ücretlerini yeniden belirlemesine ilişkin düzenleme, saatler süren tartışmaların ardından komisyonda oy çokluğuyla geçti'
