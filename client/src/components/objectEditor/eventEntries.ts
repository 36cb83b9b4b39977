import {
  type GameEvent,
  type GameObject,
  getEventKey,
  listInheritedEvents,
  type Project,
} from '@spritefold/core';

export interface EventEntry {
  eventKey: string;
  event: GameEvent;
  /** The ancestor that defines an inherited event. */
  owner?: GameObject;
}

/** Returns the object's own events, then those that it inherits. */
export function listEventEntries(project: Project, object: GameObject): EventEntry[] {
  const inherited = listInheritedEvents(project, object);
  return [
    ...object.events.map((event) => ({ eventKey: getEventKey(event), event })),
    ...inherited.map(({ item, owner }) => ({ eventKey: getEventKey(item), event: item, owner })),
  ];
}
