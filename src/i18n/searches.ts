import { formatCappedCount, formatCount, formatMileage, formatPrice } from './format';

const ROOM_FORMS = { one: 'غرفة واحدة', two: 'غرفتين', few: 'غرف', other: 'غرفة' };

/** The words of a search's summary. */
export const summaryStrings = {
  anyProperty: 'عقار',
  anyCar: 'أي سيارة',
  withRooms: (typeName: string, count: number) =>
    `${typeName} من ${formatCount(count, ROOM_FORMS)}`,
  studioOfType: (typeName: string) => `${typeName} بنظام استوديو`,
  inLocations: (names: string[]) => `في ${names.join(' أو ')}`,
  anyLocation: 'في كل المناطق',
  maxPrice: (price: number) => `حتى ${formatPrice(price)}`,
  maxMileage: (mileageKm: number) => `ممشى حتى ${formatMileage(mileageKm)}`,
  exactYear: (year: number) => `موديل ${year}`,
  yearRange: (min: number, max: number) => `من ${min} إلى ${max}`,
  fromYear: (year: number) => `${year} وأحدث`,
  untilYear: (year: number) => `${year} وأقدم`,
};

export const mySearchesStrings = {
  add: 'طلب جديد',
  emptyTitle: 'قل لنا ماذا تريد مرة واحدة',
  emptyMessage: 'حدّد الشقة أو السيارة، ونبشّرك أول ما تنزل.',
  create: 'أنشئ طلبك الأول',
  alertsOn: 'التنبيه شغّال',
  alertsOff: 'التنبيه متوقف',
  nothingNew: 'لا جديد',
  menu: (title: string) => `خيارات ${title}`,
  edit: 'تعديل الطلب',
  turnAlertsOn: 'تشغيل التنبيه',
  turnAlertsOff: 'إيقاف التنبيه',
  alertsTurnedOn: 'شغّلنا تنبيه هذا الطلب',
  alertsTurnedOff: 'أوقفنا تنبيه هذا الطلب',
  delete: 'حذف الطلب',
  deleteTitle: 'تحذف هذا الطلب؟',
  deleteMessage: (summary: string) => `سنوقف البحث عن ${summary}.`,
  deleteConfirm: 'احذف الطلب',
  deleted: 'حذفنا الطلب',
  usage: (count: number, maxCount: number) => `طلباتك: ${count} من ${maxCount}`,
  limitTitle: (maxCount: number) => `عندك ${maxCount} طلباً، وهو الحد الأقصى`,
  limitMessage: 'احذف طلباً لم تعد تحتاجه، أو عدّله ليناسب ما تبحث عنه الآن.',
  manage: 'افتح طلباتي',
  missingTitle: 'هذا الطلب غير موجود',
  missingMessage: 'يمكن حذفته من قبل. بقية طلباتك كما هي.',
  signInTitle: 'طلباتك في حسابك',
  signInMessage: 'سجّل الدخول لترى طلباتك والإعلانات التي تطابقها.',
};

export const searchEditorStrings = {
  newTitle: 'طلب جديد',
  editTitle: 'تعديل الطلب',
  create: 'احفظ وبشّرني',
  update: 'احفظ التعديلات',
  created: 'حفظنا طلبك',
  updated: 'عدّلنا طلبك',
  alreadySaved: 'هذا الطلب محفوظ عندك من قبل',
  locations: 'المناطق',
  chooseLocations: 'اختر المناطق',
  addLocation: 'أضف أو غيّر',
  removeLocation: (name: string) => `إزالة ${name}`,
  anyRooms: 'أي عدد',
  maxRent: 'أعلى إيجار شهري',
  maxPrice: 'أعلى سعر',
  maxMileage: 'أعلى ممشى',
  yearMin: 'من سنة',
  yearMax: 'إلى سنة',
  noLimit: 'بدون حد',
  anyYear: 'أي سنة',
  propertyTypeRequired: 'اختر نوع العقار',
  locationRequired: 'اختر منطقة أو محافظة واحدة على الأقل',
  criterionRequired: 'اختر ماركة، أو حدّد شرطاً آخر واحداً على الأقل',
  yearRangeReversed: 'اكتب سنة البداية أو بعدها',
};

