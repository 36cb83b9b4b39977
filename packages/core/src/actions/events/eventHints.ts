import type { Action, EventKind, EventTrigger } from '../../model';
import { createAction, getActionDefinition } from '../registry';

export interface EventHint {
  message: string;
  /** The event that the editor offers to move the action to. */
  suggestedTrigger: EventTrigger;
}

/** Returns a hint if `action` does not work in an event of `eventKind`. */
export function findEventHint(action: Action, eventKind: EventKind): EventHint | undefined {
  const { eventRequirement } = getActionDefinition(action.type);
  if (!eventRequirement || eventRequirement.eventKinds.includes(eventKind)) return undefined;
  const [kind] = eventRequirement.eventKinds;
  return { message: eventRequirement.hint, suggestedTrigger: { kind } };
}

/** Returns the actions of a new event. A Draw event replaces the sprite, so it starts by drawing it. */
export function createInitialActions(eventKind: EventKind): Action[] {
  return eventKind === 'draw' ? [createAction('drawSelf')] : [];
}
