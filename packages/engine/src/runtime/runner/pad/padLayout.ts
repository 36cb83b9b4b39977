import type { Point, Rectangle } from '@spritefold/core';

import { containsPoint, type GameScreen, getSafeArea } from '../screen';
import { type DirectionKey, groupPadKeys, type PadKey } from './padKeys';

const SCREEN_MARGIN = 16;
/** Lifts the buttons above the safe area's edge, where a slide would start a system gesture. */
const BOTTOM_PADDING = 10;

const ONE_AXIS_SIZES = { radius: 32, offset: 39 };
const TWO_AXIS_SIZES = { radius: 28, offset: 46 };

const ACTION_BUTTON_SIZES = [
  { maxCount: 1, radius: 38, gap: 12 },
  { maxCount: 4, radius: 32, gap: 12 },
  { maxCount: 9, radius: 26, gap: 8 },
];
const SMALLEST_ACTION_BUTTON_SIZE = { radius: 22, gap: 4 };
const PREFERRED_ROW_COUNT = 3;

interface Circle extends Point {
  radius: number;
}

export type PadButton = PadKey & Circle;

export interface PadLayout {
  directionButtons: (DirectionKey & Circle)[];
  /** The bounds of `directionButtons`; undefined when there are none. */
  directionArea?: Rectangle;
  actionButtons: PadButton[];
}

function layOutDirections(keys: DirectionKey[], area: Rectangle): Omit<PadLayout, 'actionButtons'> {
  if (keys.length === 0) return { directionButtons: [] };
  const { radius, offset } = keys.length > 2 ? TWO_AXIS_SIZES : ONE_AXIS_SIZES;
  const halfWidth = radius + offset * Math.max(...keys.map((key) => key.direction.x));
  const halfHeight = radius + offset * Math.max(...keys.map((key) => key.direction.y));
  const top = area.y + area.height - 2 * halfHeight;
  return {
    directionArea: { x: area.x, y: top, width: 2 * halfWidth, height: 2 * halfHeight },
    directionButtons: keys.map((key) => ({
      ...key,
      x: area.x + halfWidth + key.direction.x * offset,
      y: top + halfHeight + key.direction.y * offset,
      radius,
    })),
  };
}

/** Fills a grid from the bottom-right corner of `area`, skipping cells over `directionArea`. */
function layOutActions(keys: PadKey[], area: Rectangle, directionArea?: Rectangle): PadButton[] {
  const { radius, gap } =
    ACTION_BUTTON_SIZES.find(({ maxCount }) => keys.length <= maxCount) ??
    SMALLEST_ACTION_BUTTON_SIZE;
  const cellSize = 2 * radius + gap;
  const preferredColumnCount = Math.max(2, Math.ceil(keys.length / PREFERRED_ROW_COUNT));
  const maxColumnCount = Math.max(1, Math.floor((area.width + gap) / cellSize));
  const columnCount = Math.min(preferredColumnCount, maxColumnCount);

  const buttons: PadButton[] = [];
  for (let cellIndex = 0; buttons.length < keys.length; cellIndex++) {
    const x = area.x + area.width - radius - (cellIndex % columnCount) * cellSize;
    const y = area.y + area.height - radius - Math.floor(cellIndex / columnCount) * cellSize;
    const isCellTaken = directionArea && containsPoint(directionArea, { x, y }, radius + gap);
    if (!isCellTaken) buttons.push({ ...keys[buttons.length], x, y, radius });
  }
  return buttons;
}

export function layOutPad(usedKeyCodes: readonly number[], screen: GameScreen): PadLayout {
  const { directionKeys, actionKeys } = groupPadKeys(usedKeyCodes);
  const safeArea = getSafeArea(screen, SCREEN_MARGIN);
  const area = { ...safeArea, height: safeArea.height - BOTTOM_PADDING };
  const directions = layOutDirections(directionKeys, area);
  return {
    ...directions,
    actionButtons: layOutActions(actionKeys, area, directions.directionArea),
  };
}
