import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useState } from 'react';
import { useMe } from '@/api/me';
import { useApiPages } from '@/api/queries';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chips';
import { ListPage } from '@/ui/ListPage';
import { SearchField } from '@/ui/SearchField';
import { EmptyState } from '@/ui/states';
import { PlanCard } from './PlanCard';

const FILTERS = [
  { value: 'mine', label: 'Mine', empty: 'You have no plans yet' },
  { value: 'team', label: 'Team', empty: 'Your team has no plans yet' },
  { value: 'visible', label: 'Visible to me', empty: 'No plans to see yet' },
] as const;
export type PlanFilter = (typeof FILTERS)[number]['value'];
type OwnParams = { Plans: { filter?: PlanFilter } | undefined };

export function PlansScreen() {
  const navigation = useNavigation();
  const ownNavigation = useNavigation<NavigationProp<OwnParams>>();
  const { params } = useRoute<RouteProp<OwnParams>>();
  const filter = FILTERS.find(({ value }) => value === params?.filter) ?? FILTERS[0];
  const [q, setQ] = useState('');
  const plans = useApiPages(
    'GET /plans',
    { query: { filter: filter.value, q } },
    { keepPrevious: q !== '' },
  );
  const canCreate = useMe().membership.permissions.includes('plan.create');
  const hint = canCreate
    ? 'Start one with “New plan”.'
    : 'Your leader or a plan administrator makes them.';
  return (
    <ListPage
      title="Plans"
      actions={
        <Button
          flat
          icon="book-open"
          label="Library"
          onPress={() => navigation.navigate('Library')}
        />
      }
      read={plans}
      renderItem={(plan) => <PlanCard plan={plan} />}
      empty={
        q ? (
          <EmptyState
            icon="search"
            title="No plan has that in its title"
            hint="Try another filter or a shorter search."
          />
        ) : (
          <EmptyState icon="target" title={filter.empty} hint={hint} />
        )
      }
      floating={
        canCreate && (
          <Button
            primary
            icon="plus"
            label="New plan"
            onPress={() => navigation.navigate('NewPlan')}
          />
        )
      }
    >
      <Choice
        label="Filter"
        options={FILTERS}
        value={filter.value}
        onChange={(value) => ownNavigation.setParams({ filter: value })}
      />
      <SearchField label="Search plans" onSearch={setQ} />
    </ListPage>
  );
}
