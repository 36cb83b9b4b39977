import type { Game } from '../Game';
import type { ObjectDefinition } from '../GameDefinition';
import type { EventHandler } from '../GameProgram';
import { NO_RESOURCE } from '../handles';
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

/** Fills the new `game.room`. All its code runs, even if some of it asks for another room. */
export function startRoom(game: Game, startCode: EventHandler): void {
  const { room, events } = game;
  game.sounds.setRoomMusic(room.definition.musicIndex);

  const placedInstances = room.definition.placements.map(({ objectIndex, x, y, variables }) => {
    const instance = room.instances.add(game.getObjectType(objectIndex), x, y);
    if (variables) assignVariables(instance.variables, variables);
    return instance;
  });
  room.updateView();

  for (const instance of placedInstances) {
    if (!instance.isDestroyed) runCreateEvent(game, instance, instance);
  }
  events.runningEvent = undefined;
  runStartCode(room, startCode);
  room.instances.listWithEvent('roomStart').forEach((instance) => {
    if (instance.isRemoved) return;
    events.trigger(instance.type.findEvent('roomStart'), instance, instance);
  });
  room.updateView();
}
