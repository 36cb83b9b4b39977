import { MAX_ROOM_INSTANCE_COUNT } from '@spritefold/core';
import { buildInstance, buildObject, buildProject, buildRoom } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';
import { readContentProject } from '../support/seeds';

test('a level', async ({ app, page, roomEditor, touch }) => {
  const { project, media } = readContentProject('samples/platformer');
  await app.launchProject(project, media);
  await app.openResource('room', 'meadow');
  await roomEditor.getCanvas().waitFor();
  await app.captureScreen('room');

  await app.tapButton('Placed objects');
  await app.captureScreen('room-instance-list');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^player/ })
    .tap();
  await app.captureScreen('room-selection');
  await app.tapButton('Edit selection');
  await app.captureScreen('room-selection-sheet');
  await app.tapButton('Done');

  await touch.pressFinger(await roomEditor.getCanvasPoint(64, 32));
  await touch.holdFingers();
  await app.captureScreen('room-long-press');
  await touch.cancelTouches();

  await app.tapButton('Show the whole room');
  await app.chooseOption('Select');
  await touch.pressFinger(await roomEditor.getCanvasPoint(90, 110));
  await touch.moveFinger(await roomEditor.getCanvasPoint(-20, -10));
  await app.captureScreen('room-box-selection');
  await touch.releaseFinger();
  await app.tapButton('Edit selection');
  await app.captureScreen('room-mixed-selection-sheet');
  await app.tapButton('Done');

  await app.tapButton('Room settings');
  await app.captureScreen('room-settings');
  await app.getField('Width').fill('9000');
  await app.captureScreen('room-settings-error');
  await app.tapButton('Hide keyboard');
  await app.getField('Colour code').scrollIntoViewIfNeeded();
  await app.captureScreen('room-settings-end');
  await app.getField('Colour code').tap();
  await expect(app.getButton('Hide keyboard')).toBeVisible();
  await expect(app.getField('Colour code')).toBeInViewport();
  await app.captureScreen('room-settings-keyboard');
});

test('a project with no objects', async ({ app, roomEditor }) => {
  await app.launchProject(buildProject());
  await app.openResource('room', 'room1');
  await roomEditor.getCanvas().waitFor();
  await app.captureScreen('room-no-objects');
  await app.tapButton('Placed objects');
  await app.captureScreen('room-instance-list-empty');
});

test('a full room with long names', async ({ app, page, roomEditor }) => {
  const objectId = 'the_enormous_purple_slime_that_guards_the_door';
  const roomId = 'the_long_and_winding_road_to_the_castle';
  const variables = [
    { name: 'hit_points', initialValue: 3 },
    { name: 'greeting_for_a_first_time_visitor', initialValue: 'Who goes there?' },
  ];
  const tiles = Array.from({ length: MAX_ROOM_INSTANCE_COUNT - 1 }, (_, index) =>
    buildInstance({
      objectId: 'tile',
      x: (index % 100) * 64 + 16,
      y: Math.floor(index / 100) * 64 + 16,
    }),
  );
  const instances = [buildInstance({ objectId, x: -48, y: 80 }), ...tiles];
  await app.launchProject(
    buildProject({
      objects: [buildObject({ id: objectId, variables }), buildObject({ id: 'tile' })],
      rooms: [buildRoom({ id: roomId, width: 6400, height: 6400, instances })],
    }),
  );
  await app.openResource('room', roomId);
  await roomEditor.getCanvas().waitFor();
  await app.tapButton('Placed objects');
  await app.captureScreen('room-instance-list-long-names');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^the_enormous/ })
    .tap();
  await app.captureScreen('room-long-names');
  await app.tapButton('Edit selection');
  await app.captureScreen('room-selection-variables');
  await app.tapButton('Done');
  await app.tapButton('Duplicate selection');
  await app.captureScreen('room-instance-limit');
});
