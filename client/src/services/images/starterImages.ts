import type { AssetModule, StarterBackground, StarterSprite } from '@spritefold/content/starter';
import type { FrameImage } from '@spritefold/core';

import type { ImportedImages } from './imageTarget';
import type { MediaBatch } from './MediaBatch';

export type StarterImage = StarterSprite | StarterBackground;

async function storeSprite(sprite: StarterSprite, batch: MediaBatch): Promise<ImportedImages> {
  const { name, width, height, originX, originY, collisionBox, animFps } = sprite;
  // Several frames may share an asset.
  const urisByAsset = new Map<AssetModule, string>();
  const images: FrameImage[] = [];
  for (const asset of sprite.frames) {
    const fileUri = urisByAsset.get(asset) ?? (await batch.addBundledAsset(asset, 'png'));
    urisByAsset.set(asset, fileUri);
    images.push({ fileUri, width, height });
  }

  const spriteFields: ImportedImages['spriteFields'] = { originX, originY };
  // A single frame keeps the default rate, so that it plays once the creator adds frames.
  if (images.length > 1) spriteFields.animFps = animFps;
  if (collisionBox.width < width || collisionBox.height < height) {
    spriteFields.collisionBox = collisionBox;
  }
  return { name, images, spriteFields };
}

async function storeBackground(
  { name, image, width, height, tile, category }: StarterBackground,
  batch: MediaBatch,
): Promise<ImportedImages> {
  return {
    name,
    images: [{ fileUri: await batch.addBundledAsset(image, 'png'), width, height }],
    backgroundFields: { tile, fitsHeight: category === 'scenes' },
  };
}

export function storeStarterImage(
  starter: StarterImage,
  batch: MediaBatch,
): Promise<ImportedImages> {
  return 'frames' in starter ? storeSprite(starter, batch) : storeBackground(starter, batch);
}
