import { z } from 'zod';

import { getLatestModelYear, limits } from '@/api/limits';
import { formatNumber } from '@/i18n/format';
import { validationStrings } from '@/i18n/validation';

/** Replaces Arabic-Indic and Persian digits with Western digits. */
export function normalizeDigits(text: string): string {
  // Both Unicode blocks keep a digit's value in the low four bits.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) & 0xf));
}

const SPACES_AND_DIRECTION_MARKS = /[\s\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const DECIMAL_NUMBER = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/;

/** Gives Western digits, without the spaces and direction marks that pasted text carries. */
export function normalizeNumberText(text: string): string {
  return normalizeDigits(text).replace(SPACES_AND_DIRECTION_MARKS, '');
}

export interface NumberRule {
  min: number;
  max: number;
  /** Prices are written with three decimals, so `350.000` is 350. Elsewhere that is ambiguous. */
  kind: 'price' | 'quantity' | 'year';
}

export type ParsedNumber =
  { value: number | null; error?: never } | { value?: never; error: string };

/** Reads an integer as people type it. Empty `text` gives a null value. */
export function parseNumberInput(text: string, rule: NumberRule): ParsedNumber {
  const normalizedText = normalizeNumberText(text).replace(/[٬،]/g, ',').replace(/٫/g, '.');
  if (normalizedText === '') return { value: null };

  const [, integerPart, fraction = ''] = DECIMAL_NUMBER.exec(normalizedText) ?? [];
  if (integerPart === undefined) return { error: validationStrings.notANumber };
  if (rule.kind === 'price' && Number(fraction) > 0) {
    return { error: validationStrings.fractionalPrice };
  }
  if (rule.kind !== 'price' && fraction !== '')
    return { error: validationStrings.fractionalNumber };

  const value = Number(integerPart.replaceAll(',', ''));
  if (value < rule.min || value > rule.max) {
    const format = rule.kind === 'year' ? String : formatNumber;
    return { error: validationStrings.outOfRange(format(rule.min), format(rule.max)) };
  }
  return { value };
}

export const numberRules = {
  price: { kind: 'price', min: limits.minPrice, max: limits.maxPrice },
  mileage: { kind: 'quantity', min: 0, max: limits.maxMileageKm },
  get year(): NumberRule {
    return { kind: 'year', min: limits.minYear, max: getLatestModelYear() };
  },
} satisfies Record<string, NumberRule>;

/** A form field that holds text and gives an integer, or null when it is empty. */
export function createNumberSchema(rule: NumberRule) {
  return z.string().transform((text, context) => {
    const { value, error } = parseNumberInput(text, rule);
    if (error === undefined) return value;
    context.addIssue({ code: 'custom', message: error });
    return z.NEVER;
  });
}
