import kebabCase from 'lodash/kebabCase';
import type { Config } from 'tailwindcss';

import { palettes } from './src/theme/colors';
import { radii } from './src/theme/layout';

// Each colour class reads a variable that ThemeProvider sets, so no class needs a dark variant.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [kebabCase(name), `var(--${kebabCase(name)})`]),
);

const borderRadius = Object.fromEntries(
  Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
);

export default {
  content: ['./src/**/*.{ts,tsx}', './dev/*.tsx', './dev/preview/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's declaration file is not a module.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' }, borderRadius },
} satisfies Config;
