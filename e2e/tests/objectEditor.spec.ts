import { buildAction, buildObject } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';
import { ObjectEditorScreen } from '../support/ObjectEditorScreen';

let editor;

test.beforeEach(({ page, app }) => {
  editor = new ObjectEditorScreen(page, app);
});

test('an action dropped on an object without events brings the event that suits it', async ({
  app,
  touch,
}) => {
  await editor.launchObject();

  await touch.dragFinger(app.getButton('Add Platformer'), editor.list);

  await expect
    .poll(() => editor.readEvents())
    .toMatchObject([{ kind: 'step', actions: [{ type: 'movePlatformer' }] }]);
});

test('one tap moves an action from the wrong event to the right one', async ({ app }) => {
  const action = buildAction('moveTopDown');
  await editor.launchObject([{ kind: 'create', actions: [action] }]);

  await app.tapButton('Move to Step');

  await expect(editor.getTab('Step')).toHaveAttribute('aria-selected', 'true');
  expect(await editor.readEvents()).toEqual([
    { kind: 'create', actions: [] },
    { kind: 'step', actions: [action] },
  ]);
});

test('a copied action is pasted into another object', async ({ app }) => {
  const actions = [buildAction('setMotion', { direction: 90, speed: 7 })];
  const enemy = buildObject({ id: 'enemy', events: [{ kind: 'step', actions: [] }] });
  await editor.launchObject([{ kind: 'create', actions }], { objects: [enemy] });

  await editor.runActionCommand('Move up at speed 7', 'Copy');
  await app.tapButton('Back');
  await app.openResource('object', 'enemy');
  await app.tapButton('Paste');

  await expect
    .poll(() => editor.readEvents('enemy'))
    .toMatchObject([{ actions: [{ type: 'setMotion', params: { direction: 90, speed: 7 } }] }]);
});

test('an event is converted to one Code action', async ({ app }) => {
  const actions = [buildAction('setMotion'), buildAction('destroyInstance')];
  await editor.launchObject([{ kind: 'create', actions }]);

  await app.tapButton('View as code');
  await editor.closeSheet('Convert to a Code action');

  expect(await editor.readActions()).toMatchObject([
    { type: 'runCode', params: { code: 'motion_set(0, 4);\ninstance_destroy();' } },
  ]);
});

test('an inherited event is read-only until it is overridden', async ({ app }) => {
  const events = [{ kind: 'step', actions: [buildAction('setMotion')] }];
  await editor.launchObject([], { objects: [buildObject({ id: 'actor', events })] });
  await app.tapButton('Object settings');
  await app.tapButton('Parent: No parent');
  await app.tapButton('actor');
  await editor.closeSheet();
  await expect(editor.list).toContainText('at speed');
  await expect(editor.list.getByRole('button')).toHaveCount(0);

  await app.tapButton('Override');
  await editor.closeSheet('Edit a copy');

  await expect(editor.getAction('Move right at speed 4')).toBeVisible();
});

test('a use of a resource opens its event and the form of its action', async ({ page, app }) => {
  const events = [
    { kind: 'create', actions: [] },
    { kind: 'step', actions: [buildAction('chaseObject', { object: 'hero' })] },
  ];
  await editor.launchObject([], { objects: [buildObject({ id: 'enemy', events })] });

  await app.tapButton('Object settings');
  await app.tapButton('Used by: 1 object');
  await app.tapButton('enemy');

  await expect(page.getByRole('dialog', { name: 'Chase' })).toBeVisible();
  await editor.closeSheet();
  await expect(editor.getTab('Step')).toHaveAttribute('aria-selected', 'true');
});
