import { type MouseEvent, useRef } from 'react';
import { View } from 'react-native';

import type { PagerProps } from '@/services/Pager';

const MIN_SWIPE_DISTANCE = 60;

type Position = Pick<MouseEvent, 'pageX' | 'pageY'>;

function getPageClass(index: number, activeIndex: number): string {
  if (index === activeIndex) return 'visible';
  return index < activeIndex ? 'invisible translate-x-full' : 'invisible -translate-x-full';
}

/** Changes page on a touch swipe or a mouse drag. Every page stays mounted. */
export function FakePager({ pageIndex, onPageChange, children }: PagerProps) {
  const startPositionRef = useRef<Position | null>(null);
  const isSwipeRef = useRef(false);

  function startGesture(position: Position | undefined) {
    startPositionRef.current = position ?? null;
    isSwipeRef.current = false;
  }

  function endGesture(position: Position | undefined) {
    const startPosition = startPositionRef.current;
    startPositionRef.current = null;
    if (!startPosition || !position) return;
    const distanceX = position.pageX - startPosition.pageX;
    const distanceY = position.pageY - startPosition.pageY;
    isSwipeRef.current = Math.abs(distanceX) >= Math.max(MIN_SWIPE_DISTANCE, Math.abs(distanceY));
    // Page 0 is on the right, so a finger moving left goes to a lower index.
    const nextIndex = pageIndex + Math.sign(distanceX);
    if (isSwipeRef.current && children[nextIndex]) onPageChange(nextIndex);
  }

  // A mouse drag that starts and ends on one card also clicks it.
  function suppressClickAfterSwipe(event: MouseEvent) {
    if (isSwipeRef.current) event.stopPropagation();
    isSwipeRef.current = false;
  }

  return (
    <div
      style={{ display: 'contents', userSelect: 'none' }}
      onTouchStart={(event) => startGesture(event.changedTouches[0])}
      onTouchEnd={(event) => endGesture(event.changedTouches[0])}
      onMouseDown={startGesture}
      onMouseUp={endGesture}
      onClickCapture={suppressClickAfterSwipe}
      onDragStart={(event) => event.preventDefault()}
    >
      <View className="flex-1 overflow-hidden">
        {children.map((page, index) => (
          <View
            key={index}
            className={`absolute inset-0 transition-all duration-200 motion-reduce:transition-none ${getPageClass(index, pageIndex)}`}
          >
            {page}
          </View>
        ))}
      </View>
    </div>
  );
}
