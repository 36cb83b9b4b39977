import { buildGameProject } from '../support/buildGameProject';
import { expect, test } from '../support/fixtures';
import { ObjectEditorScreen } from '../support/ObjectEditorScreen';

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

test('a double tap in the palette adds one action', async ({ app, page, touch }) => {
  const editor = new ObjectEditorScreen(page, app);
  await editor.launchObject([{ kind: 'create', actions: [] }]);
  await app.selectTab('Main actions');

  await touch.performDoubleTap(app.getButton('Add Destroy self'));

  await expect(app.getButton('Undo')).toBeEnabled();
  expect(await editor.readActions()).toHaveLength(1);
});
