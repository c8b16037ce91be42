import { formatDuration, isolateLeftToRight } from './format';

export const signInStrings = {
  phoneTitle: 'حيّاك في بشّرني',
  phoneSubtitle: 'سجّل برقمك، وقل لنا مرة واحدة ما تبحث عنه.',
  phoneLabel: 'رقم الموبايل',
  phoneHint: 'لا يظهر رقمك في التطبيق لأي أحد',
  phonePlaceholder: '5XXX XXXX',
  sendCode: 'أرسل الرمز',

  codeTitle: 'اكتب رمز التحقق',
  codeSubtitle: (phone: string) => `أرسلناه برسالة نصية إلى ${phone}`,
  codeLabel: 'رمز التحقق',
  confirmCode: 'تأكيد',
  resendCode: 'أرسل رمزاً جديداً',
  resendCountdown: (seconds: number) => `رمز جديد بعد ${formatDuration(seconds)}`,
  codeResent: 'أرسلنا لك رمزاً جديداً',
  changeNumber: 'تغيير الرقم',
  lockoutCountdown: (seconds: number) =>
    `محاولات كثيرة. تقدر تطلب رمزاً جديداً بعد ${isolateLeftToRight(formatDuration(seconds))}`,

  profileTitle: 'عرّفنا بنفسك',
  profileSubtitle: 'يظهر هذا الاسم على إعلاناتك فقط.',
  finish: 'موافق، ابدأ',
  termsNotice:
    'بالمتابعة توافق على شروط الاستخدام وسياسة الخصوصية.\nالتطبيق مجاني، ولا نبيع بياناتك.',
};
