import { formatCount, formatDuration, formatPrice, isolateLeftToRight } from './format';

export const adEditorStrings = {
  newTitle: 'إعلان جديد',
  editTitle: 'تعديل الإعلان',
  guestTitle: 'انشر إعلانك في دقيقة',
  guestMessage: 'سجّل الدخول برقمك، ونوصل إعلانك لمن يبحث عن مثله.',
  categories: { property: 'عقار للإيجار', car: 'سيارة للبيع' },
  details: { property: 'تفاصيل العقار', car: 'تفاصيل السيارة' },
  chooseArea: 'اختر المنطقة',
  chooseCar: 'اختر الماركة والطراز',
  example: (value: string) => `مثل ${value}`,
  description: 'الوصف (اختياري)',
  descriptionPlaceholder: {
    property: 'الدور، المساحة، المواقف، وما يميّز المكان',
    car: 'الحالة، اللون، الصيانة، وما يميّز السيارة',
  },
  descriptionHint: 'لا تكتب رقمك. من يهمّه الإعلان يراسلك على واتساب.',

  publish: 'انشر الإعلان',
  saveChanges: 'احفظ التعديلات',
  missingMedia: 'صورة أو فيديو',
  missingParts: (labels: string[]) => `بقي: ${labels.join('، ')}`,
  invalidField: (label: string, message: string) => `${label}: ${message}`,
  waitingForUpload: 'ننتظر اكتمال الرفع',
  publishOffline: 'لا يمكن النشر بدون اتصال. ما كتبته محفوظ.',
  changesSaved: 'حفظنا التعديلات',
  draftSaved: 'حفظنا المسودة في إعلاناتي',
  draftKeptOnPhone: 'حفظنا ما كتبته، وتقدر تكمله لاحقاً',
  restoredMessage: 'رجّعنا لك ما كتبته آخر مرة.',
  startOver: 'ابدأ من جديد',
  startOverTitle: 'تبدأ من جديد؟',
  startOverMessage: 'سنحذف هذه المسودة وصورها.',
  startOverConfirm: 'احذف المسودة',

  lowPriceTitle: 'السعر أقل بكثير من المعتاد',
  highPriceTitle: 'السعر أعلى بكثير من المعتاد',
  implausiblePrice: (price: number, medianPrice: number) =>
    `كتبت ${formatPrice(price)}، والإعلانات المشابهة حول ${formatPrice(medianPrice)}. تأكد من السعر قبل أن يصل إلى الباحثين.`,
  confirmPrice: 'السعر صحيح، تابع',
  correctPrice: 'عدّل السعر',

  publishedTitle: 'إعلانك الآن في السوق',
  publishedMessage: 'كل من يبحث عن مثله يصله الخبر، ورقمك لا يظهر في الإعلان.',
  reachedSearches: (count: number) =>
    `وصل إلى ${formatCount(count, { one: 'طلب واحد', two: 'طلبين', few: 'طلبات', many: 'طلباً', other: 'طلب' })}`,
  reachedSearchesDetail: 'من طلبات الباحثين المحفوظة',
  noSearchesReached: 'لا طلبات مطابقة حتى الآن',
  noSearchesReachedDetail: 'سيظهر لكل من يتصفح أو يبحث عن مثله',
  viewAd: 'شاهد الإعلان',
};

export const failedUploadsStrings = {
  title: 'الرفع لم يكتمل',
  message: (itemNames: string[]) =>
    `ما قدرنا نرفع ${itemNames.join(' و')}. ما لم يُرفع لن يظهر في إعلانك.`,
  review: 'ارجع للإعلان',
  skip: 'تابع بما تم رفعه',
};

export const mediaStrings = {
  title: 'الصور والفيديو',
  emptyHint: (maxPhotoCount: number) => `حتى ${maxPhotoCount} صور وفيديو واحد لا يتجاوز دقيقتين.`,
  arrangeHint: 'اضغط على أي صورة لتجعلها الغلاف أو ترتّبها أو تحذفها.',
  publishedHint: 'إضافة الصور وحذفها تظهر في الإعلان فوراً.',
  photoCount: (count: number, maxCount: number) => `${count} من ${maxCount} صور`,
  sources: { library: 'من الألبوم', photoCamera: 'التقط صورة', videoCamera: 'صوّر فيديو' },
  itemName: (kind: 'photo' | 'video', position: number) =>
    kind === 'video' ? 'الفيديو' : `الصورة ${position}`,
  statuses: { preparing: 'نجهّز', uploading: 'نرفع', ready: 'تم الرفع', failed: 'لم يُرفع' },
  percentage: (fraction: number) => isolateLeftToRight(`${Math.round(fraction * 100)}%`),
  cover: 'الغلاف',
  makeCover: 'اختيار للغلاف',
  moveEarlier: 'تقديم في الترتيب',
  moveLater: 'تأخير في الترتيب',
  retryUpload: 'أعد الرفع',
  remove: 'إزالة',

  libraryDeniedTitle: 'نحتاج إذن الوصول إلى صورك',
  cameraDeniedTitle: 'نحتاج إذن استخدام الكاميرا',
  deniedMessage: 'اسمح به من إعدادات الهاتف، ثم ارجع وأكمل إعلانك.',
  pickFailed: 'تعذّر فتح الملف. جرّب ملفاً آخر.',
  unreadableFile: 'تعذّرت قراءة الملف. أزله واختره من جديد.',
  uploadInterrupted: 'انقطع الرفع. تأكد من الإنترنت وأعد المحاولة.',
  tooManyPhotos: (maxCount: number) => `الإعلان يتسع لـ ${maxCount} صور، وما أضفنا الزائد.`,
  tooManyVideos: 'الإعلان يتسع لفيديو واحد. أزل الحالي لتضيف غيره.',
  videoTooLong: (durationSec: number) =>
    `مدة الفيديو ${formatDuration(durationSec)}، والحد دقيقتان. قصّه أو اختر فيديو أقصر.`,
  videoTooLarge: (sizeMegabytes: number, maxMegabytes: number) =>
    `حجم الفيديو بعد ضغطه ${sizeMegabytes} ميغابايت، والحد ${maxMegabytes}. اختر فيديو أقصر.`,
};
