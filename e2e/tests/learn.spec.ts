import { readPackageBytes } from '@spritefold/core/test';

import {
  DOWNLOAD_TIMEOUT_MS,
  expect,
  FAILED_REQUEST_PATTERN,
  test,
} from '../support/contentFixtures';
import { exportGame } from '../support/packages';
import { readContentProject } from '../support/seeds';

const SAMPLE = readContentProject('samples/platformer');

test.beforeEach(async ({ app, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST_PATTERN);
  await app.launchApp();
});

async function openCatalog(app) {
  await app.selectTab('Learn');
  await app.getButton('Download Fox Run').waitFor();
}

async function downloadSample(app) {
  await openCatalog(app);
  await app.tapButton('Download Fox Run');
  await app.getButton('Open Fox Run').waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
}

test('acceptance 12: a downloaded sample appears in Projects with its resources', async ({
  app,
}) => {
  await downloadSample(app);

  await app.selectTab('Projects');

  await expect(app.getButton('Play Fox Run')).toBeVisible();
  expect(await app.readStoredProjects()).toEqual([SAMPLE.project]);
});

test('a downloaded sample is exported offline with all its media', async ({
  app,
  page,
  context,
}) => {
  await downloadSample(app);
  await context.setOffline(true);
  await app.openProject('Fox Run');

  const { bytes } = await exportGame(app, page);

  const { media } = await readPackageBytes(bytes);
  for (const [fileUri, expectedBytes] of Object.entries(SAMPLE.media)) {
    expect(expectedBytes.equals(media[fileUri]), fileUri).toBe(true);
  }
});

for (const [fault, expectedMessage] of [
  ['timeout', 'Download failed'],
  ['serverError', 'Download failed'],
  ['cutConnection', 'Download failed'],
  ['captivePortal', 'Download failed'],
  ['notFound', 'No longer available'],
]) {
  test(`a download leaves Retry and no project after the fault ${fault}`, async ({
    app,
    network,
  }) => {
    await openCatalog(app);
    network.fault = fault;

    await app.tapButton('Download Fox Run');

    await app.getButton('Retry Fox Run').waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
    await expect(app.getText(expectedMessage)).toBeVisible();
    expect(await app.readStoredProjects()).toEqual([]);
  });
}

test('Cancel stops a download in progress', async ({ app, network }) => {
  await openCatalog(app);
  network.fault = 'timeout';
  await app.tapButton('Download Fox Run');
  await app.getText('40%').waitFor();

  await app.tapButton('Cancel Fox Run');

  await expect(app.getButton('Download Fox Run')).toBeVisible();
});

test('Retry loads the catalogue after a failure', async ({ app, network }) => {
  network.fault = 'captivePortal';
  await app.selectTab('Learn');
  await app.getButton('Retry').waitFor();
  network.fault = undefined;

  await app.tapButton('Retry');

  await expect(app.getButton('Download Fox Run')).toBeVisible();
});

test('the Tutorials filter hides the samples', async ({ app }) => {
  await openCatalog(app);

  await app.selectTab('Tutorials');

  await expect(app.getButton('Download Fox Run')).toBeHidden();
  await expect(app.getButton('Download Your first platformer')).toBeVisible();
});

test('a bug report is sent with the app version and device filled in', async ({ app, page }) => {
  await openCatalog(app);
  await app.tapButton('Report a bug');
  const form = page.getByTitle('Web page').contentFrame();
  await expect(form.getByLabel('App version')).toHaveValue(/^\d+\.\d+\.\d+ \(\d+\)$/);
  await expect(form.getByLabel('Device')).toHaveValue(/Browser preview/);

  await form.getByLabel('What went wrong?').fill('The fox falls through the floor.');
  await form.getByRole('button', { name: 'Send report' }).tap();

  await expect(form.getByRole('heading', { name: 'Thank you' })).toBeVisible();
});

test('a bug report that is sent offline can be sent again', async ({ app, page, context }) => {
  await openCatalog(app);
  await app.tapButton('Report a bug');
  const form = page.getByTitle('Web page').contentFrame();
  await form.getByLabel('What went wrong?').fill('The fox falls through the floor.');
  await context.setOffline(true);
  await form.getByRole('button', { name: 'Send report' }).tap();
  await expect(form.getByRole('alert')).toContainText('Not sent.');
  await context.setOffline(false);

  await form.getByRole('button', { name: 'Send report' }).tap();

  await expect(form.getByRole('heading', { name: 'Thank you' })).toBeVisible();
});

test('Back asks before it discards a typed bug report', async ({ app, page }) => {
  await openCatalog(app);
  await app.tapButton('Report a bug');
  const field = page.getByTitle('Web page').contentFrame().getByLabel('What went wrong?');
  await field.tap();
  await field.fill('The fox falls.');

  await app.tapButton('Back');
  await app.tapButton('Stay');

  await expect(field).toHaveValue('The fox falls.');
});

test('Release notes open without a connection', async ({ app, network }) => {
  network.fault = 'serverError';
  await app.selectTab('Learn');

  await app.tapButton('Release notes');

  await expect(app.getText('New in 1.0.0')).toBeVisible();
});
