import type { LibraryIndicator } from '@pacemark/domain/contract/library';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useMe } from '@/api/me';
import { useApi, useApiPages } from '@/api/queries';
import { Button } from '@/ui/Button';
import { Chip, Choice } from '@/ui/Chips';
import { ListPage } from '@/ui/ListPage';
import { SearchField } from '@/ui/SearchField';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { EntryCard } from './EntryCard';
import { IndicatorSheet } from './IndicatorSheet';
import { summariseIndicator } from './summaries';

function Nothing(props: { isSearch: boolean; isArchive: boolean; canEdit: boolean }) {
  if (props.isSearch) {
    return (
      <EmptyState
        icon="search"
        title="No indicator matches"
        hint="Try another category or a shorter search."
      />
    );
  }
  if (props.isArchive) {
    return (
      <EmptyState
        icon="archive"
        title="Nothing is archived"
        hint="Archive an indicator to keep it out of new plans."
      />
    );
  }
  const hint = props.canEdit
    ? 'Add what your teams measure, and any plan can reuse it.'
    : 'A template administrator adds them.';
  return <EmptyState icon="book-open" title="No indicators yet" hint={hint} />;
}

export function IndicatorShelf({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useNavigation();
  const { permissions } = useMe().membership;
  const canEdit = permissions.includes('library.edit');
  const [q, setQ] = useState('');
  const [chosenCategory, setCategory] = useState('');
  const [wantsArchive, setWantsArchive] = useState(false);
  const [editing, setEditing] = useState<{ entry?: LibraryIndicator } | null>(null);

  const isArchive = wantsArchive && canEdit;
  const archived = isArchive ? 'true' : 'false';
  const categories = useApi('GET /library/categories', { query: { archived } }).data?.items ?? [];
  // A category goes with its last indicator, and must not stay on as an unseen filter.
  const category = categories.includes(chosenCategory) ? chosenCategory : '';
  const read = useApiPages(
    'GET /library',
    { query: { q, category, archived } },
    { keepPrevious: true },
  );

  return (
    <>
      <ListPage
        title={title}
        read={read}
        renderItem={(entry) => (
          <EntryCard
            name={entry.name}
            summary={summariseIndicator(entry)}
            onEdit={canEdit && (() => setEditing({ entry }))}
            onStart={
              permissions.includes('plan.create') &&
              !entry.archived &&
              (() => navigation.navigate('NewPlan', { indicatorId: entry.id }))
            }
          >
            {entry.description ? <Text>{entry.description}</Text> : null}
          </EntryCard>
        )}
        empty={<Nothing isSearch={q !== ''} isArchive={isArchive} canEdit={canEdit} />}
        floating={
          canEdit && (
            <Button primary icon="plus" label="New indicator" onPress={() => setEditing({})} />
          )
        }
      >
        {children}
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField label="Search indicators" onSearch={setQ} />
          </View>
          {canEdit && (
            <Chip label="Archived" chosen={isArchive} onPress={() => setWantsArchive(!isArchive)} />
          )}
        </View>
        {categories.length > 0 && (
          <ScrollView horizontal keyboardShouldPersistTaps="handled">
            <Choice
              label="Category"
              options={['', ...categories].map((value) => ({ value, label: value || 'All' }))}
              value={category}
              onChange={setCategory}
            />
          </ScrollView>
        )}
      </ListPage>
      {editing && <IndicatorSheet {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
