import type { drillDown } from '@pacemark/domain/contract/insights';
import { useNavigation } from '@react-navigation/native';
import type * as z from 'zod';
import { PACE_MARKS } from '@/format/labels';
import { DEFINITIONS, type Term } from './definitions';

export type PlanQuery = z.input<typeof drillDown>;

/** `name` is the person, indicator or band that the query picks, for the title. */
export type DrillDownParams = PlanQuery & { id: string; name?: string };

/** What a card needs to know about its team. */
export interface TeamRef {
  id: string;
  name: string;
}

/** Gives a function that opens the plans behind one of a team's figures. */
export function useDrillDown(teamId: string) {
  const navigation = useNavigation();
  return (query: PlanQuery = {}, name?: string) =>
    navigation.navigate('TeamPlans', { id: teamId, ...query, name });
}

const BY_FILTER: Record<string, [string, Term] | undefined> = {
  attention: ['Needs attention', 'Needs attention'],
  silent: ['Silent plans', 'Silent'],
  forecast: ['At this pace', 'At this pace'],
  reached: ['Reached 100%', 'Reached'],
  provisional: ['Still open', 'Provisional'],
  unscored: ['Unscored plans', 'Unscored'],
  sent: ['Scores sent', 'Sent'],
  final: ['Final scores', 'Score'],
};

function headingOf(query: PlanQuery, name: string | undefined): [string, ...Term[]] {
  const { set, pace, only, scoring, band, scorerId, indicator } = query;
  const paceLabel = pace && (PACE_MARKS[pace]?.label as Term | undefined);
  const named = BY_FILTER[only ?? scoring ?? ''];
  if (paceLabel) return [paceLabel, paceLabel];
  if (named) return named;
  if (set === 'waiting') return [`Waiting for ${name ?? 'approval'}`, 'Waiting'];
  if (set === 'decided') return [`Decided ${name ? `by ${name}` : 'lately'}`, 'Time to decide'];
  if (scorerId) return [`Scored by ${name ?? 'one leader'}`, 'Scorers'];
  if (band !== undefined || set === 'scored') return [`Scores ${name ?? ''}`, 'Score'];
  if (set === 'results') return ['Results', 'Delivered'];
  if (indicator) return [name ?? 'One indicator', 'Indicators'];
  return ['Running plans', 'Progress', 'Bars'];
}

/** The title of a list of plans, and the figure that they are behind in one sentence. */
export function describeDrillDown(query: PlanQuery, name?: string) {
  const [title, ...terms] = headingOf(query, name);
  return { title, explanation: terms.map((term) => DEFINITIONS[term]).join(' ') };
}
