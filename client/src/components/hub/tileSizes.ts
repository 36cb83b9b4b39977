import type { ResourceType } from '@spritefold/core';

export const SQUARE_TILE_SIZE = 76;

/** A tile with no `pictureWidth` shows an icon and its name side by side. */
export const TILE_SIZES: Record<ResourceType, { height: number; pictureWidth?: number }> = {
  rooms: { height: 98, pictureWidth: 178 },
  objects: { height: SQUARE_TILE_SIZE, pictureWidth: SQUARE_TILE_SIZE },
  sprites: { height: SQUARE_TILE_SIZE, pictureWidth: SQUARE_TILE_SIZE },
  backgrounds: { height: SQUARE_TILE_SIZE, pictureWidth: 122 },
  sounds: { height: 48 },
  scripts: { height: 48 },
};
