import type { Point, Project, Rectangle, RoomInstance } from '@spritefold/core';

import type { RoomLayout } from '../RoomLayout';

export interface ToolContext {
  layout: RoomLayout;
  /** The object chosen in the tray; undefined in a project with no objects. */
  objectId: string | undefined;
  isSnapping: boolean;
  selection: readonly RoomInstance[];
  selectInstances(instances: readonly RoomInstance[]): void;
  applyEdit(edit: (project: Project) => Project): void;
}

/** How the room differs on screen from the project during a gesture. */
export interface GesturePreview {
  hiddenIds?: ReadonlySet<string>;
  addedInstances?: readonly RoomInstance[];
  selectionBox?: Rectangle;
  /** The instance that lifting the finger removes. */
  removalTarget?: RoomInstance;
}

/** A drag changes nothing until it is committed, so it is one undo step and cancels cleanly. */
export interface ToolDrag {
  movePointer(point: Point): GesturePreview;
  commitDrag(): void;
}

/** Points are in room pixels. */
export interface RoomTool {
  handleTap(context: ToolContext, point: Point): void;
  /** Returns undefined to let the drag pan the view. */
  startDrag(context: ToolContext, point: Point): ToolDrag | undefined;
}
