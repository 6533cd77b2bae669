import type {
  IndicatorRow,
  PersonRow,
  ReviewerRow,
  ScorerRow,
} from '@pacemark/domain/contract/insights-cards';
import type { PeriodQuery, TeamRow } from '@pacemark/domain/contract/insights-fields';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { PaceBar } from '@/charts/PaceBar';
import { Sparkline } from '@/charts/Sparkline';
import { dotted } from '@/format/labels';
import {
  countOf,
  formatAmount,
  formatChange,
  formatNumber,
  formatPercent,
  formatPoints,
} from '@/format/numbers';
import { Avatar } from '@/ui/Avatar';
import { Text } from '@/ui/Text';
import { useDrillDown } from './drill-down';
import { countPeople, formatDaysAgo, formatGap, formatHours, paceAccent } from './wording';

// The rows of each table, the same in its card and on its own screen.

const AVATAR = 36;

interface LineProps {
  title: string;
  detail: string;
  leading?: ReactNode;
  /** Between the words and the value. */
  picture?: ReactNode;
  value: string;
  caption?: string | null;
  bar?: ReactNode;
  onPress: () => void;
}

function Line({ title, detail, leading, picture, value, caption, bar, onPress }: LineProps) {
  return (
    <Pressable
      role="button"
      testID="line"
      className="min-h-11 justify-center gap-0.5 active:opacity-60"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <Text strong>{title}</Text>
          <Text variant="detail">{detail}</Text>
        </View>
        {picture}
        <View className="items-end">
          <Text strong>{value}</Text>
          {caption ? <Text variant="detail">{caption}</Text> : null}
        </View>
      </View>
      {bar}
    </Pressable>
  );
}

export function TeamLine({ team }: { team: TeamRow }) {
  const navigation = useNavigation();
  const { id, name, peopleCount, running, average, expected, gap, pace, line } = team;
  return (
    <Line
      title={name}
      detail={dotted(countPeople(peopleCount), countOf(running, 'plan'))}
      picture={<Sparkline values={line} />}
      value={formatPercent(average)}
      caption={gap === null ? null : formatGap(gap)}
      bar={
        average !== null && (
          <PaceBar progress={average} expected={expected} accent={paceAccent(pace)} />
        )
      }
      onPress={() => navigation.navigate('Team', { id })}
    />
  );
}

export function PersonLine({ person }: { person: PersonRow }) {
  const navigation = useNavigation();
  const { id, displayName, running, average, gap, daysSinceReport, scores, inTeam } = person;
  return (
    <Line
      leading={<Avatar person={person} size={AVATAR} />}
      title={displayName}
      detail={dotted(
        !inTeam && 'Has left the team',
        running === 0 ? 'No running plan' : countOf(running, 'plan'),
        daysSinceReport !== null && `reported ${formatDaysAgo(daysSinceReport)}`,
        scores.average !== null && `score\u00a0${formatPoints(scores.average)}`,
      )}
      value={formatPercent(average)}
      caption={gap === null ? null : formatGap(gap)}
      onPress={() => navigation.navigate('Member', { id })}
    />
  );
}

export function IndicatorLine({ teamId, row }: { teamId: string; row: IndicatorRow }) {
  const openPlans = useDrillDown(teamId);
  const { id, name, unit, completed, target, plans, planTitle, progress, expected } = row;
  return (
    <Line
      title={name}
      detail={dotted(
        `${formatNumber(completed)} of ${formatAmount(target, unit)}`,
        planTitle ?? countOf(plans, 'plan'),
      )}
      value={formatPercent(progress)}
      caption={formatGap(row.gap)}
      bar={<PaceBar progress={progress} expected={expected} accent={paceAccent(row.pace)} />}
      onPress={() => openPlans({ indicator: id }, name)}
    />
  );
}

export function ReviewerLine({ teamId, row }: { teamId: string; row: ReviewerRow }) {
  const openPlans = useDrillDown(teamId);
  const { id, displayName, isMe, waiting, oldestHours, decided, medianHours } = row;
  return (
    <Line
      leading={<Avatar person={row} size={AVATAR} />}
      title={isMe ? 'You' : displayName}
      detail={
        medianHours === null
          ? 'None decided in 28 days'
          : `${formatNumber(decided)} decided, typically in ${formatHours(medianHours)}`
      }
      value={`${formatNumber(waiting)} waiting`}
      caption={oldestHours === null ? null : `oldest ${formatHours(oldestHours)}`}
      onPress={() =>
        openPlans({ set: waiting > 0 ? 'waiting' : 'decided', reviewerId: id }, displayName)
      }
    />
  );
}

export function ScorerLine(props: { teamId: string; period: PeriodQuery; row: ScorerRow }) {
  const openPlans = useDrillDown(props.teamId);
  const { id, displayName, count, median, fromTeam } = props.row;
  const side = fromTeam > 0 ? 'above' : 'below';
  return (
    <Line
      leading={<Avatar person={props.row} size={AVATAR} />}
      title={displayName}
      detail={dotted(
        countOf(count, 'score'),
        fromTeam === 0
          ? 'level with the team'
          : `${formatPoints(Math.abs(fromTeam))} ${side} the team`,
      )}
      value={formatChange(median)}
      onPress={() => openPlans({ set: 'results', scorerId: id, ...props.period }, displayName)}
    />
  );
}
