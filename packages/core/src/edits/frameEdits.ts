import { createSprite, type FrameRef, getSpriteSize, type Project, type Sprite } from '../model';
import { requireResource } from '../validation/values';
import { insertItems, moveItem, requireItem } from './listEdits';
import { updateResource } from './resourceEdits';

/** A frame before it has a position in a sprite. */
export type FrameImage = Omit<FrameRef, 'order'>;

type Origin = Pick<Sprite, 'originX' | 'originY'>;

function numberFrames(images: readonly FrameImage[]): FrameRef[] {
  return images.map(({ fileUri, width, height }, order) => ({ fileUri, width, height, order }));
}

function getCenterOrigin(sprite: Sprite): Origin {
  const { width, height } = getSpriteSize(sprite);
  return { originX: Math.floor(width / 2), originY: Math.floor(height / 2) };
}

/** Returns a new sprite, for `addResource`, whose origin is the centre of `images`. */
export function createSpriteFromImages(name: string, images: readonly FrameImage[]): Sprite {
  const sprite = createSprite({ name, frames: numberFrames(images) });
  return { ...sprite, ...getCenterOrigin(sprite) };
}

/** Inserts at `index`, or at the end. A sprite's first frames put its origin at their centre. */
export function addFrames(
  project: Project,
  spriteId: string,
  images: readonly FrameImage[],
  index?: number,
): Project {
  if (images.length === 0) return project;
  const sprite = requireResource(project, 'sprites', spriteId);
  const frames = numberFrames(insertItems(sprite.frames, index ?? sprite.frames.length, images));
  const origin = sprite.frames.length === 0 ? getCenterOrigin({ ...sprite, frames }) : {};
  return updateResource(project, 'sprites', spriteId, { frames, ...origin });
}

/** Replaces one frame with any number: one redrawn image, or the cells of a sprite sheet. */
export function replaceFrame(
  project: Project,
  spriteId: string,
  index: number,
  images: readonly FrameImage[],
): Project {
  const { frames } = requireResource(project, 'sprites', spriteId);
  const replacedFrame = requireItem(frames, index);
  const newImages = frames.flatMap((frame) => (frame === replacedFrame ? images : [frame]));
  return updateResource(project, 'sprites', spriteId, { frames: numberFrames(newImages) });
}

export function removeFrame(project: Project, spriteId: string, index: number): Project {
  return replaceFrame(project, spriteId, index, []);
}

/** `toIndex` is the frame's index afterwards. */
export function moveFrame(
  project: Project,
  spriteId: string,
  fromIndex: number,
  toIndex: number,
): Project {
  const sprite = requireResource(project, 'sprites', spriteId);
  const frames = numberFrames(moveItem(sprite.frames, fromIndex, toIndex));
  return updateResource(project, 'sprites', spriteId, { frames });
}
