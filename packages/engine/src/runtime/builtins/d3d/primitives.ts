import { packColor, WHITE } from '../../drawList';
import type { Game } from '../../Game';
import { NO_RESOURCE } from '../../handles';
import type { Instance } from '../../instances/Instance';
import { BLOCK_MESH, FLOOR_MESH, WALL_MESH } from '../../scene3d/geometry/meshes';
import { getRoundMesh } from '../../scene3d/geometry/roundMeshes';
import { sortCorners } from '../../scene3d/geometry/shape';
import type { Appearance } from '../../scene3d/sceneInputs';
import { type Builtin, declareNumbers, defineFunction } from '../definition';
import { getSceneForDrawing } from './getScene3d';
import { findTexture } from './textures';

/** Replaces the initial drawing colour, black, which would show no shading. */
const DEFAULT_COLOR = packColor(240, 160, 80);

const DEFAULT_STEP_COUNT = 24;
const DEFAULT_ELLIPSOID_STEP_COUNT = 16;

// Outside this range, single-precision texel coordinates are useless to a back end.
const MIN_REPEAT = 0.001;
const MAX_REPEAT = 10_000;

const TEXTURE = { name: 'texture', type: 'background', isOptional: true } as const;
const STEPS = { name: 'steps', type: 'number', isOptional: true } as const;
const CLOSED = { name: 'closed', type: 'boolean', isOptional: true } as const;
const SHAPE_PARAMETERS = [
  ...declareNumbers('x1', 'y1', 'z1', 'x2', 'y2', 'z2'),
  TEXTURE,
  { name: 'hrepeat', type: 'number', isOptional: true },
  { name: 'vrepeat', type: 'number', isOptional: true },
] as const;

/** Keeps the sign, since a negative repeat mirrors the texture. */
function clampRepeat(repeat: number): number {
  if (repeat < 0) return -clampRepeat(-repeat);
  if (repeat < MIN_REPEAT) return MIN_REPEAT;
  return repeat > MAX_REPEAT ? MAX_REPEAT : repeat;
}

/** The drawing colour does not tint a texture, so setting it for text never darkens the walls. */
function getAppearance(
  game: Game,
  owner: Instance,
  textureHandle = NO_RESOURCE,
  horizontalRepeat = 1,
  verticalRepeat = 1,
): Appearance {
  const { color, isColorSet, alpha } = game.painter;
  const texture = findTexture(game, textureHandle);
  const plainColor = isColorSet ? color : DEFAULT_COLOR;
  return {
    texture,
    horizontalRepeat: clampRepeat(horizontalRepeat),
    verticalRepeat: clampRepeat(verticalRepeat),
    color: texture ? WHITE : plainColor,
    alpha,
    owner,
  };
}

function defineCappedShapeFunction(
  shape: 'cylinder' | 'cone',
  documentation: { description: string; example: string },
): Builtin {
  return defineFunction({
    name: `d3d_draw_${shape}`,
    parameters: [...SHAPE_PARAMETERS, CLOSED, STEPS],
    returns: 'void',
    ...documentation,
    call: (game, self, x1, y1, z1, x2, y2, z2, texture, hRepeat, vRepeat, ...meshValues) => {
      const [isClosed = true, stepCount = DEFAULT_STEP_COUNT] = meshValues;
      const box = sortCorners({ x1, y1, z1, x2, y2, z2 });
      getSceneForDrawing(game).addPrimitive(
        getRoundMesh({ shape, stepCount, isClosed }),
        shape === 'cone' ? { ...box, z1, z2 } : box,
        getAppearance(game, self, texture, hRepeat, vRepeat),
      );
    },
  });
}

