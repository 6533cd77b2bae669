import { sumOf } from './decimal.ts';
import type { Permission, Role, RoleMatrix } from './permissions.ts';
import { unknown } from './refusal.ts';

export interface Person {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  departmentId: string;
  roles: readonly Role[];
  active: boolean;
}

export interface Team {
  id: string;
  name: string;
  parentId: string | null;
  kind: 'department' | 'group';
  leaderId: string;
}

export interface OrganisationFacts {
  id: string;
  name: string;
  ownerId: string;
  timeZone: string;
}

function groupBy<T>(items: Iterable<T>, keyOf: (item: T) => string | null) {
  const groups = new Map<string | null, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** An unchanging picture of one organisation: its people, its tree, and who may do what. */
export class Directory implements OrganisationFacts {
  readonly id: string;
  readonly name: string;
  readonly ownerId: string;
  readonly timeZone: string;
  readonly matrix: RoleMatrix;
  /** In the order given, deactivated people included. */
  readonly people: ReadonlyMap<string, Person>;
  readonly teams: ReadonlyMap<string, Team>;
  private readonly children: Map<string | null, Team[]>;
  private readonly members: Map<string | null, Person[]>;
  private readonly led: Map<string | null, Team[]>;
  private readonly lines = new Map<string, readonly Team[]>();
  private readonly subtrees = new Map<string, readonly Team[]>();

  constructor(facts: OrganisationFacts, matrix: RoleMatrix, people: Person[], teams: Team[]) {
    this.id = facts.id;
    this.name = facts.name;
    this.ownerId = facts.ownerId;
    this.timeZone = facts.timeZone;
    this.matrix = matrix;
    this.people = new Map(people.map((person) => [person.id, person]));
    this.teams = new Map(teams.map((team) => [team.id, team]));
    this.children = groupBy(teams, (team) => team.parentId);
    this.members = groupBy(people, (person) => (person.active ? person.departmentId : null));
    this.led = groupBy(teams, (team) => team.leaderId);
  }

  person(id: string): Person {
    const person = this.people.get(id);
    if (!person) throw unknown('person');
    return person;
  }

  team(id: string): Team {
    const team = this.teams.get(id);
    if (!team) throw unknown('team');
    return team;
  }

  get root(): Team {
    return this.team(this.children.get(null)?.[0]?.id ?? '');
  }

  childrenOf(teamId: string): readonly Team[] {
    return this.children.get(teamId) ?? [];
  }

  /** The active people who belong to this very team. */
  membersOf(teamId: string): readonly Person[] {
    return this.members.get(teamId) ?? [];
  }

  teamsLedBy(personId: string): readonly Team[] {
    return this.led.get(personId) ?? [];
  }

  /** The team, then each team above it, the root last. */
  lineOf(teamId: string): readonly Team[] {
    let line = this.lines.get(teamId);
    if (!line) {
      const team = this.team(teamId);
      line = team.parentId === null ? [team] : [team, ...this.lineOf(team.parentId)];
      this.lines.set(team.id, line);
    }
    return line;
  }

  /** The team and all below it, each before its own sub-teams. */
  subtreeOf(teamId: string): readonly Team[] {
    let subtree = this.subtrees.get(teamId);
    if (!subtree) {
      const team = this.team(teamId);
      subtree = [team, ...this.childrenOf(teamId).flatMap((child) => this.subtreeOf(child.id))];
      this.subtrees.set(team.id, subtree);
    }
    return subtree;
  }

  /** How many active people belong to the team or to one below it. */
  peopleUnder(teamId: string): number {
    return sumOf(this.subtreeOf(teamId), ({ id }) => this.membersOf(id).length);
  }

  has(person: Person, permission: Permission): boolean {
    return person.active && person.roles.some((role) => this.matrix[role].includes(permission));
  }

  /** Whether the person leads this team or one above it, or owns the organisation. */
  oversees(person: Person, teamId: string): boolean {
    const line = this.lineOf(teamId);
    return person.id === this.ownerId || line.some((team) => team.leaderId === person.id);
  }

  canPlanIn(person: Person, teamId: string): boolean {
    if (!this.has(person, 'plan.create')) return false;
    const belongsAbove = this.lineOf(teamId).some((team) => team.id === person.departmentId);
    return belongsAbove || this.oversees(person, teamId);
  }

  canManage(person: Person, teamId: string): boolean {
    return this.oversees(person, teamId) && this.has(person, 'team.manage');
  }

  /** The ids by which an audience can name this person: their own, their team's, those above. */
  principalsOf(person: Person): string[] {
    return [person.id, ...this.lineOf(person.departmentId).map((team) => team.id)];
  }
}
