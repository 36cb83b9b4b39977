import { getSpriteSize, type Point, type Size, type Sprite } from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';

import type { IconName } from '../shared';

type Origin = Pick<Sprite, 'originX' | 'originY'>;

/** `x` and `y` are fractions of the sprite's size. */
interface OriginPreset extends Point {
  label: string;
  icon: IconName;
}

/** Row by row. */
export const ORIGIN_PRESETS: readonly OriginPreset[] = [
  { label: 'Top left', icon: 'arrow-top-left', x: 0, y: 0 },
  { label: 'Top', icon: 'arrow-up', x: 0.5, y: 0 },
  { label: 'Top right', icon: 'arrow-top-right', x: 1, y: 0 },
  { label: 'Left', icon: 'arrow-left', x: 0, y: 0.5 },
  { label: 'Centre', icon: 'crosshairs-gps', x: 0.5, y: 0.5 },
  { label: 'Right', icon: 'arrow-right', x: 1, y: 0.5 },
  { label: 'Bottom left', icon: 'arrow-bottom-left', x: 0, y: 1 },
  { label: 'Bottom', icon: 'arrow-down', x: 0.5, y: 1 },
  { label: 'Bottom right', icon: 'arrow-bottom-right', x: 1, y: 1 },
];

export function getPresetOrigin(sprite: Sprite, { x, y }: OriginPreset): Origin {
  const { width, height } = getSpriteSize(sprite);
  return { originX: Math.floor(width * x), originY: Math.floor(height * y) };
}

export function findOriginPreset(sprite: Sprite): OriginPreset | undefined {
  return ORIGIN_PRESETS.find((preset) => {
    const { originX, originY } = getPresetOrigin(sprite, preset);
    return originX === sprite.originX && originY === sprite.originY;
  });
}

/** Returns the origin nearest to `point` inside a sprite of `size`. */
export function getOriginAt({ width, height }: Size, { x, y }: Point): Origin {
  return { originX: clampNumber(x, 0, width), originY: clampNumber(y, 0, height) };
}
