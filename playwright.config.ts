import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/chromium';

const PORT = Number(process.env.E2E_PORT ?? 5183);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 900, height: 900 },
    actionTimeout: 30_000,
  },
  webServer: { command: `npm run dev -- --port ${PORT} --strictPort --mode test`, port: PORT },
});
