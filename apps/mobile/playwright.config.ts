import { defineConfig } from '@playwright/test';

import { APP_PORT, APP_URL } from './e2e/support/address';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  outputDir: 'test-results/runs',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: { command: 'node scripts/start.mjs', env: { PORT: APP_PORT }, url: APP_URL },
});
