import {
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildSprite,
} from '@spritefold/core/test';

import { createNextRoom, createObjectForSprite } from '../newResources';

function createObjectFor(spriteName) {
  const project = buildProject({ sprites: [buildSprite({ id: spriteName })] });
  return createObjectForSprite(project, spriteName);
}

describe('createObjectForSprite', () => {
  it.each([
    ['grass', true],
    ['brick_wall2', true],
    ['water', false],
    ['stone_floor', false],
    ['my_photo', false],
  ])('gives the object of sprite %s solid = %s', (spriteName, expected) => {
    expect(createObjectFor(spriteName).solid).toBe(expected);
  });

  it.each([
    ['fox_idle', 'fox'],
    ['brick_wall', 'brick_wall'],
    ['my_photo', 'my_photo'],
  ])('names the object of sprite %s "%s"', (spriteName, expected) => {
    expect(createObjectFor(spriteName).name).toBe(expected);
  });
});

describe('createNextRoom', () => {
  it('copies the settings of the last room', () => {
    const settings = {
      width: 2000,
      backgroundId: 'hills',
      musicId: 'theme',
      viewSize: { width: 640, height: 360 },
      followObjectId: 'hero',
      is3d: true,
    };

    expect(createNextRoom(buildProject({ rooms: [buildRoom(settings)] }))).toMatchObject(settings);
  });

  it('leaves out the instances and start code of the last room', () => {
    const room = buildRoom({
      instances: [buildInstance({ objectId: 'hero' })],
      startCode: 'a = 1',
    });
    const project = buildProject({ objects: [buildObject({ id: 'hero' })], rooms: [room] });

    expect(createNextRoom(project)).toMatchObject({ instances: [], startCode: '' });
  });
});
