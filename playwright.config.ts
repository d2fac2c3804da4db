import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/findChromium';

const port = Number(process.env.E2E_PORT ?? 8090);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.e2e.ts',
  outputDir: 'build/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run build:preview && npm run serve:preview -- --port ${port}`,
    port,
    // A server that already listens on the port, such as `npm run dev`, is used without a build.
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
