import { type Builtin, defineFunction, defineVariable } from '../definition';
import { declareGameNumber, TEXT } from './parameters';

export const GAME_BUILTINS: readonly Builtin[] = [
  defineVariable({
    name: 'score',
    type: 'number',
    scope: 'game',
    get: (game) => game.scoreboard.score,
    set: (game, _self, score) => (game.scoreboard.score = score),
    description: 'The player’s score. It carries over from room to room.',
    example: 'score += 10;',
  }),
  defineVariable({
    name: 'lives',
    type: 'number',
    scope: 'game',
    get: (game) => game.scoreboard.lives,
    set: (game, _self, lives) => game.scoreboard.setLives(lives),
    description:
      'The player’s lives. Losing the last one ends the game, unless an instance has an event for that.',
    example: 'lives -= 1;',
  }),
  defineVariable({
    name: 'health',
    ...declareGameNumber((game) => game.scoreboard, 'health'),
    description: 'The player’s health, which starts at 100. The whole game shares it.',
    example: 'health -= 25;',
  }),
  defineVariable({
    name: 'current_time',
    type: 'number',
    scope: 'game',
    get: (game) => Math.round(game.clock.elapsedSeconds * 1000),
    description: 'The milliseconds for which the game has run, counted in ticks.',
    example: 'y = ystart + 8 * sin(current_time / 200);',
  }),
  defineVariable({
    name: 'delta_time',
    type: 'number',
    scope: 'game',
    get: (game) => Math.round(1_000_000 / game.ticksPerSecond),
    description: 'The length of a tick, in millionths of a second.',
    example: 'x += 120 * delta_time / 1000000;',
  }),
  defineVariable({
    name: 'fps',
    type: 'number',
    scope: 'game',
    get: (game) => game.ticksPerSecond,
    description: 'The number of ticks in a second of the game.',
    example: 'alarm[0] = fps / 2;',
  }),
  defineFunction({
    name: 'game_restart',
    parameters: [],
    returns: 'void',
    call: (game) => game.events.requestTransition({ kind: 'restart' }),
    description: 'Starts the whole game again when the current event ends. Only saved values stay.',
    example: 'game_restart();',
  }),
  defineFunction({
    name: 'game_end',
    parameters: [],
    returns: 'void',
    call: (game) => game.events.requestTransition({ kind: 'end', outcome: 'quit' }),
    description: 'Ends the game when the current event ends, and shows the end screen.',
    example: 'if (score >= 100) game_end();',
  }),
  defineFunction({
    name: 'pause_game',
    parameters: [],
    returns: 'void',
    call: (game) => (game.room.isPaused = true),
    description:
      'From the next tick on, freezes everything except HUD objects. Changing room ends the pause.',
    example: 'pause_game();',
  }),
  defineFunction({
    name: 'resume_game',
    parameters: [],
    returns: 'void',
    call: (game) => (game.room.isPaused = false),
    description: 'Ends a pause. Call it from a HUD object, since the others are frozen.',
    example: 'resume_game();',
  }),
  defineFunction({
    name: 'is_game_paused',
    parameters: [],
    returns: 'boolean',
    call: (game) => game.room.isPaused,
    description: 'Whether pause_game has paused the game.',
    example: 'if (is_game_paused()) draw_text(8, 8, "Paused");',
  }),
  defineFunction({
    name: 'show_message',
    parameters: [TEXT],
    returns: 'void',
    call: (game, _self, text) => game.messages.add(text),
    description:
      'Shows a message at the end of this tick. The game waits until the player closes it.',
    example: 'show_message("You found the key!");',
  }),
  defineFunction({
    name: 'show_debug_message',
    parameters: [TEXT],
    returns: 'void',
    call(game, _self, text) {
      game.debugLog.addLine(text);
      game.host.logDebugMessage?.(text);
    },
    description: 'Adds a line to the debug log, which you can read when you pause a play test.',
    example: 'show_debug_message("x is " + string(x));',
  }),
];
