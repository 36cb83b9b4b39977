import type { Rectangle } from '@spritefold/core';

import { createOverflowError } from '../script/numbers';
import { getCosine, getSine } from './angles';
import type { SpatialGrid } from './SpatialGrid';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const COORDINATE_QUANTUM = 2 ** -20;

/** Adding and then subtracting this rounds a double to a multiple of `COORDINATE_QUANTUM`. */
export const ROUNDING_BIAS = 1.5 * 2 ** 52 * COORDINATE_QUANTUM;

/** Sums of quantized coordinates are exact, so a box that is moved into contact never overlaps. */
export function quantizeCoordinate(coordinate: number): number {
  return coordinate + ROUNDING_BIAS - ROUNDING_BIAS;
}

/** A rectangle that may be rotated. Its `Bounds` enclose it and are quantized. */
export class Box<Owner = unknown> implements Bounds {
  // What a query reads comes first: Hermes stores an object's first five properties inline.
  left = 0;
  top = 0;
  right = 0;
  bottom = 0;

  // The box's node in a cell's linked list. Only `SpatialGrid` writes these.
  next: Box<Owner> | undefined = undefined;
  previous: Box<Owner> | undefined = undefined;
  grid: SpatialGrid<Owner> | undefined = undefined;
  cellIndex = 0;

  // The bounds relative to the position given to `moveTo`.
  offsetLeft = 0;
  offsetTop = 0;
  offsetRight = 0;
  offsetBottom = 0;

  /** An empty box overlaps nothing. */
  isEmpty = true;
  /** Whether the box is not empty and equals its bounds. */
  isAxisAligned = false;
  halfWidth = 0;
  halfHeight = 0;
  cosine = 1;
  sine = 0;

  readonly owner: Owner;

  constructor(owner: Owner) {
    this.owner = owner;
  }

  /** Scales `rectangle` about the position, then rotates it anticlockwise. Call `moveTo` next. */
  setShape(rectangle: Rectangle, scaleX: number, scaleY: number, degrees: number): void {
    const cosine = degrees === 0 ? 1 : getCosine(degrees);
    const sine = degrees === 0 ? 0 : getSine(degrees);
    const localX = (rectangle.x + rectangle.width / 2) * scaleX;
    const localY = (rectangle.y + rectangle.height / 2) * scaleY;
    const centerX = localX * cosine + localY * sine;
    const centerY = localY * cosine - localX * sine;
    const halfWidth = Math.abs(rectangle.width * scaleX) / 2;
    const halfHeight = Math.abs(rectangle.height * scaleY) / 2;
    const extentX = Math.abs(halfWidth * cosine) + Math.abs(halfHeight * sine);
    const extentY = Math.abs(halfWidth * sine) + Math.abs(halfHeight * cosine);

    this.offsetLeft = quantizeCoordinate(centerX - extentX);
    this.offsetTop = quantizeCoordinate(centerY - extentY);
    this.offsetRight = quantizeCoordinate(centerX + extentX);
    this.offsetBottom = quantizeCoordinate(centerY + extentY);
    this.isEmpty = halfWidth === 0 || halfHeight === 0;
    this.isAxisAligned = !this.isEmpty && (cosine === 0 || sine === 0);
    this.halfWidth = halfWidth;
    this.halfHeight = halfHeight;
    this.cosine = cosine;
    this.sine = sine;
  }

  /**
   * Also moves the box within its grid. It runs for every moving instance in every tick, so
   * `quantizeCoordinate` is inlined.
   */
  moveTo(x: number, y: number): void {
    // Cheaper than `Number.isFinite`: only a finite number times 0 is 0.
    if ((x + y) * 0 !== 0) throw createOverflowError();
    const quantizedX = x + ROUNDING_BIAS - ROUNDING_BIAS;
    const quantizedY = y + ROUNDING_BIAS - ROUNDING_BIAS;
    const left = (this.left = quantizedX + this.offsetLeft);
    const top = (this.top = quantizedY + this.offsetTop);
    this.right = quantizedX + this.offsetRight;
    this.bottom = quantizedY + this.offsetBottom;
    this.grid?.updateCell(this, left, top);
  }

  /** Makes this box test for overlaps as `source` would at `x, y`. It does not copy the offsets. */
  copyAt(source: Box, x: number, y: number): void {
    const quantizedX = x + ROUNDING_BIAS - ROUNDING_BIAS;
    const quantizedY = y + ROUNDING_BIAS - ROUNDING_BIAS;
    this.left = quantizedX + source.offsetLeft;
    this.top = quantizedY + source.offsetTop;
    this.right = quantizedX + source.offsetRight;
    this.bottom = quantizedY + source.offsetBottom;
    if (source.isAxisAligned && this.isAxisAligned) return;
    this.isEmpty = source.isEmpty;
    this.isAxisAligned = source.isAxisAligned;
    this.halfWidth = source.halfWidth;
    this.halfHeight = source.halfHeight;
    this.cosine = source.cosine;
    this.sine = source.sine;
  }
}

/** Returns what `bounds` may pass through, after quantization, in a move by `deltaX, deltaY`. */
export function getSweptBounds(bounds: Bounds, deltaX: number, deltaY: number): Bounds {
  return {
    left: deltaX < 0 ? bounds.left + deltaX - COORDINATE_QUANTUM : bounds.left,
    top: deltaY < 0 ? bounds.top + deltaY - COORDINATE_QUANTUM : bounds.top,
    right: deltaX > 0 ? bounds.right + deltaX + COORDINATE_QUANTUM : bounds.right,
    bottom: deltaY > 0 ? bounds.bottom + deltaY + COORDINATE_QUANTUM : bounds.bottom,
  };
}

/** Returns the shortest distance between two bounds; 0 if they touch or overlap. */
export function getBoundsDistance(first: Bounds, second: Bounds): number {
  const gapX = Math.max(0, first.left - second.right, second.left - first.right);
  const gapY = Math.max(0, first.top - second.bottom, second.top - first.bottom);
  return Math.sqrt(gapX * gapX + gapY * gapY);
}
