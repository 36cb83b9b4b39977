import type { GameDefinition } from '@spritefold/engine/runtime';

/** The ids of the elements that `createGamePage` writes and the player reads. */
export const ELEMENT_IDS = {
  canvas: 'game',
  panel: 'panel',
  gameJson: 'game-json',
};

/** The class of the elements that hold a media URL each, in the order of `listPageMediaUris`. */
export const MEDIA_URL_CLASS = 'media-url';

export function listPageMediaUris({ textureUris, sounds }: GameDefinition): string[] {
  return [...new Set([...textureUris, ...sounds.map((sound) => sound.fileUri)])];
}
