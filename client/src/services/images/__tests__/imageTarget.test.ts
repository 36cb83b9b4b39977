import { buildBackground, buildProject, buildSprite } from '@spritefold/core/test';

import { applyImportedImages } from '../imageTarget';

const GEOMETRY = { originX: 3, originY: 4, collisionBox: { x: 1, y: 1, width: 9, height: 9 } };

function importIntoSprite({ frameIndex, length = 32, spriteFields }) {
  const project = buildProject({ sprites: [buildSprite({ animFps: 5, ...GEOMETRY })] });
  const images = [{ fileUri: 'media/new.png', width: length, height: length }];
  const target = { type: 'sprites', id: 'sprite1', frameIndex };
  return applyImportedImages(project, target, { name: 'new', images, spriteFields }).sprites[0];
}

describe('applyImportedImages', () => {
  it('keeps the rate of a sprite to which an animation is appended', () => {
    expect(importIntoSprite({ spriteFields: { animFps: 20 } }).animFps).toBe(5);
  });

  it('takes the rate of an animation that replaces the only frame', () => {
    expect(importIntoSprite({ frameIndex: 0, spriteFields: { animFps: 20 } }).animFps).toBe(20);
  });

  it('keeps the origin and collision box when the only frame keeps its size', () => {
    expect(importIntoSprite({ frameIndex: 0 })).toMatchObject(GEOMETRY);
  });

  it('resets the origin and collision box when the only frame changes its size', () => {
    const { originX, originY, collisionBox } = importIntoSprite({ frameIndex: 0, length: 16 });

    expect([originX, originY, collisionBox]).toEqual([8, 8, undefined]);
  });

  it('changes only the file of a background whose picture is replaced', () => {
    const background = buildBackground({ tile: true, hSpeed: 2 });
    const images = [{ fileUri: 'media/new.png', width: 8, height: 8 }];

    const { backgrounds } = applyImportedImages(
      buildProject({ backgrounds: [background] }),
      { type: 'backgrounds', id: background.id },
      { name: 'new', images },
    );

    expect(backgrounds).toEqual([{ ...background, fileUri: 'media/new.png' }]);
  });
});
