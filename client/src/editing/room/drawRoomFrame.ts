import type { Background, Rectangle } from '@spritefold/core';
import { drawBackgroundImage, type DrawList, FILLED, parseHexColor } from '@spritefold/engine';

import { getCenter, hasOverlap } from '../geometry';
import { drawGrid, drawOutline, drawScrollBars } from './drawGuides';
import { type DrawingResources, drawInstances } from './drawInstances';
import type { RoomSession } from './RoomSession';

/** In points: the ring of a long press must show around the finger. */
const REMOVAL_RING_RADIUS = 44;

/** A view of more instances reuses one drawing of the whole room, so that panning stays smooth. */
const MAX_UNCACHED_INSTANCE_COUNT = 1500;

/** A selection of more instances is shown as one box, except while it is dragged. */
const MAX_OUTLINE_COUNT = 300;
const BOX_FILL_ALPHA = 0.15;

function drawBackground(
  list: DrawList,
  session: RoomSession,
  background: Background,
  area: Rectangle,
  resources: DrawingResources,
): void {
  const texture = resources.findTexture(background.fileUri);
  const bounds = {
    left: area.x,
    top: area.y,
    right: area.x + area.width,
    bottom: area.y + area.height,
  };
  if (texture) drawBackgroundImage(list, texture, background, session.layout.room, bounds);
}

function drawRoomSurface(
  list: DrawList,
  session: RoomSession,
  area: Rectangle,
  resources: DrawingResources,
): void {
  const { room, background } = session.layout;
  list.pushClip(0, 0, room.width, room.height);
  list.drawRectangle(
    0,
    0,
    room.width,
    room.height,
    0,
    FILLED,
    parseHexColor(room.backgroundColor),
    1,
  );
  if (background) drawBackground(list, session, background, area, resources);
  if (session.store.getState().isSnapping) drawGrid(list, area, room.gridSize, session.camera.zoom);
  list.popState();
}

function drawContent(
  list: DrawList,
  { layout, preview, instanceLayer }: RoomSession,
  area: Rectangle,
  resources: DrawingResources,
): void {
  const { hiddenIds, addedInstances = [] } = preview;
  if (layout.countNearbyInstances(area) > MAX_UNCACHED_INSTANCE_COUNT) {
    list.drawNestedList(instanceLayer.getDrawList(layout, hiddenIds, resources));
  } else {
    const instances = layout.listInstances(area).filter(({ id }) => !hiddenIds?.has(id));
    drawInstances(list, layout, instances, resources);
  }
  drawInstances(list, layout, addedInstances, resources);
}

function drawSelection(
  list: DrawList,
  { layout, preview, camera, store, selectionBox }: RoomSession,
  area: Rectangle,
  { accentColor }: DrawingResources,
): void {
  const { hiddenIds, addedInstances = [] } = preview;
  const { selection } = store.getState();
  if (selectionBox && selection.length > MAX_OUTLINE_COUNT) {
    if (!hiddenIds) drawOutline(list, selectionBox, accentColor, camera.zoom, BOX_FILL_ALPHA);
    return;
  }
  // A drag hides the instances that it moves, and adds copies with the same ids.
  const draggedIds = new Set(selection.filter(({ id }) => hiddenIds?.has(id)).map(({ id }) => id));
  const instances = selection
    .filter(({ id }) => !hiddenIds?.has(id))
    .concat(addedInstances.filter(({ id }) => draggedIds.has(id)));
  for (const instance of instances) {
    const box = layout.appearances.getBox(instance);
    if (hasOverlap(box, area)) drawOutline(list, box, accentColor, camera.zoom);
  }
}

function drawOverlays(
  list: DrawList,
  { layout, preview, camera: { zoom } }: RoomSession,
  { accentColor, markerColor }: DrawingResources,
): void {
  if (layout.viewArea) drawOutline(list, layout.viewArea, markerColor, zoom);
  if (preview.selectionBox)
    drawOutline(list, preview.selectionBox, accentColor, zoom, BOX_FILL_ALPHA);
  if (preview.removalTarget) {
    const { x, y } = getCenter(layout.appearances.getBox(preview.removalTarget));
    const radius = REMOVAL_RING_RADIUS / zoom;
    list.drawEllipse(x, y, radius, radius, FILLED, accentColor, 0.5);
  }
}

/** Draws what the editor's viewport shows, in points. */
export function drawRoomFrame(
  list: DrawList,
  session: RoomSession,
  resources: DrawingResources,
): void {
  const { viewport, zoom } = session.camera;
  const area = session.camera.getVisibleArea();
  list.drawRectangle(0, 0, viewport.width, viewport.height, 0, FILLED, resources.surroundColor, 1);
  list.pushTransform(zoom, 0, 0, zoom, Math.round(-area.x * zoom), Math.round(-area.y * zoom));
  drawRoomSurface(list, session, area, resources);
  drawContent(list, session, area, resources);
  drawSelection(list, session, area, resources);
  drawOverlays(list, session, resources);
  list.popState();
  const { width, height } = session.layout.room;
  drawScrollBars(list, session.camera.convertToViewport({ x: 0, y: 0, width, height }), viewport);
}
