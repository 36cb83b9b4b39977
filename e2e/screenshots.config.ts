import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

const DEVICES = {
  small: { viewport: { width: 320, height: 640 }, deviceScaleFactor: 2 },
  phone: { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 },
  tablet: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
};

export default defineConfig({
  ...testConfig,
  testDir: 'screenshots',
  // A test here visits several screens of a whole sample, and draws them at double resolution.
  timeout: 240_000,
  expect: { timeout: 60_000 },
  projects: Object.entries(DEVICES).flatMap(([deviceName, device]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${deviceName}-${colorScheme}`,
      use: { ...device, colorScheme, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ),
});
