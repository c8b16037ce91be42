import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The content's rounded top edge covers this much of the hero. */
export const HERO_OVERLAP = 24;
/** The distance of the hero's controls from its bottom edge. */
export const HERO_CONTROLS_OFFSET = HERO_OVERLAP + 12;
export const HEADER_HEIGHT = 56;

/** The hero extends under the status bar. */
export function useHeroHeight(): number {
  const { width } = useWindowDimensions();
  return clamp(Math.round(width * 0.76), 240 + useSafeAreaInsets().top, 420);
}
