import type { ReactElement } from 'react';

export interface PagerProps {
  /** Index 0 is the right-hand page. */
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactElement[];
}
