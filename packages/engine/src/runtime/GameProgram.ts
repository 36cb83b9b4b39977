import type { Instance } from './instances/Instance';

/** `other` is the other instance of a collision, and `self` again in any other event. */
export type EventHandler = (self: Instance, other: Instance) => void;

/** The code of a game, linked to one `Game`. */
export interface GameProgram {
  /** Parallel to `GameDefinition.objects` and to each object's `events`. */
  objectEvents: EventHandler[][];
  /** Parallel to `GameDefinition.rooms`. */
  roomStartCodes: EventHandler[];
}
