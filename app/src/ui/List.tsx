import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { usePullToRefresh } from './pull-to-refresh';

export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      // New rows arrive at the top, and should be seen arriving.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      {...usePullToRefresh()}
      {...props}
    />
  );
}
