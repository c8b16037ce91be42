export const validationStrings = {
  required: 'هذا الحقل مطلوب',
  notANumber: 'اكتب أرقاماً فقط',
  fractionalNumber: 'اكتب رقماً صحيحاً بدون كسور',
  fractionalPrice: 'اكتب المبلغ بالدينار بدون كسور، مثل 3500',
  outOfRange: (min: string, max: string) => `اكتب رقماً من ${min} إلى ${max}`,
};
