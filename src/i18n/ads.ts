import { formatCount, formatPrice } from './format';

export const adStrings = {
  untitled: { property: 'إعلان عقار', car: 'إعلان سيارة' },
  propertyTitle: (typeName: string, areaName: string) => `${typeName} في ${areaName}`,
  perMonth: 'شهرياً',
  noPrice: 'بدون سعر',
  dealership: { property: 'مكتب عقاري', car: 'معرض سيارات' },
  listSeparator: '، ',
};

export const priceGuidanceStrings = {
  title: 'مقارنة بالسوق',
  verdicts: { below: 'أقل من المعتاد', within: 'ضمن المعتاد', above: 'أعلى من المعتاد' },
  median: (price: number) => `متوسط السوق ${formatPrice(price)}`,
  ownPrice: (price: number) => `هذا الإعلان ${formatPrice(price)}`,
  basis: (count: number) =>
    `السعر المعتاد حسب ${formatCount(count, {
      one: 'إعلان مشابه',
      two: 'إعلانين مشابهين',
      few: 'إعلانات مشابهة',
      many: 'إعلاناً مشابهاً',
      other: 'إعلان مشابه',
    })}`,
  range: (lowPrice: string, highPrice: string) => `من ${lowPrice} إلى ${highPrice}`,
};
