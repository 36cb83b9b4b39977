import type { Point } from '@spritefold/core';

export interface PadKey {
  keyCode: number;
  /** A unit vector, for a key that is drawn as an arrow. */
  direction?: Point;
}

export type DirectionKey = Required<PadKey>;

export interface PadKeys {
  /** For the left thumb. */
  directionKeys: DirectionKey[];
  /** For the right thumb. */
  actionKeys: PadKey[];
}

function createDirectionKeys(
  left: number,
  right: number,
  up: number,
  down: number,
): DirectionKey[] {
  return [
    { keyCode: left, direction: { x: -1, y: 0 } },
    { keyCode: right, direction: { x: 1, y: 0 } },
    { keyCode: up, direction: { x: 0, y: -1 } },
    { keyCode: down, direction: { x: 0, y: 1 } },
  ];
}

const ARROW_KEYS = createDirectionKeys(37, 39, 38, 40);
const WASD_KEYS = createDirectionKeys(65, 68, 87, 83);

/** Returns those of `keys` whose opposite direction is among them too. */
function filterOpposedKeys(keys: DirectionKey[]): DirectionKey[] {
  return keys.filter(({ direction: { x, y } }) =>
    keys.some(({ direction }) => direction.x === -x && direction.y === -y),
  );
}

/**
 * Assigns each used key to a thumb. W, A, S and D are directions in a game without arrow keys. An
 * arrow without its opposite, such as Up to jump, goes to the right thumb.
 */
export function groupPadKeys(usedKeyCodes: readonly number[]): PadKeys {
  const isUsed = (key: PadKey) => usedKeyCodes.includes(key.keyCode);
  const wasdKeys = WASD_KEYS.filter(isUsed);
  const usesWasd = !ARROW_KEYS.some(isUsed) && filterOpposedKeys(wasdKeys).length > 0;
  const arrowKeys = usesWasd ? wasdKeys : ARROW_KEYS.filter(isUsed);

  const directionKeys = filterOpposedKeys(arrowKeys);
  const actionKeys = usedKeyCodes
    .filter((keyCode) => !directionKeys.some((key) => key.keyCode === keyCode))
    .map((keyCode) => arrowKeys.find((key) => key.keyCode === keyCode) ?? { keyCode });
  return { directionKeys, actionKeys };
}
