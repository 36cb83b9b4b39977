import type { Point, Rectangle, Size } from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';

import { getCenter } from './geometry';

const MIN_ZOOM = 0.03;
/** Fitting leaves this share of the viewport as a margin. */
const FIT_MARGIN_RATIO = 0.08;

/** Maps between the pixels of the content, such as a room or a frame, and the points of the viewport. */
export class Camera {
  viewport: Size = { width: 0, height: 0 };
  /** Points per content pixel. */
  zoom = 1;
  /** The content position in the middle of the viewport. */
  center: Point = { x: 0, y: 0 };

  constructor(private readonly maxZoom: number) {}

  getVisibleArea(): Rectangle {
    const width = this.viewport.width / this.zoom;
    const height = this.viewport.height / this.zoom;
    return { x: this.center.x - width / 2, y: this.center.y - height / 2, width, height };
  }

  convertToContent({ x, y }: Point): Point {
    const area = this.getVisibleArea();
    return { x: area.x + x / this.zoom, y: area.y + y / this.zoom };
  }

  convertToViewport({ x, y, width, height }: Rectangle): Rectangle {
    const { zoom } = this;
    const area = this.getVisibleArea();
    return {
      x: (x - area.x) * zoom,
      y: (y - area.y) * zoom,
      width: width * zoom,
      height: height * zoom,
    };
  }

  /** Multiplies the zoom by `zoomFactor`, and moves what was shown at `from` to `to`. */
  transformView(from: Point, to: Point, zoomFactor: number): void {
    const anchor = this.convertToContent(from);
    this.zoom = clampNumber(this.zoom * zoomFactor, MIN_ZOOM, this.maxZoom);
    const shownPoint = this.convertToContent(to);
    this.center = {
      x: this.center.x + anchor.x - shownPoint.x,
      y: this.center.y + anchor.y - shownPoint.y,
    };
  }

  fitArea(area: Rectangle): void {
    const zoom = Math.min(this.viewport.width / area.width, this.viewport.height / area.height);
    this.zoom = clampNumber(zoom * (1 - FIT_MARGIN_RATIO), MIN_ZOOM, this.maxZoom);
    this.center = getCenter(area);
  }

  /** Keeps the middle of the viewport inside `area`, so that the content cannot be lost. */
  constrainCenter({ x, y, width, height }: Rectangle): void {
    this.center = {
      x: clampNumber(this.center.x, x, x + width),
      y: clampNumber(this.center.y, y, y + height),
    };
  }
}
