import { useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import type { PagerProps } from '@/services/Pager';

const MIN_SWIPE_DISTANCE = 60;

function getTouchPosition(event: GestureResponderEvent) {
  const { pageX = 0, pageY = 0 } = event.nativeEvent.changedTouches[0] ?? {};
  return { pageX, pageY };
}

function getPageClass(index: number, activeIndex: number): string {
  if (index === activeIndex) return 'visible';
  return index < activeIndex ? 'invisible translate-x-full' : 'invisible -translate-x-full';
}

/** Changes page on a touch swipe. Every page stays mounted and keeps its scroll position. */
export function FakePager({ pageIndex, onPageChange, children }: PagerProps) {
  const touchStartRef = useRef({ pageX: 0, pageY: 0 });

  function handleTouchEnd(event: GestureResponderEvent) {
    const { pageX, pageY } = getTouchPosition(event);
    const distanceX = pageX - touchStartRef.current.pageX;
    const distanceY = pageY - touchStartRef.current.pageY;
    if (Math.abs(distanceX) < Math.max(MIN_SWIPE_DISTANCE, Math.abs(distanceY))) return;
    // Page 0 is on the right, so a finger moving left goes to a lower index.
    const nextIndex = pageIndex + Math.sign(distanceX);
    if (children[nextIndex]) onPageChange(nextIndex);
  }

  return (
    <View
      className="flex-1 overflow-hidden"
      onTouchStart={(event) => (touchStartRef.current = getTouchPosition(event))}
      onTouchEnd={handleTouchEnd}
    >
      {children.map((page, index) => (
        <View
          key={index}
          className={`absolute inset-0 transition-all duration-200 motion-reduce:transition-none ${getPageClass(index, pageIndex)}`}
        >
          {page}
        </View>
      ))}
    </View>
  );
}
