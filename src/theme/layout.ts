export const radii = { sm: 6, md: 10, lg: 14, xl: 20, '2xl': 28, full: 999 };

export const GUTTER = 16;

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.14)' },
  actionBar: { boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.08)' },
};

/** Milliseconds. Reanimated skips animations when the system asks for reduced motion. */
export const durations = { press: 100, short: 160, medium: 220, pulse: 900 };
