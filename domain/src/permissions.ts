export const ROLES = ['member', 'leader', 'planAdmin', 'templateAdmin', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export const PERMISSIONS = [
  'plan.create',
  'plan.approve',
  'library.edit',
  'template.edit',
  'team.manage',
  'score.give',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export type RoleMatrix = Record<Role, readonly Permission[]>;

export const DEFAULT_MATRIX: RoleMatrix = {
  member: [],
  leader: ['plan.create', 'plan.approve', 'team.manage', 'score.give'],
  planAdmin: ['plan.create'],
  templateAdmin: ['library.edit', 'template.edit'],
  owner: ['plan.create', 'plan.approve', 'team.manage', 'score.give'],
};

/** Template administrators, and nobody else, edit the library; the matrix cannot change that. */
export const FIXED_PERMISSION = 'library.edit' satisfies Permission;

/** The roles in their usual order, each once. Everyone is a member. */
export const tidyRoles = (roles: readonly Role[]): Role[] =>
  ROLES.filter((role) => role === 'member' || roles.includes(role));
