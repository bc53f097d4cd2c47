import {defineConfig} from '@playwright/test';
import {DEV_PORT, launchOptions, PORT} from './test/e2e/support/chromium';

// Lets Vite release its lock on the project.
const gracefulShutdown = {signal: 'SIGTERM', timeout: 5000} as const;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'out/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Questions are random and pauses are real. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: {width: 360, height: 640},
    hasTouch: true,
    locale: 'en-US',
    // Drawing scenery without a GPU is slow. Specs about motion switch it back on.
    contextOptions: {reducedMotion: 'reduce'},
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    {name: 'app', testIgnore: 'monkey.spec.ts'},
    {name: 'monkey', testMatch: 'monkey.spec.ts'},
  ],
  webServer: [
    {
      command: `npm run -s preview:build && npm run -s preview:serve -- --port ${PORT} --strictPort`,
      url: `http://127.0.0.1:${PORT}`,
      gracefulShutdown,
    },
    {
      command: `npm run -s dev -- --port ${DEV_PORT} --strictPort --force`,
      url: `http://127.0.0.1:${DEV_PORT}`,
      reuseExistingServer: true,
      gracefulShutdown,
    },
  ],
});
