import {
  type EventSelector,
  type GameEvent,
  type GameObject,
  getEventParam,
  type ObjectSelector,
  type Project,
} from '../model';

export function selectObjects(project: Project, selector: ObjectSelector): GameObject[] {
  return project.objects.filter(({ id, spriteId }) => id === selector || spriteId === selector);
}

export function selectEvents(
  object: GameObject,
  { eventKind, eventParam }: EventSelector,
): GameEvent[] {
  return object.events
    .filter((event) => event.kind === eventKind)
    .filter((event) => eventParam === undefined || getEventParam(event) === eventParam);
}
