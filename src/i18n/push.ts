export const pushStrings = {
  channelName: 'إعلانات تطابق طلباتك',
  offTitle: 'التنبيهات متوقفة',
  requestableMessage: 'فعّلها على هذا الهاتف لنبشّرك أول ما ينزل طلبك.',
  deniedMessage: 'اسمح بها من إعدادات الهاتف لنبشّرك أول ما ينزل طلبك.',
  allow: 'اسمح بالتنبيهات',
};
