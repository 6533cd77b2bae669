import { isInAudience } from '@pacemark/domain/audience';
import type { LiveMessage } from '@pacemark/domain/contract/live';
import type { Directory, Person } from '@pacemark/domain/directory';
import type { Change } from '../core/changes.ts';

const MOST_IDS = 100;

/** A time that grows with the number of people connected. */
export const forCrowd = (msEach: number, leastMs: number) => (people: number) =>
  Math.max(Math.round(people * msEach), leastMs);
/** How long onlookers may take to read lists and figures again. */
const catchUpAmong = forCrowd(50, 800);

const encode = (message: LiveMessage) => JSON.stringify(message);
export const READY = encode({ type: 'ready', ids: [], personal: true, withinMs: 0 });
export const PERSONAL = encode({ type: 'changed', ids: [], personal: true, withinMs: 0 });

function newsOf(changes: Change[], withinMs: number): string | null {
  if (changes.length === 0) return null;
  const ids = [...new Set(changes.flatMap((change) => change.ids))];
  return encode({
    type: 'changed',
    ids: ids.length > MOST_IDS ? [] : ids,
    personal: false,
    withinMs,
  });
}

/** Those who have manager figures that the change alters. */
function overseersOf(org: Directory, { teamId = '' }: Change): string[] {
  if (!org.teams.has(teamId)) return [];
  return [org.ownerId, ...org.lineOf(teamId).map((team) => team.leaderId)];
}

/** Gives each of `crowd` connected people their message: the changes that they may see, if any. */
export function newsAmong(org: Directory, changes: Change[], crowd: number) {
  const spreadMs = catchUpAmong(crowd);
  const open = changes.filter(({ audience }) => audience === 'all');
  // Most people see only what everyone does, and so share one message.
  const common = newsOf(open, spreadMs);
  const named = new Set(changes.flatMap(({ audience }) => (audience === 'all' ? [] : audience)));
  const overseers = new Set(changes.flatMap((change) => overseersOf(org, change)));

  return (person: Person): string | null => {
    const isNamed = named.size > 0 && org.principalsOf(person).some((id) => named.has(id));
    if (!isNamed && !overseers.has(person.id)) return common;
    const seen = changes.filter(({ audience }) => isInAudience(org, person, audience));
    const isTheirs = seen.some((change) => overseersOf(org, change).includes(person.id));
    return newsOf(seen, isTheirs ? catchUpAmong(1) : spreadMs);
  };
}
