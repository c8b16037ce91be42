import { normalizeDigits } from '@/lib/numberInput';

/** A longer run of digits would overflow the server's integer, and is no ad's number. */
const REFERENCE_NUMBER = /\d{1,18}/;

/** Reads the number as typed, or from a pasted WhatsApp message, where it is the first number. */
export function extractReferenceNumber(text: string): string | undefined {
  return REFERENCE_NUMBER.exec(normalizeDigits(text))?.[0];
}
