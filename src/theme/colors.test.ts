import { type ColorName, palettes } from './colors';

const SURFACES: ColorName[] = ['page', 'card', 'inset'];
const TEXT_COLORS: ColorName[] = ['primary', 'secondary', 'muted', 'accent', 'warning', 'danger'];

const PAIRS: [foreground: ColorName, background: ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ['accent', 'accentTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onHighlight', 'highlight'],
  ['white', 'brand'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

describe.each(Object.entries(palettes))('%s palette', (_, palette) => {
  test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const luminances = [palette[foreground], palette[background]].map(getLuminance);

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
