import type { Project } from '../model';

/** Returns the `fileUri` of every media file that `project` uses, once each. */
export function listMediaUris(project: Project): string[] {
  const frames = project.sprites.flatMap((sprite) => sprite.frames);
  const fileOwners = [...frames, ...project.backgrounds, ...project.sounds];
  return [...new Set(fileOwners.map((owner) => owner.fileUri))];
}
