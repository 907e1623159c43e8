import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Rome',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testMatch: ['*.spec.ts', '*.screens.ts'],
      // The specs are in English, so the tours that axe checks are the Italian ones.
      grepInvert: /@en$/,
    },
    {
      name: 'screens',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
