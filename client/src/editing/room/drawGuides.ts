import type { Rectangle, Size } from '@spritefold/core';
import { clampNumber, type Color, type DrawList, FILLED, WHITE } from '@spritefold/engine';

/** A mid grey shows on both light and dark scenery. */
const GUIDE_COLOR: Color = 0x808080;
const GRID_ALPHA = 0.28;
/** In points. A denser grid would only darken the room. */
const MIN_GRID_SPACING = 8;

const SCROLL_BAR_THICKNESS = 4;
const SCROLL_BAR_MARGIN = 4;

/** Draws the grid lines that cross `area`. */
export function drawGrid(list: DrawList, area: Rectangle, gridSize: number, zoom: number): void {
  if (gridSize * zoom < MIN_GRID_SPACING) return;
  const thickness = 1 / zoom;
  for (let x = Math.ceil(area.x / gridSize) * gridSize; x < area.x + area.width; x += gridSize) {
    list.drawRectangle(x, area.y, thickness, area.height, 0, FILLED, GUIDE_COLOR, GRID_ALPHA);
  }
  for (let y = Math.ceil(area.y / gridSize) * gridSize; y < area.y + area.height; y += gridSize) {
    list.drawRectangle(area.x, y, area.width, thickness, 0, FILLED, GUIDE_COLOR, GRID_ALPHA);
  }
}

/** Outlines `box` at a constant width on screen, with a white edge that shows on any scenery. */
export function drawOutline(
  list: DrawList,
  box: Rectangle,
  color: Color,
  zoom: number,
  fillAlpha = 0,
): void {
  const { x, y, width, height } = box;
  const cornerRadius = 2 / zoom;
  if (fillAlpha > 0)
    list.drawRectangle(x, y, width, height, cornerRadius, FILLED, color, fillAlpha);
  list.drawRectangle(x, y, width, height, cornerRadius, 4 / zoom, WHITE, 0.6);
  list.drawRectangle(x, y, width, height, cornerRadius, 2 / zoom, color, 1);
}

/** Returns the start and length of a scroll bar along one axis; undefined if the room fits. */
function getScrollBarSpan(
  roomStart: number,
  roomLength: number,
  viewportLength: number,
): { start: number; length: number } | undefined {
  const startFraction = clampNumber(-roomStart / roomLength, 0, 1);
  const endFraction = clampNumber((viewportLength - roomStart) / roomLength, 0, 1);
  if (endFraction - startFraction === 1) return undefined;
  const trackLength = viewportLength - 2 * SCROLL_BAR_MARGIN;
  return {
    start: SCROLL_BAR_MARGIN + startFraction * trackLength,
    length: (endFraction - startFraction) * trackLength,
  };
}

/** Shows which part of the room is in view. `roomArea` is in the viewport's points. */
export function drawScrollBars(list: DrawList, roomArea: Rectangle, viewport: Size): void {
  function drawBar(x: number, y: number, width: number, height: number): void {
    const cornerRadius = SCROLL_BAR_THICKNESS / 2;
    list.drawRectangle(x, y, width, height, cornerRadius, 2, WHITE, 0.9);
    list.drawRectangle(x, y, width, height, cornerRadius, FILLED, GUIDE_COLOR, 1);
  }

  const inset = SCROLL_BAR_MARGIN + SCROLL_BAR_THICKNESS;
  const spanX = getScrollBarSpan(roomArea.x, roomArea.width, viewport.width);
  const spanY = getScrollBarSpan(roomArea.y, roomArea.height, viewport.height);
  if (spanX) drawBar(spanX.start, viewport.height - inset, spanX.length, SCROLL_BAR_THICKNESS);
  if (spanY) drawBar(viewport.width - inset, spanY.start, SCROLL_BAR_THICKNESS, spanY.length);
}
