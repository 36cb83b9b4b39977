import {
  countOverlapsAt,
  findOverlaps,
  findOverlapsAt,
  isOverlappingAt,
} from '../../collisions/queries';
import type { Game } from '../../Game';
import { type Box, getBoundsDistance } from '../../geometry/Box';
import { listPathBounds } from '../../geometry/listPathBounds';
import {
  createPointBox,
  createRectangleBox,
  doesEllipseOverlapBox,
  doesLineOverlapBox,
} from '../../geometry/shapes';
import { ALL_INSTANCES, NO_INSTANCE } from '../../handles';
import { findNearestBox } from '../../instances/findNearest';
import { compareCreationOrder, type Instance } from '../../instances/Instance';
import { destroyInstance } from '../../instances/lifecycle';
import { type Builtin, defineFunction } from '../definition';
import { CORNERS, NOT_ME, OBJECT, POINT } from './parameters';

/** What `distance_to_object` returns in classic GML when there is no instance. */
const NO_DISTANCE = 1_000_000;

/** Collisions always use boxes, so `precise` has no effect. */
const SHAPE_QUERY = [OBJECT, { name: 'precise', type: 'boolean' }, NOT_ME] as const;

/** Returns the id of the oldest of `instances` whose box passes `isMatch`, or `NO_INSTANCE`. */
function getOldestId(instances: readonly Instance[], isMatch?: (box: Box) => boolean): number {
  let oldestId = Infinity;
  for (let index = 0; index < instances.length; index++) {
    const { id, box } = instances[index];
    if (id < oldestId && (isMatch === undefined || isMatch(box))) oldestId = id;
  }
  return oldestId === Infinity ? NO_INSTANCE : oldestId;
}

function findInBox(game: Game, self: Instance, box: Box, object: number, excludesSelf = false) {
  return findOverlaps(game.room, self, box, object, excludesSelf ? self : undefined);
}

/** The ellipse is the one that fills `bounds`. */
function findIdInEllipse(
  game: Game,
  self: Instance,
  bounds: Box,
  object: number,
  excludesSelf: boolean,
): number {
  const candidates = findInBox(game, self, bounds, object, excludesSelf);
  return getOldestId(candidates, (box) => doesEllipseOverlapBox(bounds, box));
}

function getDistanceToObject(game: Game, self: Instance, object: number): number {
  const other = findNearestBox(game.room.instances, object, self);
  return other === undefined ? NO_DISTANCE : getBoundsDistance(self.getBox(), other.getBox());
}

