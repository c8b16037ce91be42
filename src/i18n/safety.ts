import { isolateText } from './format';

export const safetyStrings = {
  menu: 'إبلاغ أو حظر',
  reportAd: 'إبلاغ عن الإعلان',
  reportAdvertiser: 'إبلاغ عن المعلن',
  reason: 'ما السبب؟',
  reasons: {
    unavailable: 'لم يعد متاحاً',
    fraud: 'نصب أو احتيال',
    wrong_information: 'معلومات غير صحيحة',
    offensive: 'محتوى مسيء',
    duplicate: 'إعلان مكرر',
    other: 'سبب آخر',
  },
  note: 'تفاصيل تساعدنا',
  optional: 'اختياري',
  reportIsPrivate: 'لن يعرف المعلن من أرسل البلاغ',
  sendReport: 'أرسل البلاغ',
  reportSent: 'وصلنا بلاغك وسنراجعه. شكراً لك.',

  block: 'حظر المعلن',
  blockTitle: (name: string) => `تحظر ${isolateText(name)}؟`,
  blockMessage: 'تختفي إعلاناته من السوق ومن نتائجك وتنبيهاتك. تقدر تلغي الحظر من «حسابي».',
  blockConfirm: 'احظر',
  blocked: 'حظرنا المعلن، ولن ترى إعلاناته',
  unblock: 'إلغاء الحظر',
  unblocked: 'ألغينا الحظر',
  blockedTitle: 'المعلنون المحظورون',
  noBlocksTitle: 'ما حظرت أحداً',
  noBlocksMessage: 'إذا أزعجك معلن، احظره من صفحة إعلانه فتختفي إعلاناته عنك.',
};
