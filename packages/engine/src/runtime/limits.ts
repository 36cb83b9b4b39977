import { GameError, type GameErrorCode } from './script/GameError';

export const MAX_INSTANCE_COUNT = 50_000;
/** A destroyed instance stays in memory until its tick ends. */
export const MAX_NEW_INSTANCES_PER_TICK = 200_000;
/** The live `ds_*` structures of one type. */
export const MAX_STRUCTURE_COUNT = 200_000;
/** Alarms and `after` blocks that are waiting. */
export const MAX_TIMER_COUNT = 200_000;
/** Touching pairs that have a Collision event. */
export const MAX_CONTACT_COUNT = 200_000;
export const MAX_MESSAGE_COUNT = 100;
export const MAX_SAVED_VALUE_COUNT = 1000;
export const MAX_SAVED_STRING_LENGTH = 10_000;

export function createLimitError(code: GameErrorCode, limit: number): GameError {
  return new GameError(code, `${code}: the limit of ${limit} is exceeded`, { limit });
}
