import type { PeopleSort, PersonRow } from '@pacemark/domain/contract/insights-cards';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { dotted } from '@/format/labels';
import { countOf, formatNumber, formatPercent, formatPoints } from '@/format/numbers';
import type { WithParams } from '@/navigation/screen-table';
import { useIsWide } from '@/theme/layout';
import { Avatar } from '@/ui/Avatar';
import { Chip } from '@/ui/Chips';
import { Icon } from '@/ui/Icon';
import { SearchField } from '@/ui/SearchField';
import { Text } from '@/ui/Text';
import { PersonLine } from '../lines';
import { formatDaysAgo, formatGap } from '../wording';
import { TablePage } from './TableScreens';

type Order = 'asc' | 'desc';
export interface PeopleParams {
  id: string;
  sort?: PeopleSort;
  order?: Order;
  only?: 'withoutPlan';
}

const orNoData = (value: number | null, format: (value: number) => string) =>
  value === null ? 'No data' : format(value);

const FIGURES: { sort: PeopleSort; label: string; cell: (row: PersonRow) => string }[] = [
  { sort: 'running', label: 'Plans', cell: ({ running }) => countOf(running, 'plan') },
  { sort: 'average', label: 'Average', cell: ({ average }) => formatPercent(average) },
  { sort: 'gap', label: 'Gap', cell: ({ gap }) => orNoData(gap, formatGap) },
  {
    sort: 'lastReport',
    label: 'Last report',
    cell: ({ daysSinceReport }) => orNoData(daysSinceReport, formatDaysAgo),
  },
  {
    sort: 'score',
    label: 'Score',
    cell: ({ scores }) =>
      orNoData(
        scores.average,
        (mean) => `${formatPoints(mean)} over ${formatNumber(scores.count)}`,
      ),
  },
];
const COLUMNS = [{ sort: 'name' as const, label: 'Name' }, ...FIGURES];
const CELL = 'w-[104px]';

function WideLine({ person }: { person: PersonRow }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      testID="line"
      className="min-h-11 flex-row items-center active:opacity-60"
      onPress={() => navigation.navigate('Member', { id: person.id })}
    >
      <Avatar person={person} size={36} />
      <View className="flex-1 pl-3">
        <Text strong>{person.displayName}</Text>
        <Text variant="detail">
          {dotted(
            person.inTeam ? person.departmentName : 'Has left the team',
            person.running === 0 && 'No running plan',
          )}
        </Text>
      </View>
      {FIGURES.map(({ label, cell }) => (
        <Text key={label} variant="detail" tone="ink" className={`${CELL} text-right`}>
          {cell(person)}
        </Text>
      ))}
    </Pressable>
  );
}

interface SortProps {
  sort: PeopleSort;
  order: Order;
  onChange: (next: { sort: PeopleSort; order: Order }) => void;
}

/** The table's headings, which sort it. The chosen one turns the order round. */
function Headings({ sort, order, onChange }: SortProps) {
  const isWide = useIsWide();
  return (
    <View className={`-mb-3 flex-row ${isWide ? 'pl-4 pr-[22px]' : 'flex-wrap justify-between'}`}>
      {COLUMNS.map((column) => {
        const isChosen = column.sort === sort;
        const wide = column.sort === 'name' ? 'flex-1' : `${CELL} justify-end`;
        const direction = order === 'asc' ? 'ascending' : 'descending';
        return (
          <Pressable
            key={column.sort}
            role="button"
            aria-label={`Sort by ${column.label}${isChosen ? `, now ${direction}` : ''}`}
            className={`min-h-11 min-w-11 flex-row items-center gap-0.5 active:opacity-60 ${isWide ? wide : 'justify-center'}`}
            onPress={() =>
              onChange({ sort: column.sort, order: isChosen && order === 'asc' ? 'desc' : 'asc' })
            }
          >
            <Text variant="small" strong tone={isChosen ? 'ink' : 'link'}>
              {column.label}
            </Text>
            {isChosen && <Icon name={order === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} />}
          </Pressable>
        );
      })}
    </View>
  );
}

export function PeopleScreen({ route }: WithParams<PeopleParams>) {
  const navigation = useNavigation<NavigationProp<{ TeamPeople: PeopleParams }>>();
  const isWide = useIsWide();
  const [q, setQ] = useState('');
  const { id, sort = 'gap', order = 'asc', only } = route.params;
  return (
    <TablePage
      teamId={id}
      route="GET /departments/:id/insights/people"
      query={{ q, sort, order, only }}
      rows="people"
      question="People"
      terms={['Progress', 'Gap', 'Score']}
      empty={{ icon: 'search', title: 'Nobody fits', hint: 'Try a shorter search, or no filter.' }}
      line={(person) =>
        isWide ? <WideLine person={person} /> : <PersonLine inFull person={person} />
      }
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField label="Search people" onSearch={setQ} />
        </View>
        <Chip
          label="No plan"
          chosen={only !== undefined}
          onPress={() => navigation.setParams({ only: only ? undefined : 'withoutPlan' })}
        />
      </View>
      <Headings sort={sort} order={order} onChange={(next) => navigation.setParams(next)} />
    </TablePage>
  );
}
