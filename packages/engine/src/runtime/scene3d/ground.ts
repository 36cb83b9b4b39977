import { type Color, getBlue, getGreen, getRed, NO_TEXTURE, packColor, WHITE } from '../drawList';
import { FLOOR_MESH } from './geometry/meshes';
import { type Box, createShape, type TexelRange, UNTEXTURED_RANGE } from './geometry/shape';
import { Primitive } from './Primitive';
import type { SceneRoom } from './sceneInputs';

const MIN_TILE_SIZE = 32;
const MAX_TILES_PER_SIDE = 20;

function createFloor(box: Box, texels: TexelRange, textureIndex: number, color: Color): Primitive {
  return new Primitive(createShape(FLOOR_MESH, box, texels), {
    textureIndex,
    color,
    alpha: 1,
    isLit: true,
    isFogged: true,
    cullsBackFaces: false,
    owner: undefined,
  });
}

/** Returns `color` mixed by `amount` with black if it is light, and with white if it is dark. */
function getContrastingShade(color: Color, amount: number): Color {
  const channels = [getRed(color), getGreen(color), getBlue(color)];
  const target = Math.max(...channels) > 127 ? 0 : 255;
  const [red, green, blue] = channels.map((value) => Math.round(value + (target - value) * amount));
  return packColor(red, green, blue);
}

/**
 * Returns the floors that cover the room, in drawing order: its background, or else a checkerboard,
 * which shows distance and movement as a plain colour would not.
 */
export function createGround({ width, height, backgroundColor, ground }: SceneRoom): Primitive[] {
  const roomBox = { x1: 0, y1: 0, z1: 0, x2: width, y2: height, z2: 0 };
  if (ground) {
    const size = ground.isTiled ? { width, height } : ground.texture;
    const texels = { u1: 0, v1: 0, u2: size.width, v2: size.height };
    return [createFloor(roomBox, texels, ground.texture.index, WHITE)];
  }

  const baseColor = getContrastingShade(backgroundColor, 0.2);
  const tileColor = getContrastingShade(backgroundColor, 0.26);
  const floors = [createFloor(roomBox, UNTEXTURED_RANGE, NO_TEXTURE, baseColor)];
  let tileSize = MIN_TILE_SIZE;
  while (tileSize * MAX_TILES_PER_SIDE < Math.max(width, height)) tileSize *= 2;
  for (let y1 = 0; y1 < height; y1 += tileSize) {
    for (let x1 = y1 % (2 * tileSize); x1 < width; x1 += 2 * tileSize) {
      const x2 = Math.min(x1 + tileSize, width);
      const y2 = Math.min(y1 + tileSize, height);
      floors.push(
        createFloor({ ...roomBox, x1, y1, x2, y2 }, UNTEXTURED_RANGE, NO_TEXTURE, tileColor),
      );
    }
  }
  return floors;
}
