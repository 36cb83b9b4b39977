import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_PORT, REPOSITORY_DIRECTORY } from './support/environment';

const baseURL = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'tests',
  outputDir: 'test-results',
  globalSetup: './support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  webServer: [
    {
      command: `npm run preview -- --port ${PREVIEW_PORT}`,
      cwd: REPOSITORY_DIRECTORY,
      url: baseURL,
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
  ],
});
