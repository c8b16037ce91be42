import { formatCount } from './format';

export const catalogStrings = {
  categories: { property: 'عقارات', car: 'سيارات' },
  propertyTypes: { apartment: 'شقة', floor: 'دور', house: 'بيت' },
  advertiserKinds: { private: 'مالك', dealership: 'معرض أو مكتب' },
  fields: {
    category: 'القسم',
    propertyType: 'نوع العقار',
    rooms: 'عدد الغرف',
    area: 'المنطقة',
    governorate: 'المحافظة',
    car: 'الماركة والطراز',
    make: 'الماركة',
    model: 'الطراز',
    year: 'سنة الصنع',
    mileage: 'الممشى',
    price: 'السعر',
    rent: 'الإيجار الشهري',
  },
  studio: 'استوديو',
  rooms: (count: number) =>
    formatCount(count, { zero: 'استوديو', one: 'غرفة', two: 'غرفتان', few: 'غرف', other: 'غرفة' }),
  governorate: (name: string) => `محافظة ${name}`,
  wholeGovernorate: (name: string) => `كل محافظة ${name}`,
  governorateAreas: (name: string) => `مناطق محافظة ${name}`,
  allLocations: 'كل المناطق',
  allMakes: 'كل الماركات',
  allModels: (makeName: string) => `كل طرازات ${makeName}`,
  changeMake: 'تغيير الماركة',
  searchLocations: 'ابحث عن منطقة',
  searchCars: 'ابحث عن ماركة أو طراز',
  noResultsTitle: 'ما لقينا هذا الاسم',
  noResultsMessage: 'جرّب كتابة جزء منه فقط.',
  locationLimit: (maxCount: number) => `حتى ${maxCount} مناطق أو محافظات`,
  locationLimitReached: (maxCount: number) =>
    `تقدر تختار حتى ${maxCount} فقط. أزل واحدة، أو اختر المحافظة كاملة.`,
  selectionCount: (count: number, maxCount: number) => `تم (${count} من ${maxCount})`,
};
