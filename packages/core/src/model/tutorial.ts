import type { EventKind } from './events';

/**
 * Selects the object with this id, or every object whose sprite has this id. A tutorial cannot know
 * the id of an object that the learner will create, so it names that object's sprite.
 */
export type ObjectSelector = string;

export interface EventSelector {
  object: ObjectSelector;
  eventKind: EventKind;
  /** Compared with `EventTrigger.param`. If it is absent, any parameter matches. */
  eventParam?: string;
}

/** The condition that completes a step. Its ids may dangle, since the learner can delete anything. */
export type TutorialCheck =
  | { kind: 'gamePlayed' }
  | { kind: 'objectExists'; object: ObjectSelector }
  | { kind: 'objectSolid'; object: ObjectSelector }
  | { kind: 'instancesPlaced'; object: ObjectSelector; minCount: number }
  | ({ kind: 'eventExists' } & EventSelector)
  | ({ kind: 'eventHasAction'; actionType: string } & EventSelector)
  | ({ kind: 'eventHasCode'; code: string } & EventSelector)
  | { kind: 'scriptHasCode'; scriptId: string; code: string };

export interface TutorialStep {
  title: string;
  text: string;
  check: TutorialCheck;
}

export interface Tutorial {
  steps: TutorialStep[];
  /** Shown after the last step. */
  conclusion: string;
}
