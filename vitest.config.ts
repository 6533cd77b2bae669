import { defineConfig } from 'vitest/config';

/** Every API test runs once on each database. */
const api = (dialect: 'sqlite' | 'postgres') => ({
  test: {
    name: dialect,
    include: ['api/test/**/*.test.ts'],
    env: { TEST_DIALECT: dialect },
    globalSetup: dialect === 'postgres' ? ['api/test/support/postgres-setup.ts'] : [],
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/test/**/*.test.ts'], isolate: false } },
      api('sqlite'),
      api('postgres'),
    ],
  },
});
