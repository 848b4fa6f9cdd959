import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const SERVER_SIDE =
  '{packages/{planner,region,server,shared},test/system}/**/*.test.ts';
// Jest runs the native tests, once for each phone platform.
const NOT_OURS = ['**/node_modules/**', '**/*.native.test.*'];

export default defineConfig({
  test: {
    // More would use up PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        // Each file has its own database, so they can share the loaded modules.
        test: {
          name: 'server',
          include: [SERVER_SIDE],
          exclude: NOT_OURS,
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'app',
          include: ['{packages,dev,test}/**/*.test.ts'],
          exclude: [...NOT_OURS, SERVER_SIDE],
        },
      },
    ],
  },
});
