import { buildProject } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchProject(buildProject());
  await app.tapButton('Game settings');
});

function pollSettings(app) {
  return expect.poll(async () => (await app.readStoredProject()).settings);
}

test('a drag of the fps slider is one undo step', async ({ app, page, touch }) => {
  const slider = page.getByRole('slider', { name: 'Frames per second' });
  const { y, height } = await slider.boundingBox();
  await touch.dragFinger(slider, { x: 1, y: y + height / 2 });
  await pollSettings(app).toMatchObject({ fps: 15 });

  await app.tapButton('Undo');

  await pollSettings(app).toMatchObject({ fps: 60 });
});

test('a run of typing is one undo step', async ({ app }) => {
  await app.getField('Title').pressSequentially('My ');

  await app.tapButton('Undo');

  await expect(app.getField('Title')).toHaveValue('Test game');
});

test('a game variable is stored with its starting value', async ({ app }) => {
  await app.tapButton('Add variable');
  await app.getField('Name').fill('coins');
  await app.tapButton('Add');

  await app.getField('Starting value of coins').fill('5');

  await pollSettings(app).toMatchObject({ globalVariables: [{ name: 'coins', initialValue: 5 }] });
});

test('"Not saved" stays until a retry succeeds, and then nothing is missing', async ({ app }) => {
  await app.setDeviceState({ isStorageFull: true });
  await app.getField('Title').fill('Fox Run');
  await app.tapButton('Retry');
  await expect(app.getText('Not saved.')).toBeVisible();

  await app.setDeviceState({ isStorageFull: false });
  await app.tapButton('Retry');

  await expect(app.getText('Not saved.')).toBeHidden();
  await pollSettings(app).toMatchObject({ title: 'Fox Run' });
});
