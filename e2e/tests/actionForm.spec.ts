import { buildAction } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';
import { getPoint } from '../support/TouchScreen';

async function openForm(objectEditor, type, summary) {
  await objectEditor.launchObject([{ kind: 'create', actions: [buildAction(type)] }]);
  await objectEditor.getAction(summary).tap();
}

function openMotionForm(objectEditor) {
  return openForm(objectEditor, 'setMotion', 'Move right at speed 4');
}

test('a number takes a minus sign, a decimal comma or an expression', async ({
  app,
  objectEditor,
}) => {
  await openMotionForm(objectEditor);

  for (const [text, expectedValue] of [
    ['-0.5', -0.5],
    ['0,5', 0.5],
    ['random(360)', 'random(360)'],
  ]) {
    await app.getField('Speed').clear();
    await app.getField('Speed').pressSequentially(text);

    await expect(app.getText(`motion_set(0, ${expectedValue});`)).toBeVisible();
    expect((await objectEditor.readActions())[0].params.speed).toBe(expectedValue);
  }
});

test('the last field and Done stay above the keyboard', async ({ app, objectEditor }) => {
  await openForm(objectEditor, 'burstParticles', /^Burst/);

  await app.getField('Y').tap();

  const keyboardTop = (await app.getButton('Hide keyboard').boundingBox()).y;
  await expect(app.getField('Y')).toBeInViewport({ ratio: 1 });
  for (const control of [app.getField('Y'), app.getButton('Done')]) {
    await expect
      .poll(() => control.evaluate((element) => element.getBoundingClientRect().bottom))
      .toBeLessThanOrEqual(keyboardTop);
  }
});

test('turning the dial sets the direction', async ({ objectEditor, page, touch }) => {
  await openMotionForm(objectEditor);
  const { x, y } = await getPoint(page.getByRole('slider', { name: 'Direction' }));

  await touch.dragFinger({ x: x + 60, y }, { x, y: y - 60 });

  await expect
    .poll(() => objectEditor.readActions())
    .toMatchObject([{ params: { direction: 90 } }]);
});

test('a variable is declared from the form that needs it', async ({ app, objectEditor }) => {
  await openForm(objectEditor, 'setVariable', 'Set choose a variable to 1');

  await app.tapButton('Variable: Choose…');
  await app.tapButton('New variable');
  await app.getField('Name').fill('coins');
  await app.tapButton('Add');

  await expect(app.getText('coins = 1;')).toBeVisible();
  const [hero] = (await app.readStoredProject()).objects;
  expect(hero.variables).toEqual([{ name: 'coins', initialValue: 0 }]);
});
