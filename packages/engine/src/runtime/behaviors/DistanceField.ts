import type { Size } from '@spritefold/core';

import type { Bounds } from '../geometry/Box';

/** Half of the usual tile, so that there are nodes at both the centres and the corners of tiles. */
export const NODE_SPACING = 16;

/** Bounds the cost of a field in a large room. In nodes, on each side of the goal. */
const MAX_SEARCH_RADIUS = 64;

const UNVISITED = -1;
const BLOCKED = -2;

export interface DistanceFieldInput {
  roomSize: Size;
  /** The size of the box that moves through the field, with its centre on the nodes. */
  moverSize: Size;
  goal: Bounds;
  obstacles: readonly Bounds[];
}

/** The number of steps from each node of a square lattice to a goal, by breadth-first search. */
export class DistanceField {
  private readonly firstColumn: number;
  private readonly firstRow: number;
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly distances: Int16Array;

  constructor({ roomSize, moverSize, goal, obstacles }: DistanceFieldInput) {
    [this.firstColumn, this.columnCount] = getNodeSpan(goal.left, roomSize.width);
    [this.firstRow, this.rowCount] = getNodeSpan(goal.top, roomSize.height);
    this.distances = new Int16Array(this.columnCount * this.rowCount).fill(UNVISITED);

    for (const obstacle of obstacles) {
      for (const index of this.listOverlappingNodes(obstacle, moverSize)) {
        this.distances[index] = BLOCKED;
      }
    }
    this.searchFrom(this.listOverlappingNodes(goal, moverSize));
  }

  /** Returns `Infinity` for a node that is blocked, cut off from the goal or out of range. */
  getDistance(column: number, row: number): number {
    const localColumn = column - this.firstColumn;
    if (localColumn < 0 || localColumn >= this.columnCount) return Infinity;
    const distance = this.distances[(row - this.firstRow) * this.columnCount + localColumn];
    return distance >= 0 ? distance : Infinity;
  }

  /** Returns the index of each node at which the mover overlaps `bounds`. */
  private listOverlappingNodes(bounds: Bounds, moverSize: Size): number[] {
    // A mover smaller than the spacing could otherwise have a thin wall between two free nodes.
    const marginX = Math.max(moverSize.width, NODE_SPACING) / 2;
    const marginY = Math.max(moverSize.height, NODE_SPACING) / 2;
    const startColumn = Math.floor((bounds.left - marginX) / NODE_SPACING) + 1 - this.firstColumn;
    const endColumn = Math.ceil((bounds.right + marginX) / NODE_SPACING) - this.firstColumn;
    const startRow = Math.floor((bounds.top - marginY) / NODE_SPACING) + 1 - this.firstRow;
    const endRow = Math.ceil((bounds.bottom + marginY) / NODE_SPACING) - this.firstRow;

    const indices: number[] = [];
    const { columnCount, rowCount } = this;
    for (let row = Math.max(0, startRow); row < Math.min(endRow, rowCount); row++) {
      for (
        let column = Math.max(0, startColumn);
        column < Math.min(endColumn, columnCount);
        column++
      ) {
        indices.push(row * columnCount + column);
      }
    }
    return indices;
  }

  private searchFrom(goalIndices: readonly number[]): void {
    const { distances, columnCount } = this;
    const queue: number[] = [];
    const visitNode = (index: number, distance: number) => {
      if (distances[index] !== UNVISITED) return;
      distances[index] = distance;
      queue.push(index);
    };

    for (const index of goalIndices) visitNode(index, 0);
    // The loop also visits the nodes that it appends.
    for (const index of queue) {
      const distance = distances[index] + 1;
      const column = index % columnCount;
      if (column > 0) visitNode(index - 1, distance);
      if (column < columnCount - 1) visitNode(index + 1, distance);
      visitNode(index - columnCount, distance);
      visitNode(index + columnCount, distance);
    }
  }
}

/** Returns the first node and the node count along one axis. The room's sides have no nodes. */
function getNodeSpan(goalPosition: number, roomLength: number): [number, number] {
  const goalNode = Math.round(goalPosition / NODE_SPACING);
  const firstNode = Math.max(1, goalNode - MAX_SEARCH_RADIUS);
  const endNode = Math.min(Math.ceil(roomLength / NODE_SPACING), goalNode + MAX_SEARCH_RADIUS);
  return [firstNode, Math.max(0, endNode - firstNode)];
}
