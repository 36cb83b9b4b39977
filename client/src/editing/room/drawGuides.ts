import type { Rectangle } from '@spritefold/core';
import { type Color, type DrawList, FILLED, WHITE } from '@spritefold/engine';

/** A mid grey shows on both light and dark scenery. */
const GRID_COLOR: Color = 0x808080;
const GRID_ALPHA = 0.28;
/** In points. A denser grid would only darken the room. */
const MIN_GRID_SPACING = 8;

/** Draws the grid lines that cross `area`. */
export function drawGrid(list: DrawList, area: Rectangle, gridSize: number, zoom: number): void {
  if (gridSize * zoom < MIN_GRID_SPACING) return;
  const thickness = 1 / zoom;
  for (let x = Math.ceil(area.x / gridSize) * gridSize; x < area.x + area.width; x += gridSize) {
    list.drawRectangle(x, area.y, thickness, area.height, 0, FILLED, GRID_COLOR, GRID_ALPHA);
  }
  for (let y = Math.ceil(area.y / gridSize) * gridSize; y < area.y + area.height; y += gridSize) {
    list.drawRectangle(area.x, y, area.width, thickness, 0, FILLED, GRID_COLOR, GRID_ALPHA);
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
