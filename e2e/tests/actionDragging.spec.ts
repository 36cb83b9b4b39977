import { buildAction } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';
import { ObjectEditorScreen } from '../support/ObjectEditorScreen';
import { getPoint } from '../support/TouchScreen';

function buildComment(text) {
  return buildAction('addComment', { text });
}

function buildComments(count) {
  return Array.from({ length: count }, (_, index) => buildComment(`Note ${index}`));
}

async function launchActions(page, app, actions) {
  const editor = new ObjectEditorScreen(page, app);
  await editor.launchObject([{ kind: 'step', actions }]);
  return editor;
}

async function readComments(editor) {
  return (await editor.readActions()).map((action) => action.params.text);
}

test('a swipe over 40 actions scrolls them and reorders nothing', async ({ page, app, touch }) => {
  const actions = buildComments(40);
  const editor = await launchActions(page, app, actions);

  await touch.dragFinger(editor.getAction('Note 4'), editor.getAction('Note 0'));

  await expect(editor.getAction('Note 0')).not.toBeInViewport();
  expect(await editor.readActions()).toEqual(actions);
});

test('an action held at the edge scrolls the list and drops at the gap', async ({
  page,
  app,
  touch,
}) => {
  const editor = await launchActions(page, app, buildComments(300));
  const list = await editor.list.boundingBox();
  const { x } = await getPoint(editor.getHandle('Note 0'));

  await touch.pressFinger(editor.getHandle('Note 0'));
  await touch.moveFinger({ x, y: list.y + list.height - 4 });
  await expect(editor.getAction('Note 10')).not.toBeAttached();
  await touch.moveFinger({ x, y: list.y + list.height / 2 });
  const gapCenter = await getPoint(editor.gap);
  await touch.releaseFinger();

  await expect.poll(async () => (await readComments(editor)).indexOf('Note 0')).toBeGreaterThan(10);
  expect((await getPoint(editor.getAction('Note 0'))).y).toBeCloseTo(gapCenter.y, 0);
});

test('a cancelled drag moves nothing, and the next drag works', async ({ page, app, touch }) => {
  const editor = await launchActions(page, app, buildComments(3));

  await touch.pressFinger(editor.getHandle('Note 0'));
  await touch.moveFinger(editor.getHandle('Note 2'));
  await expect(editor.gap).toHaveCSS('opacity', '1');
  await touch.cancelTouches();
  await expect(editor.gap).not.toBeAttached();
  await touch.dragFinger(editor.getHandle('Note 2'), editor.getHandle('Note 1'));

  await expect.poll(() => readComments(editor)).toEqual(['Note 0', 'Note 2', 'Note 1']);
});

test('a long press anywhere on an action lifts it', async ({ page, app, touch }) => {
  const editor = await launchActions(page, app, buildComments(40));

  await touch.dragFinger(editor.getAction('Note 2'), editor.getAction('Note 1'), {
    isLongPress: true,
  });

  await expect.poll(async () => (await readComments(editor)).indexOf('Note 2')).toBe(1);
});

test('an action dragged from the palette into a loop is nested in it', async ({
  page,
  app,
  touch,
}) => {
  const editor = await launchActions(page, app, [
    buildAction('repeatActions'),
    buildComment('End'),
  ]);

  await touch.dragFinger(app.getButton('Add Reverse'), app.getButton('Add actions here'));

  await expect
    .poll(() => editor.readActions())
    .toMatchObject([{ children: [{ type: 'reverseMotion' }] }, { type: 'addComment' }]);
});

test('an action dragged back onto the palette is not added', async ({ page, app, touch }) => {
  const editor = await launchActions(page, app, []);

  await touch.pressFinger(app.getButton('Add Reverse'));
  await touch.moveFinger(editor.list);
  await expect(editor.gap).toHaveCSS('opacity', '1');
  await touch.moveFinger(app.getButton('Add Reverse'));
  await expect(editor.gap).toHaveCSS('opacity', '0');
  await touch.releaseFinger();

  await expect(editor.gap).not.toBeAttached();
  expect(await editor.readActions()).toEqual([]);
});
