import { getVariableKey } from '@spritefold/script';

import { type Color, type DrawList, parseHexColor } from '../drawList';
import type { Game } from '../Game';
import type { Bounds } from '../geometry/Box';
import { listCorners } from '../geometry/shapes';
import { ALL_INSTANCES } from '../handles';
import { pickInstance } from '../input/picking';
import type { Instance } from '../instances/Instance';
import { findInBounds } from '../instances/InstanceGroup';
import type { Layer } from '../rooms/Layer';
import type { ScriptValue, VariableTable } from '../script/values';

export interface InspectedVariable {
  name: string;
  /** As it would be written in code, shortened if it is long. */
  text: string;
}

export interface InspectedInstance {
  id: number;
  objectName: string;
  /** The creator's own variables. */
  variables: InspectedVariable[];
  builtinVariables: InspectedVariable[];
}

const MAX_TEXT_LENGTH = 200;
const MAX_ELEMENT_COUNT = 20;

const BOX_COLOR = parseHexColor('#FF2D8A');
const SOLID_BOX_COLOR = parseHexColor('#1463FF');
const SELECTED_BOX_COLOR = parseHexColor('#FFD400');
const BOX_FILL_ALPHA = 0.2;

function formatInspectedValue(value: ScriptValue): string {
  if (typeof value === 'number') return String(Number(value.toFixed(3)));
  if (typeof value === 'string') {
    const isLong = value.length > MAX_TEXT_LENGTH;
    return JSON.stringify(isLong ? `${value.slice(0, MAX_TEXT_LENGTH)}…` : value);
  }
  const elements = value
    .slice(0, MAX_ELEMENT_COUNT)
    .map((element) => (Array.isArray(element) ? '[…]' : formatInspectedValue(element)));
  return `[${elements.join(', ')}${value.length > MAX_ELEMENT_COUNT ? ', …' : ''}]`;
}

function inspectTable(table: VariableTable, keyPrefix: string): InspectedVariable[] {
  return Object.entries(table).flatMap(([key, value]) =>
    value === undefined
      ? []
      : [{ name: key.slice(keyPrefix.length), text: formatInspectedValue(value) }],
  );
}

export function countInstances(game: Game): number {
  return game.room.instances.count(ALL_INSTANCES);
}

/** Returns the id of the topmost visible instance at a point given in view pixels. */
export function findInstanceIdAt(game: Game, x: number, y: number): number | undefined {
  return pickInstance(game.room, game.room.instances.listActive(ALL_INSTANCES), { x, y })?.id;
}

export function inspectGlobals(game: Game): InspectedVariable[] {
  const { score, lives, health } = game.scoreboard;
  return [
    ...inspectTable({ score, lives, health }, ''),
    ...inspectTable(game.script.globals, getVariableKey('')),
  ];
}

/** Returns undefined once the instance has left the room. */
export function inspectInstance(game: Game, instanceId: number): InspectedInstance | undefined {
  const instance = game.room.instances.find(instanceId);
  if (instance === undefined) return undefined;
  const builtinValues = {
    x: instance.x,
    y: instance.y,
    z: game.room.definition.is3d ? instance.z : undefined,
    speed: instance.speed,
    direction: instance.direction,
    hspeed: instance.horizontalSpeed,
    vspeed: instance.verticalSpeed,
    gravity: instance.gravity,
    friction: instance.friction,
    depth: instance.depth,
    image_index: instance.animation.getPosition(),
    image_xscale: instance.imageXScale,
    image_yscale: instance.imageYScale,
    image_angle: instance.imageAngle,
    image_alpha: instance.imageAlpha,
  };
  return {
    id: instance.id,
    objectName: instance.type.definition.name,
    variables: inspectTable(instance.variables, getVariableKey('')),
    builtinVariables: inspectTable(builtinValues, ''),
  };
}

function drawBox(list: DrawList, instance: Instance, color: Color, strokeWidth: number): void {
  const corners = listCorners(instance.getBox());
  const coordinates = corners.flatMap(({ x, y }) => [x, y]);
  list.drawPolygon(coordinates, color, BOX_FILL_ALPHA);
  corners.forEach((start, index) => {
    const end = corners[(index + 1) % corners.length];
    list.drawLine(start.x, start.y, end.x, end.y, strokeWidth, color, 1);
  });
}

/**
 * Appends the collision boxes that are on the screen to `list`, in view pixels: all of them if
 * `showsAll`, and the one of `selectedId` highlighted. In a 3D room, only those of HUD objects.
 */
export function drawCollisionBoxes(
  game: Game,
  list: DrawList,
  { showsAll, selectedId }: { showsAll: boolean; selectedId?: number },
): void {
  const { view, world, hud, scene3d } = game.room;

  function drawLayer(layer: Layer, bounds: Bounds): void {
    list.pushTransform(1, 0, 0, 1, -bounds.left, -bounds.top);
    for (const instance of findInBounds(layer.groups, bounds)) {
      if (instance.box.isEmpty) continue;
      if (instance.id === selectedId) {
        drawBox(list, instance, SELECTED_BOX_COLOR, 2 * view.getPointSize());
      } else if (showsAll) {
        const color = instance.isSolid ? SOLID_BOX_COLOR : BOX_COLOR;
        drawBox(list, instance, color, view.getPointSize());
      }
    }
    list.popState();
  }

  if (!scene3d) drawLayer(world, view.getVisibleBounds());
  drawLayer(hud, { left: 0, top: 0, right: view.width, bottom: view.height });
}
