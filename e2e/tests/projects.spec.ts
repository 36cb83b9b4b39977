import { buildProject, buildSprite } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';

test('acceptance 1: a fresh install shows the empty message and New', async ({ app }) => {
  await app.launchApp();

  await expect(app.getText('Create your first game')).toBeVisible();
  await expect(app.getButton('New')).toBeVisible();
});

test('a new project is still there after a restart', async ({ app }) => {
  await app.launchApp();
  await app.tapButton('New');
  await app.getField('Name').fill('Fox Run');
  await app.tapButton('Create');
  await app.getButton('Open room room1').waitFor();

  await app.restartApp();

  await expect(app.getButton('Open Fox Run')).toBeVisible();
});

test('a blank project name is refused beside the field', async ({ app, page }) => {
  await app.launchApp();
  await app.tapButton('New');
  await app.getField('Name').fill('  ');

  await app.tapButton('Create');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('name');
});

test('Rename changes the name on the card', async ({ app }) => {
  await app.launchApp({ project: buildProject() });
  await app.tapButton('Options for Test game');
  await app.tapButton('Rename');

  await app.getField('Name').fill('Deep Vault');
  await app.getField('Name').press('Enter');

  await expect(app.getButton('Open Deep Vault')).toBeVisible();
});

test('Duplicate adds a copy with the same resources', async ({ app }) => {
  await app.launchApp({ project: buildProject({ sprites: [buildSprite({ id: 'fox' })] }) });
  await app.tapButton('Options for Test game');

  await app.tapButton('Duplicate');

  await app.openProject('Test game copy');
  await expect(app.getButton('Open sprite fox')).toBeVisible();
});

test('Delete removes the project after confirmation', async ({ app, page }) => {
  await app.launchApp({ project: buildProject() });
  await app.tapButton('Options for Test game');
  await app.tapButton('Delete');

  await page.getByRole('dialog', { name: 'Delete Test game?' }).getByLabel('Delete').tap();

  await expect(app.getText('Create your first game')).toBeVisible();
});

test('Back closes the confirmation and keeps the project', async ({ app }) => {
  await app.launchApp({ project: buildProject() });
  await app.tapButton('Options for Test game');
  await app.tapButton('Delete');
  await app.getButton('Cancel').waitFor();

  await app.pressBackButton();

  await expect(app.getButton('Open Test game')).toBeVisible();
});

test('search lists only the matching projects', async ({ app, page }) => {
  await app.launchApp(
    ...['Fox Run', 'Star Patrol'].map((name) => ({ project: buildProject({ name }) })),
  );
  await app.tapButton('Search projects');

  await app.getField('Search projects').fill('fox');

  await expect(page.getByRole('button', { name: /^Open / })).toHaveAccessibleName('Open Fox Run');
});
