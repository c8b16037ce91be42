import type { ComponentProps } from 'react';

import { formatNumber } from '@/i18n/format';
import { Text } from '@/ui';

/** A large figure in a narrow column. It shrinks to fit, since a number must not wrap. */
export function CountText({ count, ...props }: ComponentProps<typeof Text> & { count: number }) {
  return (
    <Text numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3} {...props}>
      {formatNumber(count)}
    </Text>
  );
}
