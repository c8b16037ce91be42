import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import { NativePager } from './NativePager';

const PAGES = [<View key="car" />, <View key="property" />];

function createPager(pageIndex: number, onPageChange = jest.fn()) {
  return (
    <NativePager pageIndex={pageIndex} onPageChange={onPageChange}>
      {PAGES}
    </NativePager>
  );
}

test('a swipe reports the selected page', () => {
  const onPageChange = jest.fn();
  render(createPager(1, onPageChange));

  fireEvent(screen.UNSAFE_getByType(PagerView), 'pageSelected', { nativeEvent: { position: 0 } });

  expect(onPageChange).toHaveBeenCalledWith(0);
});

test('a new pageIndex scrolls the pager', () => {
  render(createPager(1));
  const setPage = jest.spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPage');

  screen.rerender(createPager(0));

  expect(setPage).toHaveBeenCalledWith(0);
});

test('the page that a swipe selected is not sent back to the pager', () => {
  render(createPager(1));
  const pager = screen.UNSAFE_getByType(PagerView);
  const setPage = jest.spyOn(pager.instance, 'setPage');

  fireEvent(pager, 'pageSelected', { nativeEvent: { position: 0 } });
  screen.rerender(createPager(0));

  expect(setPage).not.toHaveBeenCalled();
});
