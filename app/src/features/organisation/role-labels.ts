import type { Permission, Role } from '@pacemark/domain/permissions';

export const ROLE_LABELS: Record<Role, string> = {
  member: 'Member',
  leader: 'Leader',
  planAdmin: 'Plan administrator',
  templateAdmin: 'Template administrator',
  owner: 'Owner',
};

export const PERMISSION_LABELS: Record<Permission, { title: string; detail: string }> = {
  'plan.create': {
    title: 'Create plans',
    detail: 'Create, edit and submit plans, and set who sees them.',
  },
  'plan.approve': {
    title: 'Approve',
    detail: 'Decide the plans and reports of the teams that they lead.',
  },
  'score.give': { title: 'Score', detail: 'Score the closed plans of the teams that they lead.' },
  'team.manage': {
    title: 'Manage teams',
    detail: 'Invite people, and admit to or hand over the teams that they lead.',
  },
  'template.edit': { title: 'Edit templates', detail: 'Maintain plan templates.' },
  'library.edit': {
    title: 'Edit the library',
    detail: 'Always template administrators, and only they.',
  },
};

/** Everyone is a member, so that is said only of someone with no other role. */
export const describeRoles = (roles: readonly Role[]) =>
  roles
    .filter((role) => role !== 'member' || roles.length === 1)
    .map((role) => ROLE_LABELS[role])
    .join(', ');
