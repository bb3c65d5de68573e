import { defineConfig } from 'vitest/config';

// Valhalla aborts the process when several worker threads load it, so these projects use forks.
const serverTestOptions = {
  pool: 'forks',
  globalSetup: ['apps/api/test/globalSetup.ts'],
  testTimeout: 30_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      { test: { name: 'unit', include: ['{packages,apps/web,bench}/**/*.test.ts'] } },
      { test: { name: 'api', include: ['{apps/api,dev}/**/*.test.ts'], ...serverTestOptions } },
      { test: { name: 'network', include: ['e2e/network/**/*.test.ts'], ...serverTestOptions } },
      { test: { name: 'cluster', include: ['e2e/cluster/**/*.test.ts'], ...serverTestOptions } },
    ],
  },
});
