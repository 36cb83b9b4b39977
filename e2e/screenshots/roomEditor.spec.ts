import { buildInstance, buildProject } from '@spritefold/core/test';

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

test('a room at the limit of 10,000 instances', async ({ app }) => {
  const { project, media } = readContentProject('samples/platformer');
  const instances = Array.from({ length: 10_000 }, (_, index) => {
    const row = Math.floor(index / 100);
    const objectId = project.objects[Math.floor(row / 4)].id;
    return buildInstance({ objectId, x: (index % 100) * 32 + 16, y: row * 32 + 16 });
  });
  const rooms = project.rooms.with(1, {
    ...project.rooms[1],
    width: 3200,
    height: 3200,
    instances,
  });
  await app.launchProject({ ...project, rooms }, media);
  await app.openResource('room', 'meadow');

  await app.tapButton('Show the whole room');
  await app.captureScreen('room-full');
});
