import type { GameError } from './script/GameError';

/** `won`: went past the last room. `lost`: lost the last life. `quit`: called `game_end`. */
export type GameOutcome = 'won' | 'lost' | 'quit';

/** Ticks run only in the `running` state. */
export type GameState =
  | { kind: 'running' }
  | { kind: 'message'; text: string }
  | { kind: 'ended'; outcome: GameOutcome }
  | { kind: 'failed'; error: GameError };

/** A change that code requests, and that happens once the running event has ended. */
export type Transition =
  { kind: 'room'; roomIndex: number } | { kind: 'restart' } | { kind: 'end'; outcome: GameOutcome };
