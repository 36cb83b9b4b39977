import { getVariableKey } from '@spritefold/script';

import type { Game } from '../Game';
import { ALL_INSTANCES } from '../handles';
import { pickInstance } from '../input/picking';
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
