import { isolateLeftToRight } from '@/i18n/format';

import { normalizeNumberText } from './numberInput';

export const COUNTRY_CODE = '+965';

/**
 * Removes separators, and the country code in front of a whole number. Anything else is kept,
 * so that the server can name what is wrong with it.
 */
export function extractNationalNumber(text: string): string {
  return normalizeNumberText(text)
    .replace(/[().-]/g, '')
    .replace(/^(?:\+|00)?965(?=\d{8}$)/, '');
}

export function formatPhone(phone: string): string {
  const digits = extractNationalNumber(phone);
  return isolateLeftToRight(`${COUNTRY_CODE}\u00a0${digits.slice(0, 4)}\u00a0${digits.slice(4)}`);
}
