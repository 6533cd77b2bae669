import { ensureUser } from '../auth/sign-in.ts';
import { transact } from '../core/transaction.ts';
import { askToJoin } from '../orgs/join-requests.ts';
import { createDepartment, updateDepartment } from '../teams/departments.ts';
import { emailOf, FIELDS, type Field } from './catalogue.ts';
import { nth } from './dice.ts';
import type { Stage } from './stage.ts';

export type Habit = 'steady' | 'quick' | 'late' | 'struggling' | 'silent' | 'unplanned';

/** Dealt in turn, so that every department has some of each. */
const HABITS = `steady silent late quick struggling steady steady late steady unplanned
  steady quick steady`.split(/\s+/) as Habit[];

export interface Worker {
  id: string;
  email: string;
  field: Field;
  teamId: string;
  /** Their place in their team; its leader has 0. */
  place: number;
  /** Who approves and scores their plans. */
  boss: Boss;
  habit: Habit;
}

export interface Boss {
  id: string;
  isSlow: boolean;
  /** What they add to the score that others would give. */
  generosity: number;
}

export interface Department {
  head: Worker;
  /** Each group's people, its leader first. */
  groups: Worker[][];
}

export interface Shape {
  /** The owner included. */
  people: number;
  departments: number;
  groupsPerDepartment: number;
}

/** The size of one of `parts` nearly equal shares. */
const shareOf = (total: number, parts: number, index: number) =>
  Math.floor(total / parts) + (index < total % parts ? 1 : 0);

export function apply(stage: Stage, email: string, inviteCode: string, departmentId: string) {
  return transact(stage.services, async (ctx) =>
    askToJoin(ctx, await ensureUser(ctx, email), { inviteCode, departmentId }),
  );
}

/** Builds the tree under the owner, and admits everyone by a join request. */
export async function hireStaff(
  stage: Stage,
  { ownerId, inviteCode }: { ownerId: string; inviteCode: string },
  shape: Shape,
): Promise<Department[]> {
  let hired = 1;
  async function hire(post: Omit<Worker, 'id' | 'email'>): Promise<Worker> {
    const email = emailOf(hired++);
    const request = await apply(stage, email, inviteCode, post.teamId);
    await stage.decide(request.id);
    return { id: request.userId, email, ...post };
  }
  async function openTeam(name: string, field: Field, boss: Boss, parentId?: string) {
    const kind = parentId ? 'group' : 'department';
    const teamId = await stage.as(ownerId, (ctx) =>
      createDepartment(ctx, { name, kind, parentId }),
    );
    const leader = await hire({ field, teamId, place: 0, boss, habit: 'steady' });
    await stage.as(ownerId, (ctx) => updateDepartment(ctx, teamId, { leaderId: leader.id }));
    return leader;
  }
  const numbered = (name: string, index: number, names: number) =>
    index < names ? name : `${name} ${Math.floor(index / names) + 1}`;
  const fair = (id: string): Boss => ({ id, isSlow: false, generosity: 0 });

  const departments: Department[] = [];
  for (let index = 0; index < shape.departments; index++) {
    const field = nth(FIELDS, index);
    const head = await openTeam(numbered(field.name, index, FIELDS.length), field, fair(ownerId));
    const inGroups = shareOf(shape.people - 1, shape.departments, index) - 1;
    const groups: Worker[][] = [];
    let dealt = index * 3;
    for (let place = 0; place < shape.groupsPerDepartment; place++) {
      const name = numbered(nth(field.groups, place), place, field.groups.length);
      const leader = await openTeam(name, field, fair(head.id), head.teamId);
      const quirk = (index + place) % 5;
      const boss = { id: leader.id, isSlow: quirk === 1, generosity: quirk === 2 ? 14 : 0 };
      const group = [leader];
      while (group.length < shareOf(inGroups, shape.groupsPerDepartment, place)) {
        const habit = nth(HABITS, dealt++);
        group.push(await hire({ field, teamId: leader.teamId, place: group.length, boss, habit }));
      }
      groups.push(group);
    }
    departments.push({ head, groups });
  }
  return departments;
}
