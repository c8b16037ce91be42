import { formatNumber, formatPrice } from './format';

export const marketplaceStrings = {
  alertMe: 'نبّهني',
  filters: { type: 'النوع', rooms: 'الغرف', car: 'الماركة', year: 'السنة', price: 'السعر' },
  allTypes: 'كل الأنواع',
  anyRoomCount: 'أي عدد',
  showAds: 'اعرض الإعلانات',
  noMatchesTitle: 'ما لقينا إعلاناً مطابقاً',
  noMatchesMessage: 'احفظ طلبك، ونبشّرك أول ما ينزل ما يناسبك.',
  alertMeWhenPosted: 'نبّهني إذا نزل إعلان',
  clearFilters: 'امسح الفلاتر',
  noAdsTitle: 'لا توجد إعلانات بعد',
  noAdsMessage: 'قل لنا ما تبحث عنه، ونبشّرك أول ما ينزل.',
};

export const priceRangeStrings = {
  minLabel: 'أقل سعر',
  maxLabel: 'أعلى سعر',
  reversed: 'أقل سعر أكبر من أعلى سعر. عدّل أحدهما.',
  from: (min: number) => `من ${formatPrice(min)}`,
  upTo: (max: number) => `حتى ${formatPrice(max)}`,
  exactly: formatPrice,
  between: (min: number, max: number) => `${formatNumber(min)} إلى ${formatPrice(max)}`,
};

export type RangeStrings = typeof priceRangeStrings;

export const yearRangeStrings: RangeStrings = {
  minLabel: 'من سنة',
  maxLabel: 'إلى سنة',
  reversed: 'سنة البداية بعد سنة النهاية. عدّل إحداهما.',
  from: (min) => `${min} وأحدث`,
  upTo: (max) => `${max} وأقدم`,
  exactly: String,
  between: (min, max) => `${min} إلى ${max}`,
};

export const advertiserStrings = {
  title: 'إعلانات المعلن',
  emptyTitle: 'لا توجد إعلانات حالياً',
  emptyMessage: 'ليس لهذا المعلن إعلانات معروضة الآن. تجد غيرها في السوق.',
};
