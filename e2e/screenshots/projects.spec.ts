import { buildProject } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';
import { suspendFileWrites } from '../support/packages';
import { readContentProject } from '../support/seeds';

const LONG_NAME = 'The very long adventure of a small fox in a very big forest';

test('first start and a new project', async ({ app }) => {
  await app.launchApp();
  await app.captureScreen('projects-empty');
  await app.tapButton('New');
  await app.captureScreen('projects-new');
  await app.chooseOption('Platformer');
  await app.captureScreen('projects-new-template');
  await app.getField('Name').fill('');
  await app.captureScreen('projects-new-invalid-name');
});

test('several projects', async ({ app, page }) => {
  const samples = ['breakout', 'maze', 'shooter', 'platformer'].map((key) =>
    readContentProject(`samples/${key}`),
  );
  await app.launchApp({ project: buildProject({ name: LONG_NAME }) }, ...samples);
  await expect(page.getByText(/\d\s[KM]?B$/)).toHaveCount(samples.length + 1);
  await app.captureScreen('projects');

  await app.tapButton('Options for Fox Run');
  await app.captureScreen('projects-menu');
  await app.tapButton('Delete');
  await app.captureScreen('projects-delete');
  await app.tapButton('Cancel');
  await app.tapButton('Options for Fox Run');
  await app.tapButton('Rename');
  await app.captureScreen('projects-rename');
  await app.tapButton('Cancel');

  await app.tapButton('Search projects');
  await app.getField('Search projects').fill('fox');
  await app.captureScreen('projects-search');
  await app.getField('Search projects').fill('dragon');
  await app.captureScreen('projects-search-empty');
  await app.tapButton('Cancel');

  await suspendFileWrites(page, '.wav');
  await app.tapButton('Options for Brick Break');
  await app.tapButton('Duplicate');
  await page.getByRole('progressbar').waitFor();
  await app.captureScreen('projects-duplicating');
});
