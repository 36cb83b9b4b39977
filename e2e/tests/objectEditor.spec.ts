import { buildAction, buildObject } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';

test('an action dropped on an object without events adds its default event', async ({
  app,
  objectEditor,
  touch,
}) => {
  await objectEditor.launchObject();

  await touch.dragFinger(app.getButton('Add Platformer'), objectEditor.list);

  await expect
    .poll(() => objectEditor.readEvents())
    .toMatchObject([{ kind: 'step', actions: [{ type: 'movePlatformer' }] }]);
});

test('one tap moves an action from the wrong event to the right one', async ({
  app,
  objectEditor,
}) => {
  const action = buildAction('moveTopDown');
  await objectEditor.launchObject([{ kind: 'create', actions: [action] }]);

  await app.tapButton('Move to Step');

  await expect(objectEditor.getTab('Step')).toHaveAttribute('aria-selected', 'true');
  expect(await objectEditor.readEvents()).toEqual([
    { kind: 'create', actions: [] },
    { kind: 'step', actions: [action] },
  ]);
});

test('a copied action is pasted into another object', async ({ app, objectEditor }) => {
  const actions = [buildAction('setMotion', { direction: 90, speed: 7 })];
  const enemy = buildObject({ id: 'enemy', events: [{ kind: 'step', actions: [] }] });
  await objectEditor.launchObject([{ kind: 'create', actions }], { objects: [enemy] });

  await objectEditor.runActionCommand('Move up at speed 7', 'Copy');
  await app.tapButton('Back');
  await app.openResource('object', 'enemy');
  await app.tapButton('Paste');

  await expect
    .poll(() => objectEditor.readEvents('enemy'))
    .toMatchObject([{ actions: [{ type: 'setMotion', params: { direction: 90, speed: 7 } }] }]);
});

test('an event is converted to one Code action', async ({ app, objectEditor }) => {
  const actions = [buildAction('setMotion'), buildAction('destroyInstance')];
  await objectEditor.launchObject([{ kind: 'create', actions }]);

  await app.tapButton('View as code');
  await objectEditor.closeSheet('Convert to a Code action');

  expect(await objectEditor.readActions()).toMatchObject([
    { type: 'runCode', params: { code: 'motion_set(0, 4);\ninstance_destroy();' } },
  ]);
});

test('an inherited event is read-only until it is overridden', async ({ app, objectEditor }) => {
  const events = [{ kind: 'step', actions: [buildAction('setMotion')] }];
  await objectEditor.launchObject([], { objects: [buildObject({ id: 'actor', events })] });
  await app.tapButton('Object settings');
  await app.tapButton('Parent: No parent');
  await app.tapButton('actor');
  await objectEditor.closeSheet();
  await expect(objectEditor.list.getByLabel('Move right at speed 4')).toBeVisible();
  await expect(objectEditor.list.getByRole('button')).toHaveCount(0);

  await app.tapButton('Override');
  await objectEditor.closeSheet('Edit a copy');

  await expect(objectEditor.getAction('Move right at speed 4')).toBeVisible();
});

test('a use of a resource opens its event and the form of its action', async ({
  app,
  objectEditor,
  page,
}) => {
  const events = [
    { kind: 'create', actions: [] },
    { kind: 'step', actions: [buildAction('chaseObject', { object: 'hero' })] },
  ];
  await objectEditor.launchObject([], { objects: [buildObject({ id: 'enemy', events })] });

  await app.tapButton('Object settings');
  await app.tapButton('Used by: 1 object');
  await app.tapButton('enemy');

  await expect(page.getByRole('dialog', { name: 'Chase' })).toBeVisible();
  await objectEditor.closeSheet();
  await expect(objectEditor.getTab('Step')).toHaveAttribute('aria-selected', 'true');
});
