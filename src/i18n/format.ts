/** Western digits with thousands separators. Intl's output differs between OS versions. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatPrice(price: number): string {
  return `${formatNumber(price)} د.ك`;
}

export function formatMileage(mileageKm: number): string {
  return `${formatNumber(mileageKm)} كم`;
}

/** Minutes and seconds, as in 2:10. */
export function formatDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Keeps Latin or user-written `text` from reordering the Arabic text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Lays `text` out left to right inside Arabic text, for phone numbers and signed numbers. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Counts from the server stop at 100. */
export function formatCappedCount(count: number): string {
  return count > 99 ? isolateLeftToRight('99+') : String(count);
}

export interface PluralForms {
  /** The whole phrase for 0. Without it, 0 takes the `other` form. */
  zero?: string;
  /** The whole phrase for 1: غرفة واحدة. */
  one: string;
  /** The whole phrase for 2: غرفتان. */
  two: string;
  /** The noun after 3 to 10: غرف. */
  few: string;
  /** The noun after 11 to 99, where it differs from `other`: إعلاناً. */
  many?: string;
  /** The noun after other numbers: غرفة. */
  other: string;
}

/** Applies the CLDR plural rules for Arabic, since Hermes has no Intl.PluralRules. */
export function formatCount(count: number, forms: PluralForms): string {
  if (count === 0 && forms.zero) return forms.zero;
  if (count === 1) return forms.one;
  if (count === 2) return forms.two;
  const remainder = count % 100;
  if (remainder >= 3 && remainder <= 10) return `${formatNumber(count)} ${forms.few}`;
  if (remainder >= 11) return `${formatNumber(count)} ${forms.many ?? forms.other}`;
  return `${formatNumber(count)} ${forms.other}`;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const AGE_UNITS: [durationMs: number, forms: PluralForms][] = [
  [365 * DAY_MS, { one: 'سنة', two: 'سنتين', few: 'سنوات', other: 'سنة' }],
  [30 * DAY_MS, { one: 'شهر', two: 'شهرين', few: 'أشهر', many: 'شهراً', other: 'شهر' }],
  [7 * DAY_MS, { one: 'أسبوع', two: 'أسبوعين', few: 'أسابيع', other: 'أسبوع' }],
  [DAY_MS, { one: 'يوم', two: 'يومين', few: 'أيام', other: 'يوم' }],
  [HOUR_MS, { one: 'ساعة', two: 'ساعتين', few: 'ساعات', other: 'ساعة' }],
  [MINUTE_MS, { one: 'دقيقة', two: 'دقيقتين', few: 'دقائق', other: 'دقيقة' }],
];

export function formatAge(isoTime: string, now = Date.now()): string {
  const ageMs = now - Date.parse(isoTime);
  const unit = AGE_UNITS.find(([durationMs]) => ageMs >= durationMs);
  if (!unit) return 'الآن';
  const [durationMs, forms] = unit;
  return `قبل ${formatCount(Math.floor(ageMs / durationMs), forms)}`;
}
