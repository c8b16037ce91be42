import type { RangeStrings } from '@/i18n/marketplace';
import { type NumberRule, parseNumberInput } from '@/lib/numberInput';

export interface Range {
  min?: number;
  max?: number;
}

export interface RangeText {
  min: string;
  max: string;
}

interface ParsedRange {
  /** Null when a bound is invalid or the bounds are reversed. */
  range: Range | null;
  minError?: string;
  maxError?: string;
  isReversed: boolean;
}

export function toRangeText({ min, max }: Range): RangeText {
  return { min: String(min ?? ''), max: String(max ?? '') };
}

export function parseRange(text: RangeText, rule: NumberRule): ParsedRange {
  const { value: min, error: minError } = parseNumberInput(text.min, rule);
  const { value: max, error: maxError } = parseNumberInput(text.max, rule);
  const isReversed = (min ?? -Infinity) > (max ?? Infinity);
  const isValid = !minError && !maxError && !isReversed;
  const range = isValid ? { min: min ?? undefined, max: max ?? undefined } : null;
  return { range, minError, maxError, isReversed };
}

/** Returns null when neither bound is set. */
export function formatRange({ min, max }: Range, strings: RangeStrings): string | null {
  if (min === undefined) return max === undefined ? null : strings.upTo(max);
  if (max === undefined) return strings.from(min);
  return min === max ? strings.exactly(min) : strings.between(min, max);
}
