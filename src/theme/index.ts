export { type ColorName, type Palette, palettes } from './colors';
export { durations, GUTTER, radii, shadows } from './layout';
export { type Appearance, APPEARANCES, ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, fontFamilies, type TextVariant, textVariants } from './typography';
