import {
  duplicateInstances,
  type Project,
  type Rectangle,
  removeInstances,
  type Room,
  type RoomInstance,
  type Size,
} from '@spritefold/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Camera } from '../Camera';
import { getCenter, getUnion } from '../geometry';
import { InstanceLayer } from './InstanceLayer';
import { RoomLayout } from './RoomLayout';
import { getStartView } from './startView';
import type { RoomToolName } from './tools';
import { placeInstance } from './tools/placeTool';
import type { GesturePreview, ToolContext } from './tools/RoomTool';

const MAX_ZOOM = 8;
const ZOOM_STEPS = [0.5, 1, 2, 4];
/** In room pixels. The default zoom is the largest whole number that shows this much. */
const MIN_INITIAL_VISIBLE_WIDTH = 360;
/** A room opens whole if it fits at a zoom of 1, or at this fraction of the default zoom. */
const MIN_FITTING_ZOOM_RATIO = 0.6;

/** What the controls around the canvas show. It changes between gestures, never per frame. */
export interface RoomSessionState {
  toolName: RoomToolName;
  objectId: string | undefined;
  isSnapping: boolean;
  selection: readonly RoomInstance[];
  /** The selection's box in the viewport; undefined during a gesture. */
  selectionArea: Rectangle | undefined;
  zoomPercent: number;
}

/** One visit to the Room editor: the camera, the chosen tool and object, and the selection. */
export class RoomSession {
  readonly camera = new Camera(MAX_ZOOM);
  readonly store: StoreApi<RoomSessionState>;
  readonly instanceLayer = new InstanceLayer();
  layout: RoomLayout;
  preview: GesturePreview = {};
  /** Encloses the selection, in room pixels. */
  selectionBox: Rectangle | undefined;
  /** Set by the canvas. */
  onRedrawNeeded?: () => void;

  /** `applyEdit` must call `setRoom` with its result before it returns. */
  constructor(
    project: Project,
    room: Room,
    objectId: string | undefined,
    private readonly applyEdit: ToolContext['applyEdit'],
  ) {
    this.layout = new RoomLayout(project, room);
    this.store = createStore<RoomSessionState>(() => ({
      toolName: 'place',
      objectId: objectId ?? project.objects.at(0)?.id,
      isSnapping: true,
      selection: [],
      selectionArea: undefined,
      zoomPercent: 100,
    }));
    this.store.subscribe(() => this.onRedrawNeeded?.());
  }

  setRoom(project: Project, room: Room): void {
    this.layout = new RoomLayout(project, room, this.layout);
    this.preview = {};
    const { objectId, selection } = this.store.getState();
    const object = project.objects.find(({ id }) => id === objectId) ?? project.objects.at(0);
    this.store.setState({ objectId: object?.id });
    this.selectInstances(selection);
  }

  setViewport(viewport: Size): void {
    const isFirstLayout = this.camera.viewport.width === 0;
    this.camera.viewport = viewport;
    if (isFirstLayout) this.showInitialView();
    this.publishView();
  }

  setPreview(preview: GesturePreview): void {
    this.preview = preview;
    this.onRedrawNeeded?.();
  }

  chooseTool(toolName: RoomToolName): void {
    this.store.setState({ toolName });
    if (toolName === 'paint' || toolName === 'erase') this.selectInstances([]);
  }

  /** Also switches to a tool that uses the object. */
  chooseObject(objectId: string): void {
    this.store.setState(({ toolName }) => ({
      objectId,
      toolName: toolName === 'paint' ? toolName : 'place',
    }));
    this.selectInstances([]);
  }

  toggleSnapping(): void {
    this.store.setState(({ isSnapping }) => ({ isSnapping: !isSnapping }));
  }

  /** Selects the room's current versions of `instances`. */
  selectInstances(instances: readonly RoomInstance[]): void {
    const ids = new Set(instances.map(({ id }) => id));
    const selection =
      ids.size > 0 ? this.layout.room.instances.filter(({ id }) => ids.has(id)) : [];
    const boxes = selection.map((instance) => this.layout.appearances.getBox(instance));
    this.selectionBox = boxes.length > 0 ? boxes.reduce(getUnion) : undefined;
    this.store.setState({ selection });
    this.publishView();
  }

  revealInstance(instance: RoomInstance): void {
    this.camera.center = { x: instance.x, y: instance.y };
    this.selectInstances([instance]);
  }

  placeAtCenter(objectId: string): void {
    this.selectInstances([placeInstance(this.getToolContext(), objectId, this.camera.center)]);
  }

  /** Puts copies to the right of the selection, and selects them. */
  duplicateSelection(): void {
    const { id, gridSize, instances } = this.layout.room;
    const offset = {
      x: Math.ceil((this.selectionBox?.width ?? 0) / gridSize) * gridSize,
      y: 0,
    };
    this.applyEdit((project) => duplicateInstances(project, id, this.getSelectedIds(), offset));
    const copies = this.layout.room.instances.slice(instances.length);
    if (copies.length > 0) this.selectInstances(copies);
  }

  removeSelection(): void {
    this.applyEdit((project) =>
      removeInstances(project, this.layout.room.id, this.getSelectedIds()),
    );
  }

  fitRoom(): void {
    this.camera.fitArea(this.layout.getContentArea());
    this.publishView();
  }

  cycleZoom(): void {
    this.camera.zoom = ZOOM_STEPS.find((zoom) => zoom > this.camera.zoom) ?? ZOOM_STEPS[0];
    this.publishView();
  }

  getToolContext(): ToolContext {
    const { objectId, isSnapping, selection } = this.store.getState();
    const { layout, applyEdit } = this;
    return {
      layout,
      objectId,
      isSnapping,
      selection,
      applyEdit,
      selectInstances: (instances) => this.selectInstances(instances),
    };
  }

  /** Updates the controls that depend on the camera. */
  publishView(): void {
    const { selectionBox } = this;
    this.store.setState({
      zoomPercent: Math.round(this.camera.zoom * 100),
      selectionArea: selectionBox && this.camera.convertToViewport(selectionBox),
    });
  }

  private showInitialView(): void {
    const { camera } = this;
    const { project, room } = this.layout;
    const { width, height } = room;
    const defaultZoom = Math.max(1, Math.floor(camera.viewport.width / MIN_INITIAL_VISIBLE_WIDTH));
    const fittingZoom = Math.min(camera.viewport.width / width, camera.viewport.height / height);
    const minFittingZoom = Math.min(1, MIN_FITTING_ZOOM_RATIO * defaultZoom);
    if (fittingZoom >= minFittingZoom && fittingZoom < defaultZoom) {
      camera.fitArea({ x: 0, y: 0, width, height });
      return;
    }
    const visibleSize = {
      width: Math.min(camera.viewport.width / defaultZoom, width),
      height: Math.min(camera.viewport.height / defaultZoom, height),
    };
    camera.zoom = defaultZoom;
    camera.center = getCenter(getStartView(project, room, visibleSize));
  }

  private getSelectedIds(): string[] {
    return this.store.getState().selection.map(({ id }) => id);
  }
}
