import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';

// Not the port of `npm run dev`, so that the tests can run beside it.
const port = process.env.DEV_PORT ?? '5183';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 360, height: 640 },
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: 'npm run -s dev -- --built',
    url: `${baseURL}/phone.html`,
    // The tests that need PostgreSQL start the real server on a database of their own.
    env: { DEV_PORT: port, DATABASE_URL: '' },
    timeout: 180_000,
  },
});
