import type { RequestOf } from '@pacemark/domain/contract/index';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { useApiPages, type ItemOf } from '@/api/queries';
import { Button } from './Button';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { EmptyState, ShowMore, SkeletonLines, Unloaded } from './states';

export interface PickerProps<Item> {
  title: string;
  /** Given, it makes a picker of many, which stays open until "Done". */
  chosenIds?: readonly string[];
  /** One that cannot be picked, such as whoever holds the thing already. */
  exceptId?: string;
  onPick: (item: Item) => void;
  onClose: () => void;
}

type Searchable = 'GET /users' | 'GET /departments' | 'GET /library' | 'GET /templates';

interface Props<Key extends Searchable> extends PickerProps<ItemOf<Key>> {
  route: Key;
  only?: RequestOf<Key>['query'];
  describe: (item: ItemOf<Key>) => Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'leading'>;
  /** The hint when there is nothing to pick, even without a search. */
  whenEmpty: string;
}

/** A searchable list to pick from. */
export function PickerSheet<Key extends Searchable>(props: Props<Key>) {
  const { title, route, only, chosenIds, exceptId, whenEmpty, onPick, onClose, describe } = props;
  const [q, setQ] = useState('');
  const request = { query: { ...only, limit: 20, q } } as RequestOf<Key>;
  const read = useApiPages(route, request, { keepPrevious: true });
  const items = (read.data as (ItemOf<Key> & { id: string })[] | undefined)?.filter(
    ({ id }) => id !== exceptId,
  );

  function pick(item: ItemOf<Key>) {
    onPick(item);
    if (!chosenIds) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={<SearchField label="Search" onSearch={setQ} />}
      footer={chosenIds && <Button primary label="Done" onPress={onClose} />}
    >
      <View className="min-h-[240px] gap-3">
        {!items && <Unloaded read={read} skeleton={<SkeletonLines lines={6} />} />}
        {items?.length === 0 && (
          <EmptyState
            icon="search"
            title="Nothing to choose"
            hint={q ? 'Try a shorter search.' : whenEmpty}
          />
        )}
        {items?.map((item) => (
          <Row
            key={item.id}
            {...describe(item)}
            checked={chosenIds?.includes(item.id)}
            onPress={() => pick(item)}
          />
        ))}
        <ShowMore read={read} />
      </View>
    </Sheet>
  );
}
