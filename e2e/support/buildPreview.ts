import { chromium } from '@playwright/test';

const FIRST_BUILD_TIMEOUT_MS = 300_000;

/** Loads the preview once, so that no test's timeout includes Metro's first build. */
export default async function buildPreview(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ isMobile: true, hasTouch: true });
    page.setDefaultTimeout(FIRST_BUILD_TIMEOUT_MS);
    const failure = new Promise((_resolve, reject) => {
      page.on('pageerror', reject);
      page.on('response', async (response) => {
        if (response.status() === 500)
          reject(new Error(`bundling failed: ${await response.text()}`));
      });
    });
    const firstScreen = page.goto(baseURL).then(() => page.getByRole('tablist').waitFor());
    await Promise.race([firstScreen, failure]);
  } finally {
    await browser.close();
  }
}
