import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme';

/** The height that a floating bar covers above the bottom inset. The tab layout provides it. */
export const FloatingBarHeightContext = createContext(0);

export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}

/** The padding that keeps the end of a scrolling area clear of the home bar and the tab bar. */
export function useBottomClearance(): number {
  return useBottomInset() + useContext(FloatingBarHeightContext) + GUTTER;
}
