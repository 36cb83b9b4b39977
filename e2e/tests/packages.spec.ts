import { buildProject, buildScript, buildZip, readPackageBytes } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';
import { exportGame, pickPackage, suspendFileWrites, VERSION_1_PACKAGE } from '../support/packages';

const brokenProject = buildProject({
  scripts: [buildScript({ id: 'jump', code: 'y = 1\nx = ;' })],
});

test('acceptance 10: an exported package imports as an identical copy', async ({ app, page }) => {
  const { project, media } = await readPackageBytes(VERSION_1_PACKAGE);
  await app.launchProject(project, media);

  const { name, bytes } = await exportGame(app, page);
  await app.tapButton('Back');
  await app.getButton('Game settings').waitFor();
  await app.tapButton('Back');
  await pickPackage(app, bytes);

  expect(name).toBe('Fox Run.zip');
  await expect(app.getButton('Open Fox Run (2)')).toBeVisible();
  expect(await app.readStoredProjects()).toEqual([project, project]);
  expect((await readPackageBytes(bytes)).media).toEqual(media);
});

test.describe('Export', () => {
  test('lists a problem, and still exports a backup', async ({ app, page }) => {
    await app.launchProject(brokenProject);

    const { bytes } = await exportGame(app, page);

    await expect(app.getText('1 problem would stop your game.')).toBeVisible();
    await expect(app.getButton('jump')).toContainText('Line 2');
    expect((await readPackageBytes(bytes)).project).toEqual(brokenProject);
  });

  test('opens a problem in its editor, and builds again once it is fixed', async ({
    app,
    page,
  }) => {
    await app.launchProject(brokenProject);
    await app.tapButton('Export');

    await app.tapButton('jump');
    await app.getField('Code').fill('x = 1');
    await app.tapButton('Back');

    await expect(page.getByRole('radio', { name: 'Single web page' })).toBeVisible();
  });

  test('can be cancelled and started again', async ({ app, page }) => {
    await app.launchProject(buildProject());
    const resumeWrites = await suspendFileWrites(page, '.zip');
    await app.tapButton('Export');

    await app.tapButton('Cancel');
    await resumeWrites();
    await app.tapButton('Start again');

    await expect(app.getText('Test game.zip is ready')).toBeVisible();
  });

  test('can be tried again after storage was full', async ({ app }) => {
    await app.launchProject(buildProject());
    await app.setDeviceState({ isStorageFull: true });
    await app.tapButton('Export');
    await expect(app.getText('Check that your phone has free space')).toBeVisible();

    await app.setDeviceState({ isStorageFull: false });
    await app.tapButton('Retry');

    await expect(app.getText('Test game.zip is ready')).toBeVisible();
  });
});

test.describe('Import package', () => {
  test.beforeEach(({ app }) => app.launchApp());

  test('offers to open the imported game', async ({ app }) => {
    await pickPackage(app, VERSION_1_PACKAGE);

    await app.tapButton('Open');

    await expect(app.getButton('Open object player')).toBeVisible();
  });

  test('stores nothing after Cancel', async ({ app, page }) => {
    const resumeWrites = await suspendFileWrites(page, '.wav');
    await pickPackage(app, VERSION_1_PACKAGE);

    await app.tapButton('Cancel');
    await resumeWrites();

    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await app.readStoredProjects()).toEqual([]);
  });

  test('refuses a truncated file', async ({ app }) => {
    await pickPackage(app, VERSION_1_PACKAGE.subarray(0, 10_000));

    await expect(app.getText('not a valid game package')).toBeVisible();
  });

  test('refuses a newer version', async ({ app }) => {
    await pickPackage(app, await buildZip({ 'project.json': '{"formatVersion":999}' }));

    await expect(app.getText('made with a newer version')).toBeVisible();
  });
});
