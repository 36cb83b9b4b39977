import type { Game } from '../../Game';
import { clampNumber } from '../../geometry/clampNumber';
import { NO_RESOURCE } from '../../handles';
import { type Builtin, defineFunction, defineVariable } from '../definition';

const MAX_TICKS_PER_SECOND = 120;

const ROOM = { name: 'room', type: 'room' } as const;

/** Going past the last room wins the game. */
function goToRoom({ definition, events, resources }: Game, roomIndex: number): void {
  if (roomIndex === definition.rooms.length) {
    events.requestTransition({ kind: 'end', outcome: 'won' });
    return;
  }
  // Looked up now, so that an invalid handle is reported at the line that gave it.
  resources.getRoom(roomIndex);
  events.requestTransition({ kind: 'room', roomIndex });
}

function getRoomHandle(game: Game, roomIndex: number): number {
  return roomIndex in game.definition.rooms ? roomIndex : NO_RESOURCE;
}

export const ROOM_BUILTINS: readonly Builtin[] = [
  defineVariable({
    name: 'room',
    type: 'room',
    scope: 'game',
    get: (game) => game.room.index,
    set: (game, _self, room) => goToRoom(game, room),
    description: 'The current room. Setting it is the same as room_goto.',
    example: 'if (room == level2) score += 10;',
  }),
  defineVariable({
    name: 'room_first',
    type: 'room',
    scope: 'game',
    get: (game) => game.definition.firstRoomIndex,
    description: 'The room in which the game starts.',
    example: 'room_goto(room_first);',
  }),
  defineVariable({
    name: 'room_last',
    type: 'room',
    scope: 'game',
    get: (game) => game.definition.rooms.length - 1,
    description: 'The last room in the list.',
    example: 'if (room != room_last) room_goto_next();',
  }),
  defineVariable({
    name: 'room_width',
    type: 'number',
    scope: 'game',
    get: (game) => game.room.definition.width,
    description: 'The width of the room in pixels.',
    example: 'x = room_width / 2;',
  }),
  defineVariable({
    name: 'room_height',
    type: 'number',
    scope: 'game',
    get: (game) => game.room.definition.height,
    description: 'The height of the room in pixels.',
    example: 'y = room_height / 2;',
  }),
  defineVariable({
    name: 'room_speed',
    type: 'number',
    scope: 'game',
    get: (game) => game.room.ticksPerSecond,
    set(game, _self, ticksPerSecond) {
      game.room.ticksPerSecond = clampNumber(ticksPerSecond, 1, MAX_TICKS_PER_SECOND);
    },
    description:
      'The number of ticks in a second, from 1 to 120. Each room starts at the game’s own speed.',
    example: 'alarm[0] = 3 * room_speed;',
  }),
  defineFunction({
    name: 'room_goto',
    parameters: [ROOM],
    returns: 'void',
    call: (game, _self, room) => goToRoom(game, room),
    description: 'Goes to a room when the current event ends.',
    example: 'room_goto(level2);',
  }),
  defineFunction({
    name: 'room_goto_next',
    parameters: [],
    returns: 'void',
    call: (game) => goToRoom(game, game.room.index + 1),
    description: 'Goes to the next room. After the last room, the game is won.',
    example: 'room_goto_next();',
  }),
  defineFunction({
    name: 'room_goto_previous',
    parameters: [],
    returns: 'void',
    call(game) {
      if (game.room.index > 0) goToRoom(game, game.room.index - 1);
    },
    description: 'Goes to the previous room, if there is one.',
    example: 'room_goto_previous();',
  }),
  defineFunction({
    name: 'room_restart',
    parameters: [],
    returns: 'void',
    call: (game) => goToRoom(game, game.room.index),
    description: 'Starts the current room again. Score, lives, health and global variables stay.',
    example: 'lives -= 1;\nroom_restart();',
  }),
  defineFunction({
    name: 'room_next',
    parameters: [ROOM],
    returns: 'room',
    call: (game, _self, room) => getRoomHandle(game, room + 1),
    description: 'Returns the room after a room, or -1.',
    example: 'if (room_next(room) != -1) room_goto_next();',
  }),
  defineFunction({
    name: 'room_previous',
    parameters: [ROOM],
    returns: 'room',
    call: (game, _self, room) => getRoomHandle(game, room - 1),
    description: 'Returns the room before a room, or -1.',
    example: 'before = room_previous(level1); // -1',
  }),
  defineFunction({
    name: 'room_exists',
    parameters: [ROOM],
    returns: 'boolean',
    call: (game, _self, room) => room in game.definition.rooms,
    description: 'Whether a number stands for one of the game’s rooms.',
    example: 'has_next = room_exists(room_next(room));',
  }),
  defineFunction({
    name: 'room_get_name',
    parameters: [ROOM],
    returns: 'string',
    call: (game, _self, room) => game.resources.getRoom(room).name,
    description: 'Returns the name of a room.',
    example: 'name = room_get_name(level2); // "level2"',
  }),
];
