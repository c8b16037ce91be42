import { ApiError, type ApiErrorCode, limits, type Schemas } from '@/api';

import { validationStrings } from './validation';

const UNEXPECTED_ERROR = 'حدث خلل عندنا. حاول مرة أخرى بعد قليل.';
const UPLOAD_INTERRUPTED = 'لم يكتمل الرفع. حاول مرة أخرى.';
const FILE_TOO_LARGE = 'حجم الملف أكبر من المسموح.';

const errorMessages: Record<ApiErrorCode, string> = {
  account_banned: 'هذا الرقم موقوف لمخالفة شروط الاستخدام.',
  bad_request: UNEXPECTED_ERROR,
  cannot_block_self: 'ما تقدر تحظر حسابك.',
  cannot_report_self: 'ما تقدر تبلّغ عن حسابك أو إعلانك.',
  code_expired: 'انتهت صلاحية الرمز. اطلب رمزاً جديداً.',
  code_recently_sent: 'أرسلنا لك رمزاً قبل قليل. انتظر وصوله.',
  duplicate_search: 'عندك طلب بنفس المواصفات.',
  image_too_large: 'أبعاد الصورة كبيرة جداً. اختر نسخة أصغر.',
  internal_error: UNEXPECTED_ERROR,
  invalid_input: 'بعض البيانات غير صحيحة. راجعها وحاول مرة أخرى.',
  last_media_item: 'الإعلان يحتاج صورة أو فيديو. أضف بديلاً قبل الحذف.',
  malformed_json: UNEXPECTED_ERROR,
  media_damaged: 'الملف تالف أو ناقص. اختر غيره.',
  media_too_large: FILE_TOO_LARGE,
  media_unsupported: 'هذا الملف ليس صورة أو فيديو نقدر نعرضه.',
  method_not_allowed: UNEXPECTED_ERROR,
  network_unavailable: 'لا يوجد اتصال. تأكد من الإنترنت وحاول مرة أخرى.',
  not_found: 'لم يعد هذا متاحاً.',
  payload_too_large: FILE_TOO_LARGE,
  photo_limit_reached: `الإعلان يتسع حتى ${limits.maxPhotosPerAd} صور.`,
  search_limit_reached: `عندك ${limits.maxSearchesPerUser} طلباً، وهو الحد الأقصى. احذف طلباً لتضيف غيره.`,
  service_unavailable: UNEXPECTED_ERROR,
  sms_unavailable: 'تعذّر إرسال الرسالة الآن. حاول مرة أخرى بعد قليل.',
  too_many_ads: 'وصلت حد النشر لهذا اليوم. تقدر تكمل غداً.',
  too_many_attempts: 'محاولات كثيرة. انتظر دقيقة ثم اطلب رمزاً جديداً.',
  too_many_code_requests: 'طلبت رموزاً كثيرة. حاول في وقت لاحق.',
  too_many_contacts: 'تواصلت مع معلنين كثيرين اليوم. تقدر تكمل غداً.',
  too_many_reports: 'وصلت حد البلاغات لهذا اليوم.',
  unauthenticated: 'سجّل الدخول من جديد لتكمل.',
  unexpected_response: UNEXPECTED_ERROR,
  upload_closed: UPLOAD_INTERRUPTED,
  upload_missing: UPLOAD_INTERRUPTED,
  upload_url_invalid: UPLOAD_INTERRUPTED,
  video_limit_reached: 'الإعلان يتسع لفيديو واحد.',
  video_too_long: 'الفيديو أطول من دقيقتين. قصّه ثم أضفه من جديد.',
  wrong_ad_state: 'تغيّرت حالة الإعلان. افتحه من جديد وحاول مرة أخرى.',
  wrong_code: 'الرمز غير صحيح. تأكد منه وحاول مرة أخرى.',
};

const INVALID_VALUE = 'تأكد مما كتبته هنا';

export const fieldErrorMessages: Record<Schemas['FieldErrorCode'], string> = {
  contains_phone_number: 'احذف رقم هاتفك. يصلك المهتمون على واتساب ويبقى رقمك مخفياً',
  contains_prohibited_term: 'في النص كلمة تخالف شروط الاستخدام',
  criterion_required: 'حدّد شرطاً واحداً على الأقل',
  empty_time_range: 'اختر وقتين مختلفين',
  invalid: INVALID_VALUE,
  invalid_characters: 'في النص رموز غير مقبولة',
  invalid_cursor: INVALID_VALUE,
  invalid_phone: 'اكتب رقم موبايل من 8 أرقام',
  min_above_max: 'الحد الأدنى أكبر من الحد الأعلى',
  model_not_of_make: 'هذا الطراز لا يتبع الماركة المختارة',
  not_a_kuwait_number: 'نقبل الأرقام الكويتية فقط',
  not_a_mobile_number: 'هذا ليس رقم موبايل. أرقام الموبايل تبدأ بـ 5 أو 6 أو 9 أو 41',
  not_editable: 'ما تقدر تغيّر هذه الخانة',
  out_of_range: 'هذا الرقم خارج الحدود المسموحة',
  required: validationStrings.required,
  too_long: 'النص أطول من المسموح',
  too_many_locations: `اختر حتى ${limits.maxLocationsPerSearch} مناطق أو محافظات`,
  unknown_field: INVALID_VALUE,
  unknown_id: 'هذا الاختيار لم يعد متاحاً. اختر غيره',
  wrong_category: 'هذه الخانة لا تناسب القسم المختار',
};

/** The Arabic message for the server's refusal of the request field `fieldName`, if any. */
export function getFieldErrorMessage(error: unknown, fieldName: string): string | undefined {
  const code = error instanceof ApiError ? error.fieldErrors[fieldName]?.[0] : undefined;
  // A newer server may send a code that this version does not know.
  return code && (fieldErrorMessages[code] ?? INVALID_VALUE);
}

/** The Arabic message for a failed request. */
export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError && errorMessages[error.code]) || UNEXPECTED_ERROR;
}
