import { memo, type ReactElement } from 'react';
import { FlatList, type FlatListProps, type ViewStyle } from 'react-native';
import { InteractionManager } from 'react-native-web';

// Without a deadline FlatList adds rows only when the browser is idle, which after a scroll it
// may not call itself for seconds.
InteractionManager.setDeadline(10);

interface RowProps<Item> {
  draw: (row: { item: Item; index: number }) => ReactElement;
  item: Item;
  index: number;
}

/** FlatList would draw every row again each time that it adds one. */
const Row = memo(function Row<Item>({ draw, item, index }: RowProps<Item>) {
  return draw({ item, index });
}) as <Item>(props: RowProps<Item>) => ReactElement;

/** In a flex column, one new row has the browser lay out all the others again. */
const stacked = { display: 'block' } as unknown as ViewStyle;

type Props<Item> = Omit<FlatListProps<Item>, 'renderItem'> & { renderItem: RowProps<Item>['draw'] };

/** FlashList recycles rows out of order, and keyboards and screen readers follow the page's order. */
export function List<Item>({ renderItem, ...props }: Props<Item>) {
  return (
    <FlatList
      tabIndex={0}
      contentContainerStyle={stacked}
      // A few rows at a time, so that no task holds up scrolling.
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      renderItem={({ item, index }) => <Row draw={renderItem} item={item} index={index} />}
      {...props}
    />
  );
}
