import {
  type Action,
  type EventTrigger,
  findEvent,
  type GameEvent,
  type GameObject,
  getEventKey,
  type Project,
} from '../model';
import { ValidationError } from '../validation';
import { requireResource } from '../validation/values';
import { applyChanges } from './applyChanges';
import { updateResource } from './resourceEdits';

export function requireEvent(object: GameObject, eventKey: string): GameEvent {
  const event = findEvent(object.events, eventKey);
  if (!event) {
    throw new ValidationError('notFound', `object "${object.id}" has no event "${eventKey}"`);
  }
  return event;
}

function createEvent({ kind, param, phase }: EventTrigger, actions: Action[]): GameEvent {
  return applyChanges<GameEvent>({ kind, actions }, { param, phase });
}

export function addEvent(
  project: Project,
  objectId: string,
  trigger: EventTrigger,
  actions: Action[] = [],
): Project {
  const object = requireResource(project, 'objects', objectId);
  const events = [...object.events, createEvent(trigger, actions)];
  return updateResource(project, 'objects', objectId, { events });
}

export function removeEvent(project: Project, objectId: string, eventKey: string): Project {
  const object = requireResource(project, 'objects', objectId);
  const removedEvent = requireEvent(object, eventKey);
  const events = object.events.filter((event) => event !== removedEvent);
  return updateResource(project, 'objects', objectId, { events });
}

/** Keeps the event's actions and position. Its key becomes `getEventKey(trigger)`. */
export function changeEventTrigger(
  project: Project,
  objectId: string,
  eventKey: string,
  trigger: EventTrigger,
): Project {
  const object = requireResource(project, 'objects', objectId);
  const changedEvent = requireEvent(object, eventKey);
  if (getEventKey(trigger) === eventKey) return project;
  const events = object.events.map((event) =>
    event === changedEvent ? createEvent(trigger, event.actions) : event,
  );
  return updateResource(project, 'objects', objectId, { events });
}
