import type { Project } from '../model';

/** Returns the `fileUri` of every frame and background, once each. */
export function listImageUris(project: Project): string[] {
  const frames = project.sprites.flatMap((sprite) => sprite.frames);
  return [...new Set([...frames, ...project.backgrounds].map((image) => image.fileUri))];
}

/** Returns the `fileUri` of every media file that `project` uses, once each. */
export function listMediaUris(project: Project): string[] {
  return [...new Set([...listImageUris(project), ...project.sounds.map((sound) => sound.fileUri)])];
}
