import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../Pager';

export function NativePager({ pageIndex, onPageChange, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  useEffect(() => pagerRef.current?.setPage(pageIndex), [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      style={{ flex: 1 }}
      initialPage={initialPageIndex}
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
