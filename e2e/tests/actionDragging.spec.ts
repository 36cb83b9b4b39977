import { buildAction } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';
import { getPoint } from '../support/TouchScreen';

function buildComment(text) {
  return buildAction('addComment', { text });
}

function buildComments(count) {
  return Array.from({ length: count }, (_, index) => buildComment(`Note ${index}`));
}

async function launchActions(objectEditor, actions) {
  await objectEditor.launchObject([{ kind: 'step', actions }]);
}

async function readComments(objectEditor) {
  return (await objectEditor.readActions()).map((action) => action.params.text);
}

test('a swipe over 40 actions scrolls them and reorders nothing', async ({
  objectEditor,
  touch,
}) => {
  const actions = buildComments(40);
  await launchActions(objectEditor, actions);

  await touch.dragFinger(objectEditor.getAction('Note 4'), objectEditor.getAction('Note 0'));

  await expect(objectEditor.getAction('Note 0')).not.toBeInViewport();
  expect(await objectEditor.readActions()).toEqual(actions);
});

test('an action held at the edge scrolls the list and drops at the gap', async ({
  objectEditor,
  touch,
}) => {
  await launchActions(objectEditor, buildComments(300));
  const list = await objectEditor.list.boundingBox();
  const { x } = await getPoint(objectEditor.getHandle('Note 0'));

  await touch.pressFinger(objectEditor.getHandle('Note 0'));
  await touch.moveFinger({ x, y: list.y + list.height - 4 });
  await expect(objectEditor.getAction('Note 10')).not.toBeAttached();
  await touch.moveFinger({ x, y: list.y + list.height / 2 });
  const gapCenter = await getPoint(objectEditor.gap);
  await touch.releaseFinger();

  await expect
    .poll(async () => (await readComments(objectEditor)).indexOf('Note 0'))
    .toBeGreaterThan(10);
  expect((await getPoint(objectEditor.getAction('Note 0'))).y).toBeCloseTo(gapCenter.y, 0);
});

test('a cancelled drag moves nothing, and the next drag works', async ({ objectEditor, touch }) => {
  await launchActions(objectEditor, buildComments(3));

  await touch.pressFinger(objectEditor.getHandle('Note 0'));
  await touch.moveFinger(objectEditor.getHandle('Note 2'));
  await expect(objectEditor.gap).toHaveCSS('opacity', '1');
  await touch.cancelTouches();
  await expect(objectEditor.gap).not.toBeAttached();
  await touch.dragFinger(objectEditor.getHandle('Note 2'), objectEditor.getHandle('Note 1'));

  await expect.poll(() => readComments(objectEditor)).toEqual(['Note 0', 'Note 2', 'Note 1']);
});

test('a long press anywhere on an action starts a drag', async ({ objectEditor, touch }) => {
  await launchActions(objectEditor, buildComments(40));

  await touch.dragFinger(objectEditor.getAction('Note 2'), objectEditor.getAction('Note 1'), {
    isLongPress: true,
  });

  await expect.poll(async () => (await readComments(objectEditor)).indexOf('Note 2')).toBe(1);
});

test('an action dragged from the palette into a loop is nested in it', async ({
  app,
  objectEditor,
  touch,
}) => {
  await launchActions(objectEditor, [buildAction('repeatActions'), buildComment('End')]);

  await touch.dragFinger(app.getButton('Add Reverse'), app.getButton('Add actions here'));

  await expect
    .poll(() => objectEditor.readActions())
    .toMatchObject([{ children: [{ type: 'reverseMotion' }] }, { type: 'addComment' }]);
});

test('an action dragged back onto the palette is not added', async ({
  app,
  objectEditor,
  touch,
}) => {
  await launchActions(objectEditor, []);

  await touch.pressFinger(app.getButton('Add Reverse'));
  await touch.moveFinger(objectEditor.list);
  await expect(objectEditor.gap).toHaveCSS('opacity', '1');
  await touch.moveFinger(app.getButton('Add Reverse'));
  await expect(objectEditor.gap).toHaveCSS('opacity', '0');
  await touch.releaseFinger();

  await expect(objectEditor.gap).not.toBeAttached();
  expect(await objectEditor.readActions()).toEqual([]);
});
