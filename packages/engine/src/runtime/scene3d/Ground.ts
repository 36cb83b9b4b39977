import type { Size } from '@spritefold/core';

import { type Color, getBlue, getGreen, getRed, NO_TEXTURE, packColor, WHITE } from '../drawList';
import type { Camera } from './camera/camera';
import { cullBounds, getFullMask, OUTSIDE } from './camera/frustum';
import { FLOOR_MESH } from './geometry/meshes';
import { type Box, createShape, type TexelRange, UNTEXTURED_RANGE } from './geometry/shape';
import { createWholeFragment, type Fragment } from './ordering/fragment';
import type { VisitFragment } from './ordering/traverseTree';
import { visitUnsorted } from './ordering/visitUnsorted';
import { Primitive } from './Primitive';
import type { Texture } from './sceneInputs';

const MIN_TILE_SIZE = 32;
const MAX_TILES_PER_SIDE = 20;

function createFloor(box: Box, texels: TexelRange, textureIndex: number, color: Color): Fragment {
  const primitive = new Primitive(createShape(FLOOR_MESH, box, texels), {
    textureIndex,
    color,
    alpha: 1,
    isLit: true,
    isFogged: true,
    cullsBackFaces: false,
    owner: undefined,
  });
  return createWholeFragment(primitive);
}

/** Returns `color` mixed by `amount` with black if it is light, and with white if it is dark. */
function getContrastingShade(color: Color, amount: number): Color {
  const channels = [getRed(color), getGreen(color), getBlue(color)];
  const target = Math.max(...channels) > 127 ? 0 : 255;
  const [red, green, blue] = channels.map((value) => Math.round(value + (target - value) * amount));
  return packColor(red, green, blue);
}

/** The floor that covers a room at `z = 0`. It is seen only from above. */
export class Ground {
  isVisible = true;
  /** In drawing order. The first covers the whole room. */
  private floors: Fragment[] = [];
  private checkerboardSkyColor: Color | undefined = undefined;
  private readonly box: Box;

  constructor(private readonly size: Size) {
    this.box = { x1: 0, y1: 0, z1: 0, x2: size.width, y2: size.height, z2: 0 };
  }

  /** Covers the ground with `texture`, repeated or stretched, and scrolled by `x, y`. */
  setImage(texture: Texture, isTiled: boolean, x: number, y: number): void {
    const { width, height } = isTiled ? this.size : texture;
    const u1 = ((0 - x) * (width / this.size.width)) % texture.width;
    const v1 = ((0 - y) * (height / this.size.height)) % texture.height;
    const texels = { u1, v1, u2: u1 + width, v2: v1 + height };
    this.floors = [createFloor(this.box, texels, texture.textureIndex, WHITE)];
    this.checkerboardSkyColor = undefined;
  }

  /** Covers the ground with two shades of `skyColor`, so that camera movement is visible. */
  setCheckerboard(skyColor: Color): void {
    if (skyColor === this.checkerboardSkyColor) return;
    const { width, height } = this.size;
    const baseColor = getContrastingShade(skyColor, 0.2);
    const tileColor = getContrastingShade(skyColor, 0.26);
    let tileSize = MIN_TILE_SIZE;
    while (tileSize * MAX_TILES_PER_SIDE < Math.max(width, height)) tileSize *= 2;

    this.checkerboardSkyColor = skyColor;
    this.floors = [createFloor(this.box, UNTEXTURED_RANGE, NO_TEXTURE, baseColor)];
    for (let y1 = 0; y1 < height; y1 += tileSize) {
      for (let x1 = y1 % (2 * tileSize); x1 < width; x1 += 2 * tileSize) {
        const x2 = Math.min(x1 + tileSize, width);
        const y2 = Math.min(y1 + tileSize, height);
        const tile = { ...this.box, x1, y1, x2, y2 };
        this.floors.push(createFloor(tile, UNTEXTURED_RANGE, NO_TEXTURE, tileColor));
      }
    }
  }

  visitFloors({ eye, frustum }: Camera, visitFragment: VisitFragment): void {
    if (!this.isVisible || eye[2] <= 0 || this.floors.length === 0) return;
    const clipMask = cullBounds(frustum, this.floors[0].bounds, getFullMask(frustum));
    if (clipMask !== OUTSIDE) visitUnsorted(this.floors, frustum, visitFragment, clipMask);
  }
}
