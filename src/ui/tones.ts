import type { ColorName } from '@/theme';

/** Background and foreground pairs whose contrast is at least 4.5:1 in both themes. */
export const TONES = {
  neutral: { backgroundClass: 'bg-inset', color: 'secondary' },
  accent: { backgroundClass: 'bg-accent-tint', color: 'accent' },
  highlight: { backgroundClass: 'bg-highlight', color: 'onHighlight' },
  warning: { backgroundClass: 'bg-warning-tint', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-tint', color: 'danger' },
  onPhoto: { backgroundClass: 'bg-scrim', color: 'white' },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
