import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listMediaUris, readProjectJson } from '@spritefold/core';

import { encodeSolidPng, encodeToneWav } from '../../client/test/mediaFiles';
import { REPOSITORY_DIRECTORY } from './environment';

/** Reads an unpacked project under `content/`, such as `'samples/platformer'`, as a seed. */
export function readContentProject(relativeDirectory) {
  const directory = join(REPOSITORY_DIRECTORY, 'content', relativeDirectory);
  const project = readProjectJson(readFileSync(join(directory, 'project.json')));
  const media = Object.fromEntries(
    listMediaUris(project).map((fileUri) => [fileUri, readFileSync(join(directory, fileUri))]),
  );
  return { project, media };
}

function generateMediaFile(project, fileUri) {
  const sound = project.sounds.find((candidate) => candidate.fileUri === fileUri);
  if (sound) return encodeToneWav(sound.durationMs);
  const frames = project.sprites.flatMap((sprite) => sprite.frames);
  return encodeSolidPng(frames.find((frame) => frame.fileUri === fileUri));
}

/** Returns every media file of `project` as base64, generating those that `media` leaves out. */
export function createSeedMedia(project, media = {}) {
  return Object.fromEntries(
    listMediaUris(project).map((fileUri) => [
      fileUri,
      Buffer.from(media[fileUri] ?? generateMediaFile(project, fileUri)).toString('base64'),
    ]),
  );
}
