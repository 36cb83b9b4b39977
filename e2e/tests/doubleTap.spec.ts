import { buildGameProject } from '../support/buildGameProject';
import { expect, test } from '../support/fixtures';

test('a double tap on Create makes one project', async ({ app, touch }) => {
  await app.launchApp();
  await app.tapButton('New');

  await touch.performDoubleTap(app.getButton('Create'));

  await expect(app.getButton('Game settings')).toBeVisible();
  expect(await app.readStoredProjects()).toHaveLength(1);
});

test('a double tap on Add room adds one room', async ({ app, touch }) => {
  await app.launchProject(buildGameProject());

  await touch.performDoubleTap(app.getButton('Add room'));

  await expect(app.getButton('Room settings')).toBeVisible();
  expect((await app.readStoredProject()).rooms).toHaveLength(2);
});

test('a double tap in the palette adds one action', async ({ app, objectEditor, touch }) => {
  await objectEditor.launchObject([{ kind: 'create', actions: [] }]);
  await app.selectTab('Main actions');

  await touch.performDoubleTap(app.getButton('Add Destroy self'));

  await expect(app.getButton('Undo')).toBeEnabled();
  expect(await objectEditor.readActions()).toHaveLength(1);
});

test('a double tap leaves a menu open when it appears without animation', async ({
  app,
  page,
  touch,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.launchApp({ project: buildGameProject() });

  await touch.performDoubleTap(app.getButton('Options for Test game'));

  await app.tapButton('Rename');
  await expect(app.getField('Name')).toBeVisible();
});
