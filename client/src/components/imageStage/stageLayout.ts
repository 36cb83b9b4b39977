import type { Point, Rectangle, Size } from '@spritefold/core';

/** Maps an image's pixels to a stage's points. `x, y` is the image's top-left corner. */
export interface StageLayout extends Point {
  scale: number;
  stageSize: Size;
}

/** Centres the image. From 2× up the scale is whole, so that all pixels have the same size. */
export function getStageLayout(imageSize: Size, stageSize: Size, padding: number): StageLayout {
  const exactScale = Math.min(
    Math.max(1, stageSize.width - 2 * padding) / imageSize.width,
    Math.max(1, stageSize.height - 2 * padding) / imageSize.height,
  );
  const scale = exactScale >= 2 ? Math.floor(exactScale) : exactScale;
  return {
    x: Math.round((stageSize.width - imageSize.width * scale) / 2),
    y: Math.round((stageSize.height - imageSize.height * scale) / 2),
    scale,
    stageSize,
  };
}

export function convertToStage({ x, y, scale }: StageLayout, region: Rectangle): Rectangle {
  return {
    x: x + region.x * scale,
    y: y + region.y * scale,
    width: region.width * scale,
    height: region.height * scale,
  };
}
