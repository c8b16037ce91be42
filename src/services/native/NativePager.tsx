import { useEffect, useRef, useState } from 'react';
import PagerView, { type PagerViewOnPageSelectedEvent } from 'react-native-pager-view';

import type { PagerProps } from '../Pager';

export function NativePager({ pageIndex, onPageChange, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndexRef = useRef(pageIndex);

  // Echoing a swipe back to the pager would arrive late and undo the swipe after it.
  useEffect(() => {
    if (pageIndex === nativePageIndexRef.current) return;
    nativePageIndexRef.current = pageIndex;
    pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  function handlePageSelected({ nativeEvent: { position } }: PagerViewOnPageSelectedEvent) {
    nativePageIndexRef.current = position;
    onPageChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={{ flex: 1 }}
      initialPage={initialPageIndex}
      onPageSelected={handlePageSelected}
    >
      {children}
    </PagerView>
  );
}
