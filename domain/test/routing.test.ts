import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Directory } from '../src/directory.ts';
import { DEFAULT_MATRIX } from '../src/permissions.ts';
import { approverOf, reroutedTeams, scorerOf } from '../src/routing.ts';

const PEOPLE = ['ana', 'ben', 'cai', 'dev'];
const TEAMS = [0, 1, 2, 3];
const person = fc.constantFrom(...PEOPLE);

/** Everything that routing can depend on, each part under its own key. */
const parts = {
  ownerId: person,
  leaderPerms: fc.subarray(['plan.approve', 'score.give']),
  ...Object.fromEntries([
    ...PEOPLE.flatMap((id) => [
      [`${id} active`, fc.boolean()],
      [`${id} leads`, fc.boolean()],
    ]),
    ...TEAMS.flatMap((id) => [
      [`${id} leader`, person],
      [`${id} parent`, fc.nat(Math.max(id - 1, 0))],
    ]),
  ]),
};

function directoryOf(picked) {
  const people: any[] = PEOPLE.map((id) => ({
    id,
    departmentId: '0',
    active: picked[`${id} active`],
    roles: picked[`${id} leads`] ? ['leader'] : [],
  }));
  const teams: any[] = TEAMS.map((id) => ({
    id: String(id),
    parentId: id === 0 ? null : String(picked[`${id} parent`]),
    leaderId: picked[`${id} leader`],
  }));
  return new Directory(picked, { ...DEFAULT_MATRIX, leader: picked.leaderPerms }, people, teams);
}

const decidersIn = (org: Directory, departmentId: string) =>
  PEOPLE.flatMap((ownerId) => [
    scorerOf(org, { ownerId, departmentId }),
    ...PEOPLE.map((reporterId) => approverOf(org, { ownerId, departmentId }, reporterId)),
  ]);

test('a team that a change does not route again keeps all who decide for it', () => {
  let spared = 0;
  const changed = fc.constantFrom(...Object.keys(parts));
  const property = fc.property(fc.record(parts), fc.record(parts), changed, (one, other, key) => {
    const [before, after] = [one, { ...one, [key]: other[key] }].map(directoryOf);
    const rerouted = reroutedTeams(before, after);
    for (const id of TEAMS.map(String).filter((team) => !rerouted.includes(team))) {
      expect(decidersIn(after, id)).toEqual(decidersIn(before, id));
      spared += 1;
    }
  });
  fc.assert(property, { seed: 20270106, numRuns: 1000 });
  expect(spared).toBeGreaterThan(1000);
});
