import { defineConfig } from 'vitest/config';

const setupFiles = ['core/test/support/seed.ts'];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'], setupFiles, testTimeout: 60_000 } },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          exclude: ['server/test/hosting/**'],
          setupFiles,
          // Some start the command line several times, while other checks share the machine.
          testTimeout: 180_000,
          hookTimeout: 60_000,
        },
      },
      // One file at a time, because one of them restarts the database.
      {
        test: {
          name: 'hosting',
          include: ['server/test/hosting/*.test.ts'],
          setupFiles,
          testTimeout: 180_000,
          fileParallelism: false,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          maxWorkers: 2,
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
});
