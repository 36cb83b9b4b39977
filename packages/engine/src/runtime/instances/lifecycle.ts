import { resetBoundaryFlags } from '../events/boundaryEvents';
import type { Game } from '../Game';
import type { Instance } from './Instance';

/** The numbers that have no `set…` method. */
const COPIED_FIELDS = [
  'z',
  'startX',
  'startY',
  'friction',
  'gravity',
  'gravityDirection',
  'imageAlpha',
  'imageBlend',
] as const;

export function runCreateEvent(game: Game, instance: Instance, creator: Instance): void {
  game.events.trigger(instance.type.createEvent, instance, creator);
  // Measured after Create, so that an instance which moves itself outside there has not left.
  resetBoundaryFlags(instance);
}

/** `creator` is `other` in the Create event. */
export function createInstance(
  game: Game,
  objectIndex: number,
  x: number,
  y: number,
  creator: Instance,
): Instance {
  const instance = game.room.instances.add(game.getObjectType(objectIndex), x, y);
  runCreateEvent(game, instance, creator);
  return instance;
}

export function destroyInstance(game: Game, instance: Instance, runsEvent = true): void {
  if (instance.isDestroyed) return;
  instance.isDestroyed = true;
  if (runsEvent) game.events.trigger(instance.type.destroyEvent, instance, instance);
  game.room.instances.remove(instance);
}

/** With `runsEvents`, runs the old object's Destroy event and the new object's Create event. */
export function changeInstance(
  game: Game,
  instance: Instance,
  objectIndex: number,
  runsEvents: boolean,
): void {
  const type = game.getObjectType(objectIndex);
  if (instance.isDestroyed) return;
  if (runsEvents) game.events.trigger(instance.type.destroyEvent, instance, instance);
  if (instance.isRemoved) return;
  game.room.instances.changeType(instance, type);
  if (runsEvents) game.events.trigger(type.createEvent, instance, instance);
  resetBoundaryFlags(instance);
}

/** Throws for the instance of a room's start code, which has no object. */
export function copyInstance(game: Game, source: Instance, runsCreateEvent: boolean): Instance {
  const copy = game.room.instances.add(game.getObjectType(source.type.index), source.x, source.y);
  for (const field of COPIED_FIELDS) copy[field] = source[field];
  copy.isPersistent = source.isPersistent;
  if (source.timers) copy.getTimers().copyAlarms(source.timers);
  Object.assign(copy.variables, source.variables);
  copy.setMotion(source.speed, source.direction);
  copy.setVelocity(source.horizontalSpeed, source.verticalSpeed);
  copy.setSprite(source.spriteIndex);
  copy.setMask(source.maskIndex);
  copy.setScale(source.imageXScale, source.imageYScale);
  copy.setAngle(source.imageAngle);
  copy.setDepth(source.depth);
  copy.setVisible(source.isVisible);
  copy.setSolid(source.isSolid);
  Object.assign(copy.animation, source.animation);
  if (runsCreateEvent) game.events.trigger(copy.type.createEvent, copy, source);
  resetBoundaryFlags(copy);
  return copy;
}
