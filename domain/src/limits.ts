/** Sizes past which input is refused. Each is far above real use. */
export const limits = {
  bodyBytes: 256 * 1024,
  attachmentBytes: 20 * 2 ** 20,
  attachmentsPerRecord: 10,
  name: 100,
  title: 200,
  unit: 30,
  note: 1000,
  description: 5000,
  minutes: 20_000,
  indicatorsPerPlan: 50,
  reportsPerPlan: 2000,
  listedPerPlan: 500,
  attendees: 500,
  treeDepth: 12,
  teams: 5000,
  categories: 200,
  templates: 500,
  fileName: 255,
  pageSize: 200,
  /** Targets and amounts stay below this. */
  amount: 1e12,
  /** An indicator's reports together stay below this, where a JSON number still holds 3 decimals. */
  indicatorTotal: 8e12,
  earliestDate: '2000-01-01',
  latestDate: '2199-12-31',
  idempotencyKey: 255,
  /** For each signed-in person; before sign-in, for each client address. */
  requestsPerMinute: 12_000,
  joinAttemptsPerTenMinutes: 10,
  socketsPerPerson: 20,
  socketsPerServer: 20_000,
} as const;
