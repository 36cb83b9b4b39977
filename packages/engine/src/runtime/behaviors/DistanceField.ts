import type { Point, Size } from '@spritefold/core';

import { countLeading } from '../builtins/language/binarySearch';
import type { Bounds } from '../geometry/Box';
import { listLatticeLines } from './latticeLines';

export interface DistanceFieldInput {
  /** The mover stays inside this. */
  area: Bounds;
  moverSize: Size;
  goal: Bounds;
  obstacles: readonly Bounds[];
}

/** A position for the centre of the mover, and the length of the route from there to the goal. */
export interface FieldNode extends Point {
  readonly distance: number;
}

// The edges of a node that an obstacle blocks.
const RIGHT_BLOCKED = 0b01;
const DOWN_BLOCKED = 0b10;

function expandBounds(bounds: Bounds, marginX: number, marginY: number): Bounds {
  return {
    left: bounds.left - marginX,
    top: bounds.top - marginY,
    right: bounds.right + marginX,
    bottom: bounds.bottom + marginY,
  };
}

/** Returns the range of indices of the `lines` that lie strictly between `start` and `end`. */
function findLineRange(lines: readonly number[], start: number, end: number) {
  return {
    startIndex: countLeading(lines, (line) => line <= start),
    endIndex: countLeading(lines, (line) => line < end),
  };
}

/** Returns the indices of the line nearest to `coordinate` and of its neighbours. */
function listNearLineIndices(lines: readonly number[], coordinate: number): number[] {
  const nextIndex = countLeading(lines, (line) => line < coordinate);
  const isPreviousNearer = coordinate - lines[nextIndex - 1] < lines[nextIndex] - coordinate;
  const nearestIndex = isPreviousNearer ? nextIndex - 1 : nextIndex;
  return [nearestIndex - 1, nearestIndex, nearestIndex + 1].filter((index) => index in lines);
}

/** Whole numbers, so that routes of equal length tie exactly. */
function listEdgeLengths(lines: readonly number[]): number[] {
  return lines.slice(1).map((line, index) => Math.round(line) - Math.round(lines[index]) || 1);
}

/** The length of the route around obstacles to a goal, from each node of a rectangular lattice. */
export class DistanceField {
  private readonly columnXs: number[];
  private readonly rowYs: number[];
  private readonly blockedEdges: Uint8Array;
  private readonly distances: Float32Array;

  constructor({ area, moverSize, goal, obstacles }: DistanceFieldInput) {
    // With every box expanded by half of its size, the mover is a point.
    const marginX = moverSize.width / 2;
    const marginY = moverSize.height / 2;
    const centerArea = expandBounds(area, -marginX, -marginY);
    const blockedAreas = obstacles.map((obstacle) => expandBounds(obstacle, marginX, marginY));

    // A mover that is flush with a side of the goal fits even if that side touches a wall.
    this.columnXs = listLatticeLines(
      { start: centerArea.left, end: centerArea.right },
      blockedAreas.map(({ left, right }) => ({ start: left, end: right })),
      [goal.left + marginX, goal.right - marginX],
    );
    this.rowYs = listLatticeLines(
      { start: centerArea.top, end: centerArea.bottom },
      blockedAreas.map(({ top, bottom }) => ({ start: top, end: bottom })),
      [goal.top + marginY, goal.bottom - marginY],
    );
    const nodeCount = this.columnXs.length * this.rowYs.length;
    this.blockedEdges = new Uint8Array(nodeCount);
    this.distances = new Float32Array(nodeCount).fill(Infinity);

    for (const blockedArea of blockedAreas) this.blockEdges(blockedArea);
    // A goal without a sprite has no area, so it is reached by touching it.
    const tolerance = goal.left === goal.right || goal.top === goal.bottom ? 1 : 0;
    this.searchFromGoal(expandBounds(goal, marginX + tolerance, marginY + tolerance));
  }

  /** Returns the nodes around `point` that have a route to the goal, shortest route first. */
  listNodesNear(point: Point): FieldNode[] {
    const { columnXs, rowYs, distances } = this;
    const columns = listNearLineIndices(columnXs, point.x);
    const nodes: FieldNode[] = [];
    for (const row of listNearLineIndices(rowYs, point.y)) {
      for (const column of columns) {
        const distance = distances[row * columnXs.length + column];
        if (distance < Infinity) nodes.push({ x: columnXs[column], y: rowYs[row], distance });
      }
    }
    return nodes.sort((first, second) => first.distance - second.distance);
  }

  /** An edge may run along the border of `blockedArea`, but not through it. */
  private blockEdges({ left, top, right, bottom }: Bounds): void {
    const { blockedEdges, columnXs } = this;
    const columns = findLineRange(columnXs, left, right);
    const rows = findLineRange(this.rowYs, top, bottom);
    for (let row = Math.max(0, rows.startIndex - 1); row < rows.endIndex; row++) {
      for (let column = Math.max(0, columns.startIndex - 1); column < columns.endIndex; column++) {
        const index = row * columnXs.length + column;
        if (row >= rows.startIndex) blockedEdges[index] |= RIGHT_BLOCKED;
        if (column >= columns.startIndex) blockedEdges[index] |= DOWN_BLOCKED;
      }
    }
  }

  /** A breadth-first search that visits a node again when it finds a shorter route to it. */
  private searchFromGoal({ left, top, right, bottom }: Bounds): void {
    const { blockedEdges, distances, columnXs, rowYs } = this;
    const columnCount = columnXs.length;
    const widths = listEdgeLengths(columnXs);
    const heights = listEdgeLengths(rowYs);
    const queue: number[] = [];
    function visitNode(index: number, distance: number): void {
      if (distance >= distances[index]) return;
      distances[index] = distance;
      queue.push(index);
    }

    const columns = findLineRange(columnXs, left, right);
    const rows = findLineRange(rowYs, top, bottom);
    for (let row = rows.startIndex; row < rows.endIndex; row++) {
      for (let column = columns.startIndex; column < columns.endIndex; column++) {
        visitNode(row * columnCount + column, 0);
      }
    }

    // The loop also visits the nodes that it appends.
    for (const index of queue) {
      const distance = distances[index];
      const column = index % columnCount;
      const row = (index - column) / columnCount;
      if (column > 0 && !(blockedEdges[index - 1] & RIGHT_BLOCKED)) {
        visitNode(index - 1, distance + widths[column - 1]);
      }
      if (column < widths.length && !(blockedEdges[index] & RIGHT_BLOCKED)) {
        visitNode(index + 1, distance + widths[column]);
      }
      if (row > 0 && !(blockedEdges[index - columnCount] & DOWN_BLOCKED)) {
        visitNode(index - columnCount, distance + heights[row - 1]);
      }
      if (row < heights.length && !(blockedEdges[index] & DOWN_BLOCKED)) {
        visitNode(index + columnCount, distance + heights[row]);
      }
    }
  }
}
