import { BYTES_PER_MEGABYTE, type Project, type ProjectLocation } from '@spritefold/core';
import { getErrorMessage } from '@spritefold/engine/runtime';

import { MAX_TEXTURE_BYTES, type TextureError } from './textures';

export interface TextureProblem {
  message: string;
  location?: ProjectLocation;
}

/** Returns the user's message for `error`, and the location of its resource in `project`. */
export function describeTextureError(error: TextureError, project: Project): TextureProblem {
  if (error.code === 'textureMemoryExceeded') {
    const limit = MAX_TEXTURE_BYTES / BYTES_PER_MEGABYTE;
    return { message: getErrorMessage(error.code, { limit }) };
  }
  const sprite = project.sprites.find(({ frames }) =>
    frames.some(({ fileUri }) => fileUri === error.fileUri),
  );
  const resource = sprite ?? project.backgrounds.find(({ fileUri }) => fileUri === error.fileUri);
  if (!resource) throw new Error(`No sprite or background has fileUri ${error.fileUri}`);
  const resourceType = sprite ? 'sprites' : 'backgrounds';
  return {
    message: `A picture of “${resource.name}” is missing or damaged. Import it again.`,
    location: { kind: 'resource', resourceType, resourceId: resource.id },
  };
}
