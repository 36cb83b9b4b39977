import { buildProject } from '@spritefold/core/test';

import { test } from '../support/fixtures';
import { readContentProject } from '../support/seeds';

test('a level', async ({ app, page, roomEditor, touch }) => {
  const { project, media } = readContentProject('samples/platformer');
  await app.launchProject(project, media);
  await app.openResource('room', 'meadow');
  await roomEditor.getCanvas().waitFor();
  await app.captureScreen('room');

  await app.tapButton('Placed objects');
  await app.captureScreen('room-instance-list');
  await page.getByRole('dialog').getByRole('button').nth(1).tap();
  await app.captureScreen('room-selection');
  await app.tapButton('Edit selection');
  await app.captureScreen('room-selection-sheet');
  await app.tapButton('Done');

  await app.tapButton('Show the whole room');
  await app.chooseOption('Select');
  await touch.pressFinger(await roomEditor.getCanvasPoint(90, 110));
  await touch.moveFinger(await roomEditor.getCanvasPoint(-20, -10));
  await app.captureScreen('room-box-selection');
  await touch.cancelTouches();

  await app.tapButton('Room settings');
  await app.captureScreen('room-settings');
  await app.getField('Colour code').tap();
  await app.captureScreen('room-settings-keyboard');
});

test('a project with no objects', async ({ app, roomEditor }) => {
  await app.launchProject(buildProject());
  await app.openResource('room', 'room1');
  await roomEditor.getCanvas().waitFor();
  await app.captureScreen('room-no-objects');
});
