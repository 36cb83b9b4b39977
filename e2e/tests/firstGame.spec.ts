import { buildAction, buildInstance, buildObject } from '@spritefold/core/test';

import { buildGameProject } from '../support/buildGameProject';
import { expect, test } from '../support/fixtures';

/** Opens an object that no room holds, and gives it an empty Create event. */
async function addCreateEvent(app, objectEditor) {
  await app.launchProject(buildGameProject({ room: { instances: [] } }));
  await app.openResource('object', 'hero');
  await app.tapButton('New event');
  await objectEditor.closeSheet('Create');
}

/** Plays the game, and returns how far "hero" moves in each of its first `tickCount` ticks. */
async function measureMotion(play, tickCount) {
  await play.startPausedGame();
  await play.inspectInstance('hero');
  const offsets = [];
  for (let tick = 0; tick < tickCount; tick++) {
    const [x, y] = [await play.readVariable('x'), await play.readVariable('y')];
    await play.stepTicks();
    offsets.push({ x: (await play.readVariable('x')) - x, y: (await play.readVariable('y')) - y });
  }
  return offsets;
}

test('acceptance 3: Set motion, dragged into Create, moves an instance 4 px each tick', async ({
  app,
  objectEditor,
  play,
  roomEditor,
  touch,
}) => {
  await addCreateEvent(app, objectEditor);

  await touch.dragFinger(app.getButton('Add Set motion'), objectEditor.list);
  await app.getField('Speed').fill('4');
  await app.getField('Direction').fill('0');
  await objectEditor.closeSheet();
  await app.tapButton('Place in room');
  await roomEditor.tapCanvas();

  expect(await measureMotion(play, 3)).toEqual(Array(3).fill({ x: 4, y: 0 }));
});

test('a moving instance is made with labelled controls, without dragging', async ({
  app,
  objectEditor,
  play,
}) => {
  await addCreateEvent(app, objectEditor);

  await app.tapButton('Add Set motion');
  await app.getField('Speed').fill('6');
  await objectEditor.closeSheet();
  await app.tapButton('Place in room');
  await app.tapButton('Placed objects');
  await objectEditor.closeSheet('Place hero');

  expect(await measureMotion(play, 1)).toEqual([{ x: 6, y: 0 }]);
});

test('acceptance 4: Destroy self in a Collision event removes the instance on contact', async ({
  app,
  objectEditor,
  play,
}) => {
  const events = [{ kind: 'create', actions: [buildAction('setMotion', { speed: 4 })] }];
  const objects = [
    buildObject({ id: 'ball', spriteId: 'picture', events }),
    buildObject({ id: 'wall', spriteId: 'picture', solid: true }),
  ];
  // The sprite is 32 pixels wide, so the ball reaches the wall in tick 3.
  const instances = [
    buildInstance({ objectId: 'ball', x: 100 }),
    buildInstance({ objectId: 'wall', x: 142 }),
  ];
  await app.launchProject(buildGameProject({ objects, room: { instances } }));
  await app.openResource('object', 'ball');

  await app.tapButton('New event');
  await app.tapButton('Collision');
  await objectEditor.closeSheet('wall');
  await objectEditor.getTab('Main actions').tap();
  await app.tapButton('Add Destroy self');
  await play.startPausedGame();

  await play.stepTicks(2);
  await expect(app.getButton('Inspect ball')).toBeVisible();
  await play.stepTicks(1);
  await expect(app.getButton('Inspect ball')).toBeHidden();
  await expect(app.getButton('Inspect wall')).toBeVisible();
});
