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
  projects: Object.entries(DEVICES).flatMap(([deviceName, device]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${deviceName}-${colorScheme}`,
      use: { ...device, colorScheme, contextOptions: { reducedMotion: 'reduce' as const } },
    })),
  ),
});
