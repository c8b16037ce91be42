import {
  type BottomSheetScrollViewMethods,
  SCROLLABLE_STATUS,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { useCallback, useRef } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Returns props for a sheet's scroll view. When the sheet cannot grow by the keyboard's whole
 * height, they scroll its last field and its button out from behind the keyboard.
 */
export function useScrollToEndOnKeyboard() {
  const ref = useRef<BottomSheetScrollViewMethods>(null);
  const scrollAboveKeyboard = useCallback(() => {
    if (KeyboardController.isVisible()) ref.current?.scrollToEnd();
  }, []);

  // The sheet holds its scroll offset at 0 until it has finished growing.
  const { animatedScrollableStatus } = useBottomSheetInternal();
  useAnimatedReaction(
    () => animatedScrollableStatus.get(),
    (status) => {
      if (status === SCROLLABLE_STATUS.UNLOCKED) scheduleOnRN(scrollAboveKeyboard);
    },
  );

  return { ref, onContentSizeChange: scrollAboveKeyboard };
}
