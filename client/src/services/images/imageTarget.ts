import {
  addFrames,
  addResource,
  type Background,
  createBackground,
  createSpriteFromImages,
  findResource,
  type FrameImage,
  getUniqueResourceName,
  type Project,
  replaceFrame,
  type Sprite,
  updateResource,
} from '@spritefold/core';

/** Where imported images go. If the project has no resource with `id`, the import creates it. */
export interface ImageTarget {
  type: 'sprites' | 'backgrounds';
  id: string;
  /** The frame to replace. Without it, the images are appended. */
  frameIndex?: number;
}

export interface ImportedImages {
  /** The preferred name of a new resource. It may be any text. */
  name: string;
  images: FrameImage[];
  /** They apply only if the sprite keeps no other frames. */
  spriteFields?: Partial<Pick<Sprite, 'animFps' | 'originX' | 'originY' | 'collisionBox'>>;
  backgroundFields?: Pick<Background, 'tile' | 'fitsHeight'>;
}

/** Returns how many frames the target has besides those that an import gives it. */
export function countRetainedFrames(project: Project, { id, frameIndex }: ImageTarget): number {
  const frameCount = findResource(project, 'sprites', id)?.frames.length ?? 0;
  return frameIndex === undefined ? frameCount : frameCount - 1;
}

function applyToBackground(project: Project, id: string, imported: ImportedImages): Project {
  const fields = { fileUri: imported.images[0].fileUri, ...imported.backgroundFields };
  if (findResource(project, 'backgrounds', id)) {
    return updateResource(project, 'backgrounds', id, fields);
  }
  const name = getUniqueResourceName(project, 'backgrounds', imported.name);
  return addResource(project, 'backgrounds', createBackground({ id, name, ...fields }));
}

/** Replaces the one frame, or none, of `sprite`. A new size resets its origin and collision box. */
function replaceAllFrames(project: Project, { id, frames }: Sprite, images: FrameImage[]): Project {
  const frame = frames.at(0);
  if (images.every(({ width, height }) => width === frame?.width && height === frame.height)) {
    return replaceFrame(project, id, 0, images);
  }
  const emptiedProject = updateResource(project, 'sprites', id, {
    frames: [],
    collisionBox: undefined,
  });
  return addFrames(emptiedProject, id, images);
}

function applyToSprite(project: Project, target: ImageTarget, imported: ImportedImages): Project {
  const { id, frameIndex } = target;
  const { images, spriteFields = {} } = imported;
  const sprite = findResource(project, 'sprites', id);
  if (!sprite) {
    const name = getUniqueResourceName(project, 'sprites', imported.name);
    const newSprite = { ...createSpriteFromImages(name, images), id, ...spriteFields };
    return addResource(project, 'sprites', newSprite);
  }
  if (countRetainedFrames(project, target) > 0) {
    return frameIndex === undefined
      ? addFrames(project, id, images)
      : replaceFrame(project, id, frameIndex, images);
  }
  return updateResource(replaceAllFrames(project, sprite, images), 'sprites', id, spriteFields);
}

/** The edit that puts stored images into `target`. */
export function applyImportedImages(
  project: Project,
  target: ImageTarget,
  imported: ImportedImages,
): Project {
  return target.type === 'sprites'
    ? applyToSprite(project, target, imported)
    : applyToBackground(project, target.id, imported);
}
