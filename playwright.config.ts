import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium, IS_STRESS_PASS } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: Math.min(availableParallelism(), 4),
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    isMobile: true,
    viewport: IS_STRESS_PASS ? { width: 320, height: 640 } : { width: 360, height: 780 },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'flows', testMatch: ['flows/**/*.spec.ts', 'acceptance/**/*.spec.ts'] },
    { name: 'screenshots', testMatch: 'screenshots/**/*.spec.ts' },
    { name: 'budgets', testMatch: 'budgets/**/*.spec.ts' },
  ],
});
