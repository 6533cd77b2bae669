import { FlatList, type FlatListProps } from 'react-native';

/** FlashList recycles rows out of order, and keyboards and screen readers follow the page's order. */
export function List<Item>(props: FlatListProps<Item>) {
  return <FlatList tabIndex={0} windowSize={5} {...props} />;
}
