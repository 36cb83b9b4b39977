import type { ResourceType } from '@spritefold/core';
import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../../theme';

/** A tile with no `pictureWidth` shows an icon and its name side by side. */
interface TileSize {
  height: number;
  pictureWidth?: number;
}

const PHONE_TILE_SIZES: Record<ResourceType, TileSize> = {
  rooms: { height: 98, pictureWidth: 178 },
  objects: { height: 76, pictureWidth: 76 },
  sprites: { height: 76, pictureWidth: 76 },
  backgrounds: { height: 76, pictureWidth: 122 },
  sounds: { height: 48 },
  scripts: { height: 48 },
};

const TABLET_TILE_SIZES: Record<ResourceType, TileSize> = {
  rooms: { height: 152, pictureWidth: 276 },
  objects: { height: 108, pictureWidth: 108 },
  sprites: { height: 108, pictureWidth: 108 },
  backgrounds: { height: 108, pictureWidth: 174 },
  sounds: { height: 56 },
  scripts: { height: 56 },
};

export function useTileSize(type: ResourceType): TileSize {
  const isTablet = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  return (isTablet ? TABLET_TILE_SIZES : PHONE_TILE_SIZES)[type];
}
