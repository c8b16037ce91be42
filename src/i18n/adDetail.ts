export const adDetailStrings = {
  title: 'الإعلان',
  offers: { property: 'للإيجار', car: 'للبيع' },
  publishedAge: (age: string) => `نُشر ${age}`,
  share: 'شارك الإعلان',
  description: 'الوصف',
  details: 'التفاصيل',
  referenceNumber: 'رقم الإعلان',
  advertiser: 'المعلن',
  advertiserAds: 'شاهد كل إعلاناته',
  whatsApp: 'واتساب',
  searchSimilar: 'ابحث عن مشابه',
  depositWarning: 'لسلامتك، لا تدفع عربوناً قبل المعاينة.',
  readyToContact: 'سجّلنا دخولك. اضغط واتساب لتبدأ المحادثة.',

  stats: 'الإحصاءات',
  ownerNotices: {
    draft: 'هذه مسودة، ولا يراها غيرك قبل نشرها.',
    paused: 'إعلانك موقوف، ولا يراه غيرك الآن.',
  },
  unavailableTitle: 'هذا الإعلان لم يعد متاحاً',
  unavailableMessage: 'ربما أُجّر أو بيع أو أوقفه صاحبه. تجد غيره في السوق.',
  createSearch: 'نبّهني إذا نزل مثله',
};

export const galleryStrings = {
  openPhoto: (position: number) => `كبّر الصورة ${position}`,
  showPhoto: (position: number) => `اعرض الصورة ${position}`,
  position: (position: number, count: number) => `${position} من ${count}`,
  playVideo: 'شغّل الفيديو',
  pauseVideo: 'أوقف الفيديو',
  expandVideo: 'الفيديو بملء الشاشة',
  videoFailed: 'تعذّر تشغيل الفيديو. تأكد من الإنترنت وحاول مرة أخرى.',
};
