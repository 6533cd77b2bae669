export const ivo = { id: 'ivo', displayName: 'Ivo Lind', avatarUrl: null };
export const noor = { id: 'noor', displayName: 'Noor Aziz', avatarUrl: null };

export const me = {
  ...noor,
  email: 'noor@acme.example',
  orgId: 'acme',
  departmentId: 'sales',
  roles: ['member', 'leader'],
  pushToken: null,
  reminderPrefs: { dailyDigest: false, dueSoonDays: 3 },
  membership: {
    organisation: {
      id: 'acme',
      name: 'Acme',
      inviteCode: 'ACDEFGHJ',
      ownerId: 'owner',
      timeZone: 'UTC',
      createdAt: '2027-01-01T00:00:00.000Z',
    },
    today: '2027-02-15',
    rootDepartmentId: 'root',
    departmentName: 'Sales',
    permissions: ['plan.create', 'plan.approve', 'team.manage', 'score.give'],
    isOwner: false,
    leads: [{ id: 'sales', name: 'Sales' }],
  },
  joinRequest: null,
  canCreateOrganisation: false,
};

const indicator = (id: string, name: string, target: number) => ({
  ...{ id, planId: 'plan', libraryId: null, name, unit: 'deals', target, weight: 50 },
  ...{ completed: 0, approvedBatches: 0, pending: 0, progress: 0, ifApproved: 0, pace: 'atRisk' },
});

export const plan = {
  id: 'plan',
  orgId: 'acme',
  title: 'Renewals, Q1',
  description: '',
  ownerId: noor.id,
  ownerName: noor.displayName,
  departmentId: 'sales',
  departmentName: 'Sales',
  startDate: '2027-01-01',
  endDate: '2027-03-31',
  status: 'active',
  visibility: 'all',
  visibleDeptIds: [],
  visibleUserIds: [],
  visibleDepts: [],
  visibleUsers: [],
  progress: 0,
  expected: 50,
  pace: 'atRisk',
  forecast: 0,
  ifApproved: 0,
  pendingReports: 0,
  commentCount: 0,
  createdBy: noor.id,
  updatedAt: '2027-01-01T00:00:00.000Z',
  indicators: [indicator('a', 'Renewals', 10), indicator('b', 'New accounts', 4)],
  history: [],
  rejectionReason: null,
  approver: ivo,
  pendingHandover: null,
  todoId: null,
  actions: ['edit', 'changeVisibility', 'report', 'close', 'handOver'],
};

export const pageOf = (items: unknown[], extra = {}) => ({ items, nextCursor: null, ...extra });
