import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { GUTTER, shadows } from '@/theme';

import { useBottomClearance, useBottomInset } from './useBottomClearance';

/** Keeps the error line under a focused field visible too. */
const FOCUSED_FIELD_MARGIN = 48;

/** The bar of main actions at the bottom of a screen. */
export function ActionBar({ className = '', ...props }: ViewProps) {
  return (
    <View
      className={`gap-2 bg-card px-4 pt-3 ${className}`}
      style={[shadows.actionBar, { paddingBottom: useBottomInset() }]}
      {...props}
    />
  );
}

interface ScrollContentProps {
  /** The content of an ActionBar that stays above the keyboard. */
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen's scrolling body. It keeps the focused field above the keyboard and the footer. */
export function ScrollContent({ footer, ref, children }: PropsWithChildren<ScrollContentProps>) {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomClearance = useBottomClearance();
  const bottomInset = useBottomInset();

  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          gap: GUTTER,
          paddingHorizontal: GUTTER,
          paddingTop: 8,
          paddingBottom: footer ? GUTTER : bottomClearance,
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset - 12 }}>
          <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ActionBar>
        </KeyboardStickyView>
      )}
    </>
  );
}
