import {
  addFrames,
  addResource,
  createSpriteFromImages,
  findResource,
  type FrameImage,
  getUniqueResourceName,
  type Project,
  replaceFrame,
} from '@spritefold/core';

/** Replaces a frame. Appends it if `frameIndex` is past the end, and adds a missing sprite. */
export function setFrameImage(
  project: Project,
  spriteId: string,
  frameIndex: number,
  image: FrameImage,
): Project {
  const sprite = findResource(project, 'sprites', spriteId);
  if (!sprite) {
    const newSprite = createSpriteFromImages(getUniqueResourceName(project, 'sprites'), [image]);
    return addResource(project, 'sprites', { ...newSprite, id: spriteId });
  }
  return frameIndex < sprite.frames.length
    ? replaceFrame(project, spriteId, frameIndex, [image])
    : addFrames(project, spriteId, [image]);
}
