import { STARTER_SPRITES } from '..';
import { readPngSize } from '../../test/mediaFiles';

const PREVIEW_SIZE = 192;

describe.each(STARTER_SPRITES)('sprite $name', (sprite) => {
  const { width, height } = sprite;

  it('declares the size of every frame', () => {
    expect(sprite.frames.map(readPngSize)).toEqual(sprite.frames.map(() => ({ width, height })));
  });

  it('has a preview enlarged to PREVIEW_SIZE on its longer side', () => {
    const scale = PREVIEW_SIZE / Math.max(width, height);

    expect(readPngSize(sprite.preview)).toEqual({ width: width * scale, height: height * scale });
  });

  it('has a collision box inside the frame', () => {
    const box = sprite.collisionBox;

    expect(box.x).toBeGreaterThanOrEqual(0);
    expect(box.y).toBeGreaterThanOrEqual(0);
    expect(box.x + box.width).toBeLessThanOrEqual(width);
    expect(box.y + box.height).toBeLessThanOrEqual(height);
  });

  it('has a positive animFps exactly when it has several frames', () => {
    expect(sprite.animFps > 0).toBe(sprite.frames.length > 1);
  });
});

// A collision box that moved when a character turns or changes sprite would overlap a nearby solid.
describe.each(['fox', 'hero'])('the %s sprites', (characterName) => {
  const sprites = STARTER_SPRITES.filter((sprite) => sprite.name.startsWith(`${characterName}_`));
  const { collisionBox, originX } = sprites[0];

  it('share one collision box', () => {
    expect(sprites.map((sprite) => sprite.collisionBox)).toEqual(sprites.map(() => collisionBox));
  });

  it('centre the collision box on originX', () => {
    expect(collisionBox.x + collisionBox.width / 2).toBe(originX);
  });
});
