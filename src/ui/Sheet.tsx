import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/i18n/common';
import { GUTTER } from '@/theme';

import { IconButton } from './IconButton';
import { useRegisterOpenSheet } from './SheetHost';
import { Text } from './Text';
import { useBottomInset } from './useBottomClearance';
import { useScrollToEndOnKeyboard } from './useScrollToEndOnKeyboard';

const TOP_MARGIN = 24;
const TALL_SNAP_POINTS = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title: string;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={commonStrings.close}
      accessibilityHint=""
    />
  );
}

// The library's background and handle carry English accessibility labels.
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-2xl bg-card" />;
}

function Handle() {
  return <View className="my-2 h-1 w-12 self-center rounded-full bg-line-strong" />;
}

function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>) {
  return (
    <View className="flex-row items-center pb-2 pe-2 ps-4">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" color="secondary" label={commonStrings.close} onPress={onClose} />
    </View>
  );
}

function SheetModal({
  isOpen,
  onClose,
  title,
  isTall,
  children,
}: PropsWithChildren<SheetProps & { isTall: boolean }>) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const topInset = useSafeAreaInsets().top + TOP_MARGIN;
  const { height: windowHeight } = useWindowDimensions();
  useRegisterOpenSheet(isOpen);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  const handleBackButton = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackButton);
    return () => subscription.remove();
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    Keyboard.dismiss();
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      enableDynamicSizing={!isTall}
      maxDynamicContentSize={windowHeight - topInset}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
    >
      {children}
    </BottomSheetModal>
  );
}

/** The padding that keeps the end of a sheet above the keyboard or the home bar. */
export function useSheetBottomPadding(): number {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return Math.max(useBottomInset(), keyboardHeight + GUTTER);
}

function FittedContent({ children, ...header }: PropsWithChildren<Omit<SheetProps, 'isOpen'>>) {
  const paddingBottom = useSheetBottomPadding();
  const keyboardScrollProps = useScrollToEndOnKeyboard();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...keyboardScrollProps}>
      <View role="dialog" aria-modal aria-label={header.title} style={{ paddingBottom }}>
        <SheetHeader {...header} />
        <View className="gap-3 px-4">{children}</View>
      </View>
    </BottomSheetScrollView>
  );
}

/** A sheet as tall as its content. It renders at the root, outside the screen's contexts. */
export function Sheet({ children, ...props }: PropsWithChildren<SheetProps>) {
  return (
    <SheetModal {...props} isTall={false}>
      <FittedContent title={props.title} onClose={props.onClose}>
        {children}
      </FittedContent>
    </SheetModal>
  );
}

/** A full-height sheet whose children bring their own BottomSheet list or scroll view. */
export function TallSheet({ children, ...props }: PropsWithChildren<SheetProps>) {
  return (
    <SheetModal {...props} isTall>
      <View role="dialog" aria-modal aria-label={props.title} className="flex-1">
        <SheetHeader title={props.title} onClose={props.onClose} />
        {children}
      </View>
    </SheetModal>
  );
}
