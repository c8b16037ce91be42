import { limits } from '@/api';

/** The server counts code points. TextInput's `maxLength` counts UTF-16 units, two per emoji. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts what was just typed or pasted to fit the limit, and keeps the text after the cursor. */
export function limitDescription(previousText: string, nextText: string): string {
  const previous = Array.from(previousText);
  const next = Array.from(nextText);
  const excessCount = next.length - limits.maxDescriptionLength;
  if (excessCount <= 0) return nextText;

  let suffixLength = 0;
  while (
    suffixLength < previous.length &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  next.splice(next.length - suffixLength - excessCount, excessCount);
  return next.join('');
}
