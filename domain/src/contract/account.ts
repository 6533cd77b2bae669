import * as z from 'zod';
import { limits } from '../limits.ts';
import { PERMISSIONS, ROLES } from '../permissions.ts';
import { date, id, instant, noFields, optionalText, requiredText } from './fields.ts';
import type { RouteTable } from './route.ts';

export const email = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@example.com.');

const withoutSpaces = (text: string) => text.replace(/[\s-]/g, '');
export const signInCode = optionalText(20).overwrite(withoutSpaces).min(1, 'Enter the code.');
export const inviteCode = optionalText(20)
  .overwrite(withoutSpaces)
  .toUpperCase()
  .min(1, 'Enter the invite code.');
export const displayName = requiredText(limits.name, 'Enter your name.');
export const organisationName = requiredText(limits.name, 'Enter the organisation’s name.');

export const organisation = z.object({
  id,
  name: z.string(),
  /** Only for those who may invite. */
  inviteCode: z.string().nullable(),
  ownerId: id,
  timeZone: z.string(),
  createdAt: instant,
});
export type Organisation = z.infer<typeof organisation>;

export const joinRequest = z.object({
  id,
  orgId: id,
  userId: id,
  departmentId: id.nullable(),
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: z.string().nullable(),
  organisationName: z.string(),
});
export type JoinRequest = z.infer<typeof joinRequest>;

const reminderPrefs = z.object({
  dailyDigest: z.boolean(),
  dueSoonDays: z.number().int().min(0).max(7),
});

export const me = z.object({
  id,
  email: z.string(),
  orgId: id.nullable(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  departmentId: id.nullable(),
  roles: z.array(z.enum(ROLES)),
  pushToken: z.string().nullable(),
  reminderPrefs,
  /** `null` until admitted to an organisation. */
  membership: z
    .object({
      organisation,
      /** The date in the organisation's time zone. */
      today: date,
      rootDepartmentId: id,
      departmentName: z.string(),
      permissions: z.array(z.enum(PERMISSIONS)),
      isOwner: z.boolean(),
      /** The teams that this person leads, the highest first. */
      leads: z.array(z.object({ id, name: z.string() })),
    })
    .nullable(),
  /** The latest request of someone who is not yet a member. */
  joinRequest: joinRequest.nullable(),
  canCreateOrganisation: z.boolean(),
});
export type Me = z.infer<typeof me>;
export type Membership = NonNullable<Me['membership']>;

export const accountRoutes = {
  'POST /auth/code': {
    summary: 'Ask for a one-time sign-in code',
    access: 'public',
    body: z.object({ email }),
    response: noFields,
  },
  'POST /auth/verify': {
    summary: 'Exchange the code for a token',
    access: 'public',
    body: z.object({ email, code: signInCode }),
    response: z.object({ token: z.string(), user: me }),
  },
  'POST /auth/sign-out': { summary: 'End this token', access: 'account', response: noFields },
  'GET /me': { summary: 'The signed-in user', access: 'account', response: me },
  'PATCH /me': {
    summary: 'Change my profile or reminder preferences',
    access: 'account',
    body: z
      .object({
        displayName,
        reminderPrefs: reminderPrefs.partial(),
        pushToken: optionalText(500).nullable(),
      })
      .partial(),
    response: me,
  },
  'POST /orgs': {
    summary: 'Create an organisation and become its owner',
    access: 'account',
    body: z.object({ name: organisationName, timeZone: requiredText(64, 'Give a time zone.') }),
    response: organisation,
  },
  'POST /orgs/join': {
    summary: 'Ask to join the organisation that has this invite code',
    access: 'account',
    body: z.object({ inviteCode, departmentId: id.nullish() }),
    response: joinRequest,
  },
  'POST /orgs/join/cancel': {
    summary: 'Cancel my join request',
    access: 'account',
    response: noFields,
  },
  'POST /orgs/invite-code': { summary: 'Replace the invite code', response: organisation },
  'POST /orgs/ownership': {
    summary: 'Pass the organisation on to another member',
    body: z.object({ toUserId: id }),
    response: organisation,
  },
} satisfies RouteTable;
