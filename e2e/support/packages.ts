import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

export const VERSION_1_PACKAGE = readFileSync(
  require.resolve('@spritefold/core/test/fixtures/package-version-1.zip'),
);

/** Exports the open project from its hub, and returns what the share sheet receives. */
export async function exportGame(app, page, formatLabel = 'Game package') {
  await app.tapButton('Export');
  await page.getByRole('radio', { name: formatLabel }).tap();
  const extension = formatLabel === 'Game package' ? 'zip' : 'html';
  await expect(app.getText(`.${extension} is ready`)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), app.tapButton('Share')]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** Picks `bytes` as a package on the Projects screen. */
export function pickPackage(app, bytes) {
  return app.chooseFiles('Import package', { 'Fox Run.zip': bytes }, 'application/zip');
}

/** Stalls writes to files whose name ends in `suffix`, and returns the function that resumes them. */
export async function suspendFileWrites(page, suffix) {
  await page.evaluate((nameSuffix) => {
    const { createWritable } = FileSystemFileHandle.prototype;
    const resumption = new Promise((resolve) => (window.resumeFileWrites = resolve));
    FileSystemFileHandle.prototype.createWritable = async function (options) {
      if (this.name.endsWith(nameSuffix)) await resumption;
      return createWritable.call(this, options);
    };
  }, suffix);
  return () => page.evaluate(() => window.resumeFileWrites());
}
