import type { CodeLocation } from '@spritefold/core';
import type { ProblemDetails, SourceLine } from '@spritefold/script';

/** Each comment lists the `details` that the code's wording uses. */
export type GameErrorCode =
  | 'unsetVariable' // name, suggestion
  | 'wrongType' // expected, actual: 'number', 'string' or 'array'
  | 'textPlusNumber'
  | 'divisionByZero'
  | 'numberTooLarge'
  | 'indexOutOfRange' // actual: the index, limit: the length
  | 'invalidArgument' // name: the parameter, expected: in the user's words ('0 or more'), actual
  | 'noSuchInstance' // name: the variable or object, if known
  | 'noSuchResource' // expected: 'sprite', 'room', 'list' and so on, actual: the handle
  | 'requires3dRoom'
  | 'requiresDrawEvent'
  | 'requiresWorldDrawEvent'
  | 'infiniteLoop'
  | 'callDepthExceeded'
  | 'nestingTooDeep'
  | 'tooManyInstances' // limit
  | 'tooManyNewInstances' // limit
  | 'tooManyStructures' // limit
  | 'tooManyDrawCommands' // limit
  | 'tooManyTimers' // limit
  | 'tooManyCollisions' // limit
  | 'tooManyMessages' // limit
  | 'tooManySavedValues' // limit
  | 'tooManyValues' // limit
  | 'arrayTooLong' // limit
  | 'stringTooLong' // limit
  | 'textureMemoryExceeded' // limit: in megabytes
  | 'internalError';

/** Where a source text comes from, in the names that the creator sees. */
export interface SourceOrigin {
  location: CodeLocation;
  objectName?: string;
  /** Such as "Collision with wall". */
  eventLabel?: string;
  /** Starts at 1, and counts nested actions in display order. */
  actionNumber?: number;
  actionLabel?: string;
  scriptName?: string;
  roomName?: string;
}

export type ErrorSite = SourceOrigin & SourceLine;

/** An error that stops a game. `describeGameError` words it for the creator. */
export class GameError extends Error {
  /** Ids of the statements that were running, innermost first. Generated code appends them. */
  readonly siteIds: number[] = [];
  /** `siteIds` resolved by `ScriptState.toGameError`. */
  sites: ErrorSite[] = [];

  constructor(
    readonly code: GameErrorCode,
    message: string,
    readonly details: ProblemDetails = {},
  ) {
    super(message);
    this.name = 'GameError';
  }
}
