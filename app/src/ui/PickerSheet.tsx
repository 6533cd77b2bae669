import type { ComponentProps } from 'react';
import { View } from 'react-native';
import type { PagedRead } from '@/api/queries';
import { Button } from './Button';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { EmptyState, Loaded, ShowMore, SkeletonLines } from './states';

export interface PickerProps<Item> {
  title: string;
  /** Given, it makes a picker of many, which stays open until "Done". */
  chosenIds?: readonly string[];
  onPick: (item: Item) => void;
  onClose: () => void;
}

interface Props<Item> extends PickerProps<Item> {
  read: PagedRead<Item>;
  onSearch: (q: string) => void;
  describe: (item: Item) => Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'leading'>;
}

/** A searchable list to pick from. */
export function PickerSheet<Item extends { id: string }>(props: Props<Item>) {
  const { title, chosenIds, onPick, onClose, read, onSearch, describe } = props;
  function pick(item: Item) {
    onPick(item);
    if (!chosenIds) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={<SearchField label="Search" onSearch={onSearch} />}
      footer={chosenIds && <Button primary label="Done" onPress={onClose} />}
    >
      <View className="min-h-[240px] gap-3">
        <Loaded read={read} skeleton={<SkeletonLines lines={6} />}>
          {(items) =>
            items.length === 0 ? (
              <EmptyState icon="search" title="Nothing to choose" hint="Try a shorter search." />
            ) : (
              items.map((item) => (
                <Row
                  key={item.id}
                  {...describe(item)}
                  checked={chosenIds?.includes(item.id)}
                  onPress={() => pick(item)}
                />
              ))
            )
          }
        </Loaded>
        <ShowMore read={read} />
      </View>
    </Sheet>
  );
}
