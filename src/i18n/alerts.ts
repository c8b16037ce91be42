import { formatCappedCount } from './format';

export const inboxStrings = {
  title: 'التنبيهات',
  bell: (unreadCount: number) =>
    unreadCount > 0 ? `التنبيهات، غير المقروء: ${formatCappedCount(unreadCount)}` : 'التنبيهات',
  unread: 'جديد',
  emptyTitle: 'لا بشائر حتى الآن',
  emptyMessage: 'كل إعلان يطابق طلباتك تجده هنا، حتى لو فاتك التنبيه.',
  addSearch: 'أضف طلباً',
  signInTitle: 'بشائرك تصل إلى هنا',
  signInMessage: 'سجّل الدخول واحفظ طلباً، ونبشّرك أول ما ينزل.',
};

export const notificationSettingsStrings = {
  title: 'إعدادات التنبيهات',
  mainSwitch: 'تنبيهات الطلبات',
  mainSwitchOn: 'نبشّرك أول ما ينزل إعلان مطابق',
  mainSwitchOff: 'نواصل البحث لك، بدون تنبيهات',
  allOffTitle: 'أوقفت كل التنبيهات',
  systemPermission: 'إذن الهاتف',
  permissionGranted: 'مسموح',
  quietHoursTitle: 'وقت الهدوء، بتوقيت الكويت',
  quietHoursSwitch: 'لا تنبّهني وقت الهدوء',
  quietHoursDetail: 'نجمع ما فاتك في تنبيه واحد عند انتهائه',
  quietHoursStart: 'يبدأ',
  quietHoursEnd: 'ينتهي',
  startSheetTitle: 'بداية وقت الهدوء',
  endSheetTitle: 'نهاية وقت الهدوء',
  beforeNoon: 'صباحاً',
  afterNoon: 'مساءً',
  searchesTitle: 'تنبيه كل طلب',
  searchesPausedTitle: 'تنبيه كل طلب، بعد تشغيل التنبيهات',
};

/** Formats "HH:MM" on the 12-hour clock, as in 11:00 م. */
export function formatTimeOfDay(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'ص' : 'م'}`;
}
