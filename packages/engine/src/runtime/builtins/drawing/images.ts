import {
  createPlacement,
  drawImage,
  drawImagePart,
  drawStretchedImage,
  drawTiledImage,
  type Image,
} from '../../drawing/images';
import type { Painter } from '../../drawing/Painter';
import { addInstanceToScene, drawInstanceSprite } from '../../drawing/sprites';
import { WHITE } from '../../drawList';
import type { Game } from '../../Game';
import type { Instance } from '../../instances/Instance';
import { getFrame } from '../../Resources';
import { type Builtin, type BuiltinFunction, declareNumbers, defineFunction } from '../definition';
import { ALPHA, BACKGROUND, COLOR, POINT, SPRITE } from '../game/parameters';

/** A way of drawing an image, which exists both as `draw_sprite…` and as `draw_background…`. */
interface ImageOperation {
  readonly suffix: string;
  /** The parameters that follow those which select the image. All are numeric. */
  readonly parameters: BuiltinFunction['parameters'];
  readonly draw: (painter: Painter, image: Image | undefined, values: number[]) => void;
  readonly describe: (noun: string) => string;
  readonly exampleArguments: string;
}

const SCALE = declareNumbers('xscale', 'yscale');
const SIZE = declareNumbers('width', 'height');
const PART = declareNumbers('left', 'top', 'width', 'height');

const IMAGE_OPERATIONS: readonly ImageOperation[] = [
  {
    suffix: '',
    parameters: POINT,
    draw: (painter, image, [x, y]) =>
      drawImage(painter, image, createPlacement(x, y, 1, 1, 0, WHITE, painter.alpha)),
    describe: (noun) => `Draws a ${noun} at a position.`,
    exampleArguments: 'x, y',
  },
  {
    suffix: '_ext',
    parameters: [...POINT, ...SCALE, ...declareNumbers('angle'), COLOR, ALPHA],
    draw: (painter, image, [x, y, scaleX, scaleY, angle, color, alpha]) =>
      drawImage(painter, image, createPlacement(x, y, scaleX, scaleY, angle, color, alpha)),
    describe: (noun) => `Draws a ${noun} scaled, turned, tinted and see-through.`,
    exampleArguments: 'x, y, 2, 2, 45, c_white, 0.5',
  },
  {
    suffix: '_stretched',
    parameters: [...POINT, ...SIZE],
    draw: (painter, image, [x, y, width, height]) =>
      drawStretchedImage(painter, image, { x, y, width, height }, WHITE, painter.alpha),
    describe: (noun) => `Stretches a ${noun} over a rectangle.`,
    exampleArguments: '10, 10, 128, 64',
  },
  {
    suffix: '_stretched_ext',
    parameters: [...POINT, ...SIZE, COLOR, ALPHA],
    draw: (painter, image, [x, y, width, height, color, alpha]) =>
      drawStretchedImage(painter, image, { x, y, width, height }, color, alpha),
    describe: (noun) => `Stretches a ${noun} over a rectangle, tinted and see-through.`,
    exampleArguments: '10, 10, 128, 64, c_red, 0.5',
  },
  {
    suffix: '_part',
    parameters: [...PART, ...POINT],
    draw: (painter, image, [left, top, width, height, x, y]) =>
      drawImagePart(
        painter,
        image,
        { x: left, y: top, width, height },
        createPlacement(x, y, 1, 1, 0, WHITE, painter.alpha),
      ),
    describe: (noun) =>
      `Draws a rectangle cut out of a ${noun}, with its top-left corner at a position.`,
    exampleArguments: '0, 0, 16, 16, x, y',
  },
  {
    suffix: '_part_ext',
    parameters: [...PART, ...POINT, ...SCALE, COLOR, ALPHA],
    draw: (painter, image, [left, top, width, height, x, y, scaleX, scaleY, color, alpha]) =>
      drawImagePart(
        painter,
        image,
        { x: left, y: top, width, height },
        createPlacement(x, y, scaleX, scaleY, 0, color, alpha),
      ),
    describe: (noun) => `Draws a rectangle cut out of a ${noun}, scaled, tinted and see-through.`,
    exampleArguments: '0, 0, 16, 16, x, y, 2, 2, c_white, 1',
  },
  {
    suffix: '_tiled',
    parameters: POINT,
    draw: (painter, image, [x, y]) =>
      drawTiledImage(painter, image, createPlacement(x, y, 1, 1, 0, WHITE, painter.alpha)),
    describe: (noun) => `Fills the screen with copies of a ${noun}, one of them at the position.`,
    exampleArguments: '0, 0',
  },
  {
    suffix: '_tiled_ext',
    parameters: [...POINT, ...SCALE, COLOR, ALPHA],
    draw: (painter, image, [x, y, scaleX, scaleY, color, alpha]) =>
      drawTiledImage(painter, image, createPlacement(x, y, scaleX, scaleY, 0, color, alpha)),
    describe: (noun) =>
      `Fills the screen with copies of a ${noun}, scaled, tinted and see-through.`,
    exampleArguments: '0, 0, 2, 2, c_white, 0.5',
  },
];

/** A negative `position` means the current frame of `self`. */
function findSpriteImage(
  game: Game,
  self: Instance,
  handle: number,
  position: number,
): Image | undefined {
  const sprite = game.resources.findSprite(handle);
  if (sprite === undefined) return undefined;
  const frame = getFrame(sprite, position < 0 ? self.animation.getPosition() : position);
  return { frame, originX: sprite.originX, originY: sprite.originY };
}

function defineSpriteFunction({
  suffix,
  parameters,
  draw,
  describe,
  exampleArguments,
}: ImageOperation): BuiltinFunction {
  return {
    kind: 'function',
    context: 'instance',
    name: `draw_sprite${suffix}`,
    parameters: [SPRITE, { name: 'frame', type: 'number' }, ...parameters],
    returns: 'void',
    call: (game: Game, self: Instance, sprite: number, position: number, ...values: number[]) =>
      draw(game.painter, findSpriteImage(game, self, sprite, position), values),
    description: `${describe('sprite')} Frame -1 is this instance’s current frame.`,
    example: `draw_sprite${suffix}(hero, 0, ${exampleArguments});`,
  };
}

function defineBackgroundFunction({
  suffix,
  parameters,
  draw,
  describe,
  exampleArguments,
}: ImageOperation): BuiltinFunction {
  return {
    kind: 'function',
    context: 'instance',
    name: `draw_background${suffix}`,
    parameters: [BACKGROUND, ...parameters],
    returns: 'void',
    call(game: Game, _self: Instance, background: number, ...values: number[]) {
      const frame = game.resources.getBackgroundFrame(background);
      draw(game.painter, { frame, originX: 0, originY: 0 }, values);
    },
    description: describe('background'),
    example: `draw_background${suffix}(sky, ${exampleArguments});`,
  };
}

export const IMAGE_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'draw_self',
    parameters: [],
    returns: 'void',
    call({ painter, room }, self) {
      const list = painter.requireTarget();
      if (room.scene3d === undefined || painter.isDrawingHud) drawInstanceSprite(list, self);
      else addInstanceToScene(room.scene3d, self);
    },
    description: 'Draws this instance as it would be drawn without a Draw event.',
    example: 'draw_self();',
  }),
  ...IMAGE_OPERATIONS.map(defineSpriteFunction),
  ...IMAGE_OPERATIONS.map(defineBackgroundFunction),
];
