import type { Game } from '../../Game';
import type { Instance } from '../../instances/Instance';
import { requireFinite } from '../../script/numbers';
import { declareNumbers } from '../definition';

// Parameters that many built-ins share.
export const POINT = declareNumbers('x', 'y');
export const CORNERS = declareNumbers('x1', 'y1', 'x2', 'y2');
export const OBJECT = { name: 'object', type: 'object' } as const;
export const SPRITE = { name: 'sprite', type: 'sprite' } as const;
export const BACKGROUND = { name: 'background', type: 'background' } as const;
export const COLOR = { name: 'color', type: 'color' } as const;
export const TWO_COLORS = [
  { name: 'color1', type: 'color' },
  { name: 'color2', type: 'color' },
] as const;
export const FOUR_COLORS = [
  ...TWO_COLORS,
  { name: 'color3', type: 'color' },
  { name: 'color4', type: 'color' },
] as const;
export const ALPHA = { name: 'alpha', type: 'number' } as const;
export const TEXT = { name: 'text', type: 'text' } as const;
export const NOT_ME = { name: 'notme', type: 'boolean' } as const;

/** Declares a number that generated code reads and writes as a property of the instance. */
export function declareField(field: keyof Instance, write: 'direct' | 'tracked') {
  return { type: 'number', scope: 'instance', field, write } as const;
}

/** Declares a number that is stored in `property` of a part of the game. */
export function declareGameNumber<Property extends string>(
  getOwner: (game: Game) => Record<NoInfer<Property>, number>,
  property: Property,
) {
  return {
    type: 'number',
    scope: 'game',
    get: (game: Game) => requireFinite(getOwner(game)[property]),
    set: (game: Game, _self: Instance, value: number) => (getOwner(game)[property] = value),
  } as const;
}

/** Classic GML has arrays of views and backgrounds. A room has one of each, so `[0]` is optional. */
export const ONLY_INDEX_ZERO = { length: 1 } as const;