export const PRIMITIVE_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'd3d_draw_block',
    parameters: SHAPE_PARAMETERS,
    returns: 'void',
    description:
      'Draws a block between two opposite corners. The texture is a background, or -1 for the drawing colour, and repeats hrepeat × vrepeat times on each face.',
    example: 'd3d_draw_block(x - 16, y - 16, 0, x + 16, y + 16, 32, sky, 1, 1);',
    call: (game, self, x1, y1, z1, x2, y2, z2, texture, hRepeat, vRepeat) =>
      getSceneForDrawing(game).addPrimitive(
        BLOCK_MESH,
        sortCorners({ x1, y1, z1, x2, y2, z2 }),
        getAppearance(game, self, texture, hRepeat, vRepeat),
      ),
  }),
  defineFunction({
    name: 'd3d_draw_floor',
    parameters: SHAPE_PARAMETERS,
    returns: 'void',
    description:
      'Draws a floor or ceiling. It has height z1 at x1 and z2 at x2, so two heights make a ramp.',
    example: 'd3d_draw_floor(0, 0, 0, room_width, room_height, 0, sky, 8, 8);',
    call: (game, self, x1, y1, z1, x2, y2, z2, texture, hRepeat, vRepeat) =>
      getSceneForDrawing(game).addPrimitive(
        FLOOR_MESH,
        { x1, y1, z1, x2, y2, z2 },
        getAppearance(game, self, texture, hRepeat, vRepeat),
      ),
  }),
  defineFunction({
    name: 'd3d_draw_wall',
    parameters: SHAPE_PARAMETERS,
    returns: 'void',
    description: 'Draws a thin upright wall from x1, y1 to x2, y2, between the heights z1 and z2.',
    example: 'd3d_draw_wall(0, 0, 0, 128, 64, 48, sky, 3, 1);',
    call: (game, self, x1, y1, z1, x2, y2, z2, texture, hRepeat, vRepeat) =>
      getSceneForDrawing(game).addPrimitive(
        WALL_MESH,
        { x1, y1, z1: Math.min(z1, z2), x2, y2, z2: Math.max(z1, z2) },
        getAppearance(game, self, texture, hRepeat, vRepeat),
      ),
  }),
  defineCappedShapeFunction('cylinder', {
    description:
      'Draws an upright cylinder that fills the box between two corners. With closed set to false it is a tube; steps is its number of sides.',
    example: 'd3d_draw_cylinder(x - 16, y - 16, 0, x + 16, y + 16, 64, sky, 2, 1, true, 12);',
  }),
  defineCappedShapeFunction('cone', {
    description:
      'Draws a cone with its base at height z1 and its tip at z2. With 4 steps it is a pyramid.',
    example: 'd3d_draw_cone(x - 16, y - 16, 0, x + 16, y + 16, 48);',
  }),
  defineFunction({
    name: 'd3d_draw_ellipsoid',
    parameters: [...SHAPE_PARAMETERS, STEPS],
    returns: 'void',
    description:
      'Draws a ball that fills the box between two corners. More steps make it rounder, and slower to draw.',
    example: 'd3d_draw_ellipsoid(x - 16, y - 16, 0, x + 16, y + 16, 32);',
    call: (
      game,
      self,
      x1,
      y1,
      z1,
      x2,
      y2,
      z2,
      texture,
      hRepeat,
      vRepeat,
      stepCount = DEFAULT_ELLIPSOID_STEP_COUNT,
    ) => {
      const scene = getSceneForDrawing(game);
      const appearance = getAppearance(game, self, texture, hRepeat, vRepeat);
      const splitsTrapezoids = appearance.texture !== undefined;
      const mesh = getRoundMesh({
        shape: 'ellipsoid',
        stepCount,
        isClosed: true,
        splitsTrapezoids,
      });
      scene.addPrimitive(mesh, sortCorners({ x1, y1, z1, x2, y2, z2 }), appearance);
    },
  }),
  defineFunction({
    name: 'd3d_draw_billboard',
    parameters: [...declareNumbers('x', 'y', 'z', 'width', 'height'), TEXTURE],
    returns: 'void',
    description: 'Draws a flat picture that stands on x, y, z and always faces the camera.',
    example: 'd3d_draw_billboard(x, y, 0, 32, 48, sprite_get_texture(hero, 0));',
    call: (game, self, x, y, z, width, height, texture) =>
      getSceneForDrawing(game).addBillboard(
        { x, y, z, width, height },
        getAppearance(game, self, texture),
      ),
  }),
];
