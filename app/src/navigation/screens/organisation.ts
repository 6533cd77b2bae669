import { RolePermissionsScreen } from '@/features/organisation/RolePermissionsScreen';
import { RolesScreen } from '@/features/organisation/RolesScreen';
import { TeamTreeScreen } from '@/features/organisation/TeamTreeScreen';
import type { ScreenTable } from '../screen-table';

export type OrganisationScreens = {
  TeamTree: undefined;
  Roles: undefined;
  RolePermissions: undefined;
};

export const organisationScreens: ScreenTable<OrganisationScreens> = {
  TeamTree: { component: TeamTreeScreen, path: 'settings/teams', title: 'Departments and groups' },
  Roles: { component: RolesScreen, path: 'roles', title: 'People and roles' },
  RolePermissions: {
    component: RolePermissionsScreen,
    path: 'settings/permissions',
    title: 'Role permissions',
    form: true,
  },
};
