import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev,scripts}/**/*.test.ts'],
    setupFiles: ['dev/testing/seededProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // Each file has a pool of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
