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
import { dotted, PACE_MARKS } from '@/format/labels';
import {
  countOf,
  formatAmount,
  formatChange,
  formatNumber,
  formatPercent,
  formatPoints,
} from '@/format/numbers';
import { useShareOfRow } from '@/theme/layout';
import { Avatar } from '@/ui/Avatar';
import { Text } from '@/ui/Text';
import { useDrillDown } from './drill-down';
import {
  countPeople,
  formatDaysAgo,
  formatGap,
  formatHours,
  formatLean,
  paceAccent,
  phrases,
} from './wording';

// The rows of each table, the same in its card and on its own screen.

const AVATAR = 36;

/** Where a row is shown. It is `inFull` on the table's own screen. */
export interface Place {
  teamId: string;
  inFull?: boolean;
}

interface LineProps {
  title: string;
  detail: string;
  leading?: ReactNode;
  /** Between the words and the value. */
  picture?: ReactNode;
  value: string;
  caption?: string | null;
  /** A third line, across the whole row. */
  note?: string | false;
  bar?: ReactNode;
  onPress: () => void;
}

function Line({ title, detail, leading, picture, value, caption, note, bar, onPress }: LineProps) {
  const words = useShareOfRow(88);
  return (
    <Pressable
      role="button"
      testID="line"
      className="min-h-11 justify-center gap-1 active:opacity-60"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <View className="flex-row flex-wrap gap-x-3">
            <Text strong style={words}>
              {title}
            </Text>
            {picture}
            <Text strong className={picture ? 'min-w-[54px] text-right' : ''}>
              {value}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-x-3">
            <Text variant="detail" style={words}>
              {detail}
            </Text>
            {caption ? <Text variant="detail">{caption}</Text> : null}
          </View>
        </View>
      </View>
      {note ? <Text variant="detail">{note}</Text> : null}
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
      caption={pace && gap !== null ? dotted(PACE_MARKS[pace].label, formatChange(gap)) : null}
      bar={
        average !== null && (
          <PaceBar progress={average} expected={expected} accent={paceAccent(pace)} />
        )
      }
      onPress={() => navigation.navigate('Team', { id })}
    />
  );
}

const recordOf = ({ daysSinceReport, scores: { average, count } }: PersonRow) =>
  phrases(
    daysSinceReport === null ? 'No report yet' : `Reported ${formatDaysAgo(daysSinceReport)}`,
    average !== null && `score ${formatPoints(average)} over ${formatNumber(count)}`,
  );

export function PersonLine({ person, inFull }: { person: PersonRow; inFull?: boolean }) {
  const navigation = useNavigation();
  const { id, displayName, running, average, gap, inTeam } = person;
  return (
    <Line
      leading={<Avatar person={person} size={AVATAR} />}
      title={displayName}
      detail={dotted(
        inTeam ? person.departmentName : 'Has left the team',
        running === 0 ? 'no running plan' : countOf(running, 'plan'),
      )}
      note={inFull && recordOf(person)}
      value={running === 0 ? '' : formatPercent(average)}
      caption={gap === null ? null : formatGap(gap)}
      onPress={() => navigation.navigate('Member', { id })}
    />
  );
}

export function IndicatorLine({ teamId, row }: Place & { row: IndicatorRow }) {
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

export function ReviewerLine({ teamId, row, inFull }: Place & { row: ReviewerRow }) {
  const openPlans = useDrillDown(teamId);
  const { id, displayName, isMe, waiting, oldestHours, decided, medianHours } = row;
  return (
    <Line
      leading={<Avatar person={row} size={AVATAR} />}
      title={isMe ? 'You' : displayName}
      detail={
        medianHours === null ? 'None decided lately' : `Typically ${formatHours(medianHours)}`
      }
      note={inFull && `${countOf(decided, 'report')} decided in 28 days`}
      value={`${formatNumber(waiting)} waiting`}
      caption={oldestHours === null ? null : `oldest ${formatHours(oldestHours)}`}
      onPress={() =>
        openPlans({ set: waiting > 0 ? 'waiting' : 'decided', reviewerId: id }, displayName)
      }
    />
  );
}

export function ScorerLine(props: Place & { period: PeriodQuery; row: ScorerRow }) {
  const openPlans = useDrillDown(props.teamId);
  const { id, displayName, count, median, fromTeam } = props.row;
  return (
    <Line
      leading={<Avatar person={props.row} size={AVATAR} />}
      title={displayName}
      detail={`${countOf(count, 'score')}, ${formatLean(median)} progress`}
      value={formatChange(fromTeam)}
      caption="vs team"
      onPress={() => openPlans({ set: 'results', scorerId: id, ...props.period }, displayName)}
    />
  );
}
