import { resetBoundaryFlags } from '../events/boundaryEvents';
import type { Game } from '../Game';
import type { ObjectDefinition } from '../GameDefinition';
import type { EventHandler } from '../GameProgram';
import { NO_RESOURCE } from '../handles';
import type { Instance } from '../instances/Instance';
import { runCreateEvent } from '../instances/lifecycle';
import { assignVariables, ObjectType } from '../instances/ObjectType';
import type { Room } from './Room';

const START_CODE_OBJECT: ObjectDefinition = {
  name: '',
  spriteIndex: NO_RESOURCE,
  parentIndex: NO_RESOURCE,
  visible: false,
  solid: false,
  depth: 0,
  isOneWay: false,
  isHud: false,
  variables: [],
  events: [],
};

function runStartCode(room: Room, startCode: EventHandler): void {
  // The instance is never counted or listed. It stays in the room for the code's `after` blocks.
  const type = new ObjectType(NO_RESOURCE, START_CODE_OBJECT, [], undefined);
  const instance = room.instances.addUnlisted(type);
  if (room.scene3d) room.scene3d.recordPersistent(() => startCode(instance, instance));
  else startCode(instance, instance);
}

/** Skips the placements from which `persistentInstances` came, so that none is there twice. */
function placeInstances(game: Game, persistentInstances: readonly Instance[]): Instance[] {
  const { definition, instances } = game.room;
  const usedPlacements = new Set(persistentInstances.map(({ placement }) => placement));
  const placements = definition.placements.filter((placement) => !usedPlacements.has(placement));
  return placements.map((placement) => {
    const { objectIndex, x, y, variables } = placement;
    const instance = instances.add(game.getObjectType(objectIndex), x, y);
    instance.placement = placement;
    if (variables) assignVariables(instance.variables, variables);
    return instance;
  });
}

/** Fills the new `game.room`. All its code runs, even if some of it asks for another room. */
export function startRoom(
  game: Game,
  startCode: EventHandler,
  persistentInstances: readonly Instance[],
): void {
  const { room, events } = game;
  game.sounds.setRoomMusic(room.definition.musicIndex);

  for (const instance of persistentInstances) {
    room.instances.addPersistent(instance);
    resetBoundaryFlags(instance);
  }
  const placedInstances = placeInstances(game, persistentInstances);
  room.updateView();

  for (const instance of placedInstances) {
    // An earlier Create event may have changed its object, which runs the new Create if asked to.
    const isPlacedObject = instance.type.index === instance.placement?.objectIndex;
    if (isPlacedObject && !instance.isDestroyed) runCreateEvent(game, instance, instance);
  }
  events.runningEvent = undefined;
  runStartCode(room, startCode);
  room.instances.listWithEvent('roomStart').forEach((instance) => {
    if (instance.isRemoved) return;
    events.trigger(instance.type.findEvent('roomStart'), instance, instance);
  });
  room.updateView();
}