export const sentenceStrings = {
  title: 'قلها مرة واحدة',
  subtitle: 'اكتب طلبك بكلامك ونعبّئه لك',
  label: 'طلبك في جملة',
  placeholders: {
    property: 'مثلاً: شقة غرفتين بالسالمية بحدود 400',
    car: 'مثلاً: لاندكروزر 2018 وفوق بـ 15 ألف',
  },
  submit: 'عبّئ الطلب',
  understood: 'عبّأنا الطلب من جملتك. راجعه ثم احفظه.',
  partlyUnderstood: 'عبّأنا الباقي. راجعه وأكمل ما ينقصه.',
  notUnderstood: 'ما فهمنا الجملة. اذكر النوع والمنطقة والسعر، أو اخترها بنفسك.',
  unrecognizedTerms: (terms: string[]) => `ما فهمنا: ${terms.join('، ')}`,
};

export const liveCountStrings = {
  hint: 'حدّد طلبك لترى كم إعلاناً يطابقه',
  counting: 'نعدّ الإعلانات المطابقة…',
  unavailable: 'تعذّر عدّ الإعلانات الآن',
  matches: (count: number) =>
    count > 99
      ? 'أكثر من 99 إعلاناً مطابقاً الآن'
      : formatCount(count, {
          zero: 'لا إعلان مطابق الآن',
          one: 'إعلان واحد مطابق الآن',
          two: 'إعلانان مطابقان الآن',
          few: 'إعلانات مطابقة الآن',
          many: 'إعلاناً مطابقاً الآن',
          other: 'إعلان مطابق الآن',
        }),
  nearMatches: (count: number) => `القريب من طلبك: ${formatCappedCount(count)}`,
};

export const similarSearchStrings = {
  title: 'ابحث عن مشابه',
  introduction: 'نبحث لك عن مثل هذا الإعلان، ونبشّرك أول ما ينزل.',
  add: 'أضف إلى طلباتي',
  customize: 'عدّل قبل الإضافة',
  added: 'أضفناه إلى طلباتك',
  showResults: 'شاهد النتائج',
};

export const resultsStrings = {
  title: 'نتائج الطلب',
  sections: 'أقسام النتائج',
  matches: 'مطابق',
  nearMatches: 'قريب من طلبك',
  withCount: (label: string, count: number) => `${label} (${formatCappedCount(count)})`,
  newAd: 'جديد',
  nearExplanation: 'تختلف عن طلبك قليلاً في شرط واحد فقط.',
  noMatchesTitle: 'لا إعلان مطابق حتى الآن',
  noMatchesMessage: 'نواصل البحث لك، ويظهر هنا أول ما ينزل.',
  showNearMatches: 'شاهد القريب من طلبك',
  noNearMatchesTitle: 'لا إعلان قريب الآن',
  noNearMatchesMessage: 'هنا تظهر الإعلانات التي تختلف عن طلبك قليلاً في شرط واحد.',
};

export const nearMatchStrings = {
  rent: (gap: number) => `الإيجار أعلى من حدّك بـ ${formatPrice(gap)}`,
  price: (gap: number) => `السعر أعلى من حدّك بـ ${formatPrice(gap)}`,
  mileage: (gap: number) => `الممشى أعلى من حدّك بـ ${formatMileage(gap)}`,
  moreRooms: 'أكثر من طلبك بغرفة',
  fewerRooms: 'أقل من طلبك بغرفة',
  newerYear: 'أحدث من طلبك بسنة',
  olderYear: 'أقدم من طلبك بسنة',
  area: (areaName: string) => `منطقة أخرى بنفس المحافظة: ${areaName}`,
};
