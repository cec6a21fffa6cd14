import { defineConfig } from 'vitest/config';

// Node runs the TypeScript of the other workspaces directly, as it does in production.
const server = { deps: { external: [/\/(contract|server|door-reader)\/src\//, /\/dev\//] } };

export default defineConfig({
  test: {
    // Each worker can open about 30 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts', 'door-reader/**/*.test.ts'],
          setupFiles: ['server/setup.ts'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
          server,
        },
      },
      {
        test: {
          name: 'preview',
          include: ['preview/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 120_000,
          hookTimeout: 600_000,
          server,
        },
      },
      {
        test: {
          name: 'bundle',
          include: ['bundle/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 120_000,
          hookTimeout: 900_000,
          server,
        },
      },
    ],
  },
});
