import { FORMAT_VERSION } from '@spritefold/core';
import { buildProject } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';

function waitForStalledQuery(page) {
  return expect.poll(() => page.evaluate(() => 'failQuery' in window)).toBe(true);
}

test('a start that stalls, then fails', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.interceptQuery = () => new Promise((_resolve, reject) => (window.failQuery = reject));
  });
  await page.goto('/');
  await waitForStalledQuery(page);
  await app.captureScreen('launch');

  await page.evaluate(() => window.failQuery(new Error('disk I/O error')));
  await app.getButton('Retry').waitFor();
  await app.captureScreen('launch-failed');
});

test('a project list that stalls, then fails', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.interceptQuery = async () => {
      const hasAppStarted = document.querySelector('[role="tablist"]') !== null;
      if (hasAppStarted) await new Promise((_resolve, reject) => (window.failQuery = reject));
    };
  });
  await app.launchApp();
  await waitForStalledQuery(page);
  await app.captureScreen('projects-loading', { isLoadingState: true });

  await page.evaluate(() => window.failQuery(new Error('disk I/O error')));
  await app.getButton('Retry').waitFor();
  await app.captureScreen('projects-failed');
});

test('an unreadable project', async ({ app }) => {
  await app.launchApp({ project: { ...buildProject(), formatVersion: FORMAT_VERSION + 1 } });
  await app.getText('Can’t be opened').waitFor();
  await app.captureScreen('projects-unreadable');
  await app.tapButton('Open Test game');
  await app.getButton('OK').waitFor();
  await app.captureScreen('projects-unreadable-alert');
});

test('a screen that crashes', async ({ app, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(/TypeError/);
  const project = buildProject();
  await app.launchProject({ ...project, settings: { ...project.settings, globalVariables: null } });
  await app.tapButton('Game settings');
  await app.getText('This screen stopped working').waitFor();
  await app.captureScreen('screen-crashed');
});
