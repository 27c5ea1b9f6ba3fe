import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,bench,e2e}/**/*.test.ts'],
    globalSetup: 'scripts/test-setup.ts',
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 30_000, interval: 100 } },
  },
});