export const COLLISION_FUNCTIONS: readonly Builtin[] = [
  defineFunction({
    name: 'place_meeting',
    parameters: [...POINT, OBJECT],
    returns: 'boolean',
    call: isOverlappingAt,
    description: 'Whether this instance would overlap an object if it were at a position.',
    example: 'if (place_meeting(x, y + 1, wall)) vspeed = -10;',
  }),
  defineFunction({
    name: 'place_free',
    parameters: POINT,
    returns: 'boolean',
    call: (game, self, x, y) => countOverlapsAt(game.room, self, x, y, 'solid') === 0,
    description:
      'Whether this instance would overlap no solid at a position. A one-way solid counts only from above.',
    example: 'if (place_free(x + 4, y)) x += 4;',
  }),
  defineFunction({
    name: 'place_empty',
    parameters: [...POINT, { ...OBJECT, isOptional: true }],
    returns: 'boolean',
    call: (game, self, x, y, object) =>
      countOverlapsAt(game.room, self, x, y, object ?? ALL_INSTANCES) === 0,
    description: 'Whether this instance would overlap no other instance at a position.',
    example: 'if (place_empty(x + 32, y)) x += 32;',
  }),
  defineFunction({
    name: 'instance_place',
    parameters: [...POINT, OBJECT],
    returns: 'number',
    call: (game, self, x, y, object) => getOldestId(findOverlapsAt(game.room, self, x, y, object)),
    description: 'Returns the instance that this one would overlap at a position, or noone.',
    example: 'with (instance_place(x, y, coin)) instance_destroy();',
  }),
  defineFunction({
    name: 'position_meeting',
    parameters: [...POINT, OBJECT],
    returns: 'boolean',
    call: (game, self, x, y, object) =>
      findInBox(game, self, createPointBox(x, y), object).length > 0,
    description: 'Whether an instance of an object covers a point.',
    example: 'if (position_meeting(mouse_x, mouse_y, id)) image_blend = c_yellow;',
  }),
  defineFunction({
    name: 'position_empty',
    parameters: POINT,
    returns: 'boolean',
    call: (game, self, x, y) =>
      findInBox(game, self, createPointBox(x, y), ALL_INSTANCES).length === 0,
    description: 'Whether no instance covers a point.',
    example: 'if (position_empty(200, 100)) instance_create(200, 100, coin);',
  }),
  defineFunction({
    name: 'instance_position',
    parameters: [...POINT, OBJECT],
    returns: 'number',
    call: (game, self, x, y, object) =>
      getOldestId(findInBox(game, self, createPointBox(x, y), object)),
    description: 'Returns the instance of an object that covers a point, or noone.',
    example: 'target = instance_position(mouse_x, mouse_y, enemy);',
  }),
  defineFunction({
    name: 'position_destroy',
    parameters: POINT,
    returns: 'void',
    call(game, self, x, y) {
      const instances = findInBox(game, self, createPointBox(x, y), ALL_INSTANCES);
      for (const instance of instances.sort(compareCreationOrder)) destroyInstance(game, instance);
    },
    description: 'Destroys every instance that covers a point.',
    example: 'position_destroy(x + 48, y);',
  }),
  defineFunction({
    name: 'collision_point',
    parameters: [...POINT, ...SHAPE_QUERY],
    returns: 'number',
    call: (game, self, x, y, object, _isPrecise, excludesSelf) =>
      getOldestId(findInBox(game, self, createPointBox(x, y), object, excludesSelf)),
    description:
      'Returns an instance of an object at a point, or noone. With notme, this instance does not count. Collisions always use boxes, whatever precise is.',
    example: 'hit = collision_point(x + 40, y, wall, false, true);',
  }),
  defineFunction({
    name: 'collision_rectangle',
    parameters: [...CORNERS, ...SHAPE_QUERY],
    returns: 'number',
    call: (game, self, x1, y1, x2, y2, object, _isPrecise, excludesSelf) =>
      getOldestId(findInBox(game, self, createRectangleBox(x1, y1, x2, y2), object, excludesSelf)),
    description: 'Returns an instance of an object that overlaps a rectangle, or noone.',
    example: 'hit = collision_rectangle(x, y - 16, x + 48, y + 16, enemy, false, true);',
  }),
  defineFunction({
    name: 'collision_circle',
    parameters: [...POINT, { name: 'radius', type: 'number' }, ...SHAPE_QUERY],
    returns: 'number',
    call(game, self, x, y, radius, object, _isPrecise, excludesSelf) {
      const bounds = createRectangleBox(x - radius, y - radius, x + radius, y + radius);
      return findIdInEllipse(game, self, bounds, object, excludesSelf);
    },
    description: 'Returns an instance of an object that overlaps a circle, or noone.',
    example: 'if (collision_circle(x, y, 64, enemy, false, true)) image_blend = c_red;',
  }),
  defineFunction({
    name: 'collision_ellipse',
    parameters: [...CORNERS, ...SHAPE_QUERY],
    returns: 'number',
    call: (game, self, x1, y1, x2, y2, object, _isPrecise, excludesSelf) =>
      findIdInEllipse(game, self, createRectangleBox(x1, y1, x2, y2), object, excludesSelf),
    description:
      'Returns an instance of an object that overlaps the ellipse in a rectangle, or noone.',
    example: 'hit = collision_ellipse(x - 64, y - 32, x + 64, y + 32, enemy, false, true);',
  }),
  defineFunction({
    name: 'collision_line',
    parameters: [...CORNERS, ...SHAPE_QUERY],
    returns: 'number',
    call(game, self, x1, y1, x2, y2, object, _isPrecise, excludesSelf) {
      const start = createPointBox(x1, y1);
      const candidates = listPathBounds(start, x2 - x1, y2 - y1).flatMap(
        ({ left, top, right, bottom }) =>
          findInBox(game, self, createRectangleBox(left, top, right, bottom), object, excludesSelf),
      );
      return getOldestId(candidates, (box) => doesLineOverlapBox(start, x2 - x1, y2 - y1, box));
    },
    description: 'Returns an instance of an object that a line crosses, or noone.',
    example: 'can_see = !collision_line(x, y, enemy.x, enemy.y, wall, false, true);',
  }),
  defineFunction({
    name: 'distance_to_point',
    parameters: POINT,
    returns: 'number',
    call: (_game, self, x, y) =>
      getBoundsDistance(self.getBox(), { left: x, top: y, right: x, bottom: y }),
    description: 'Returns the distance from the edge of this instance’s collision box to a point.',
    example: 'if (distance_to_point(mouse_x, mouse_y) < 4) speed = 0;',
  }),
  defineFunction({
    name: 'distance_to_object',
    parameters: [OBJECT],
    returns: 'number',
    call: getDistanceToObject,
    description:
      'Returns the gap between this instance and the nearest one of an object, or 1000000 if there is none.',
    example: 'if (distance_to_object(enemy) < 100) image_blend = c_red;',
  }),
];
