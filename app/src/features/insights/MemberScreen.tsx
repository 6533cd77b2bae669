import type { User } from '@pacemark/domain/contract/teams';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useApi, useApiPages } from '@/api/queries';
import { PersonSheet } from '@/features/organisation/PersonSheet';
import { PlanCard } from '@/features/plans/PlanCard';
import { formatPeriod } from '@/format/dates';
import { dotted } from '@/format/labels';
import { countOf, formatPercent, formatPoints } from '@/format/numbers';
import type { WithParams } from '@/navigation/screen-table';
import { Avatar } from '@/ui/Avatar';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Page, UnloadedPage } from '@/ui/Page';
import { Row, RowGroup } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Loaded, ShowMore, SkeletonCards } from '@/ui/states';
import { PersonTrendCard } from './cards/TrendCard';
import { ExportButton } from './ExportButton';
import { Nothing } from './InsightCard';

const PAGE = { limit: 5 };

function Plans({ person }: { person: User }) {
  const read = useApiPages('GET /plans', { query: { ownerId: person.id, ...PAGE } });
  return (
    <Section title="Plans">
      <Loaded read={read} skeleton={<SkeletonCards count={1} />}>
        {(plans) =>
          plans.length === 0 ? (
            <Card accent="well">
              <Nothing icon="target" title="No plans" hint="Those that you can see appear here." />
            </Card>
          ) : (
            plans.map((plan) => <PlanCard key={plan.id} plan={plan} />)
          )
        }
      </Loaded>
      <ShowMore read={read} />
    </Section>
  );
}

function ScoreHistory({ person }: { person: User }) {
  const navigation = useNavigation();
  const { today } = useMe().membership;
  const route = 'GET /users/:id/scores';
  const request = { params: { id: person.id }, query: PAGE };
  const read = useApiPages(route, request);
  const { average = null, count = 0 } = read.firstPage?.scores ?? {};
  const hint = 'A score is seen only by the member and the leaders above them.';
  return (
    <Section title="Score history">
      <Loaded read={read} skeleton={<SkeletonCards count={1} />}>
        {(plans) =>
          plans.length === 0 ? (
            <Card accent="well">
              <Nothing icon="award" title="No scores to show" hint={hint} />
            </Card>
          ) : (
            <View testID="score-history">
              <RowGroup>
                <Row
                  title={average === null ? 'None final yet' : `Mean ${formatPoints(average)}`}
                  detail={count > 0 ? `over ${countOf(count, 'final score')}` : null}
                  trailing={
                    <ExportButton
                      subject={person.displayName}
                      rows="scores"
                      route={route}
                      request={request}
                    />
                  }
                />
                {plans.map(({ id, title, progress, score, ...period }) => (
                  <Row
                    key={id}
                    title={title}
                    detail={dotted(
                      formatPeriod(period, today),
                      `${formatPercent(progress)} done`,
                      score?.selfScored && 'self-scored',
                      score?.status === 'sent' && 'not final yet',
                    )}
                    trailing={
                      <View>
                        <Badge label={String(score?.value)} accent="violet" />
                      </View>
                    }
                    onPress={() => navigation.navigate('Plan', { id })}
                  />
                ))}
              </RowGroup>
            </View>
          )
        }
      </Loaded>
      <ShowMore read={read} />
    </Section>
  );
}

export function MemberScreen({ route }: WithParams<{ id: string }>) {
  const { isOwner } = useMe().membership;
  const [isManaging, setManaging] = useState(false);
  const read = useApi('GET /users/:id', { params: { id: route.params.id } });
  const person = read.data;
  if (!person) return <UnloadedPage title="Member profile" read={read} />;
  return (
    <Page
      title={person.displayName}
      subtitle={dotted(person.departmentName, !person.active && 'Deactivated')}
      actions={<Avatar person={person} />}
    >
      {isOwner && (
        <Button
          flat
          icon="sliders"
          label="Team and roles"
          className="self-start"
          onPress={() => setManaging(true)}
        />
      )}
      {isManaging && <PersonSheet person={person} onClose={() => setManaging(false)} />}
      <PersonTrendCard id={person.id} name={person.displayName} />
      <Plans person={person} />
      <ScoreHistory person={person} />
    </Page>
  );
}
