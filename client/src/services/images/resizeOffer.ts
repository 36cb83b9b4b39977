import {
  findResource,
  getSpriteSize,
  MAX_IMAGE_SIZE,
  type Project,
  scaleSize,
  type Size,
} from '@spritefold/core';

import type { ImageSource } from './ImageInspector';
import { countRetainedFrames, type ImageTarget } from './imageTarget';

/** Three cells of the default grid. */
const SPRITE_LENGTH = 96;
/** About the pixels along a phone's screen. */
const BACKGROUND_LENGTH = 2048;

export interface ResizeOffer {
  type: ImageTarget['type'];
  /** The largest of the picked images. */
  source: ImageSource;
  reducedSize: Size;
  /** False if `source` exceeds `MAX_IMAGE_SIZE`. */
  canKeepOriginal: boolean;
}

function getLongerSide({ width, height }: Size): number {
  return Math.max(width, height);
}

/** Returns the longer side that suits an image of `size` in `target`. */
function getSuitableLength(project: Project, target: ImageTarget, size: Size): number {
  if (target.type === 'backgrounds') return BACKGROUND_LENGTH;
  const room = findResource(project, 'rooms', project.settings.firstRoomId) ?? project.rooms[0];
  if (size.width <= room.width && size.height <= room.height) return MAX_IMAGE_SIZE;

  const sprite = findResource(project, 'sprites', target.id);
  const spriteLength = sprite ? getLongerSide(getSpriteSize(sprite)) : 0;
  const joinsOtherFrames = countRetainedFrames(project, target) > 0;
  return joinsOtherFrames ? spriteLength : Math.max(spriteLength, SPRITE_LENGTH);
}

/** Returns undefined if `sources`, of which there is at least one, suit `target` as they are. */
export function findResizeOffer(
  project: Project,
  target: ImageTarget,
  sources: readonly ImageSource[],
): ResizeOffer | undefined {
  const source = sources.reduce((largest, candidate) =>
    getLongerSide(candidate) > getLongerSide(largest) ? candidate : largest,
  );
  const length = getLongerSide(source);
  const scale = getSuitableLength(project, target, source) / length;
  if (scale >= 1) return undefined;
  return {
    type: target.type,
    source,
    reducedSize: scaleSize(source, scale),
    canKeepOriginal: length <= MAX_IMAGE_SIZE,
  };
}

/** Large images share one scale, which keeps an animation in proportion. Small ones are kept. */
export function getReducedSize(size: Size, { source, reducedSize }: ResizeOffer): Size {
  const maxLength = getLongerSide(reducedSize);
  return scaleSize(size, getLongerSide(size) > maxLength ? maxLength / getLongerSide(source) : 1);
}
