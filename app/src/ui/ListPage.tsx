import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedRead } from '@/api/queries';
import { useColumn } from '@/theme/layout';
import { List } from './List';
import { BackBar, PageHeader, type HeaderProps } from './PageHeader';
import { ShowMore, Unloaded } from './states';

interface Props<Item> extends HeaderProps {
  read: PagedRead<Item>;
  /** Rows are recycled: one that keeps state must be given its item's id as `key`. */
  renderItem: (item: Item, index: number) => ReactNode;
  empty: ReactNode;
  /** Between the title and the rows: filters, a summary. */
  children?: ReactNode;
  footer?: ReactNode;
  /** A button that floats over the list's end. */
  floating?: ReactNode;
}

/** A screen that is one list of any length. It reads further pages as it is scrolled. */
export function ListPage<Item extends { id: string }>(props: Props<Item>) {
  const { read, renderItem, empty, children, footer, floating, ...header } = props;
  const column = useColumn('list');
  // Where there is room, the button floats beside the rows rather than over them.
  const widestColumn = useColumn('dashboard');
  return (
    <View className="flex-1 bg-paper">
      <BackBar width="list" />
      <List
        data={read.data ?? []}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View className="pb-3" style={column}>
            {renderItem(item, index)}
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-4 pb-4 pt-2" style={column}>
            <PageHeader {...header} />
            {children}
          </View>
        }
        ListEmptyComponent={
          <View style={column}>{read.data ? empty : <Unloaded read={read} />}</View>
        }
        ListFooterComponent={
          <View className={`gap-3 ${floating ? 'pb-24' : 'pb-6'}`} style={column}>
            <ShowMore read={read} />
            {footer}
          </View>
        }
        onEndReached={read.loadMore}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
      />
      {floating ? (
        <View pointerEvents="box-none" className="absolute bottom-4 items-end" style={widestColumn}>
          {floating}
        </View>
      ) : null}
    </View>
  );
}
