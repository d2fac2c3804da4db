import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../build/screenshot-failures',
  // Reduce Motion skips the swipe hint and the wheel's spin.
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'catalog', testMatch: 'catalog.screenshots.ts' },
    {
      name: 'readme',
      testMatch: 'readme.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});
