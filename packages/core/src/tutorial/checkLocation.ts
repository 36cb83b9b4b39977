import {
  type EventSelector,
  findResource,
  getEventKey,
  type ObjectSelector,
  type Project,
  type ProjectLocation,
  type TutorialCheck,
} from '../model';
import { selectEvents, selectObjects } from './selectors';

function locateObject(project: Project, selector: ObjectSelector): ProjectLocation | undefined {
  const [object] = selectObjects(project, selector);
  return object && { kind: 'resource', resourceType: 'objects', resourceId: object.id };
}

/** Returns the location of the object while the event does not exist. */
function locateEvent(project: Project, selector: EventSelector): ProjectLocation | undefined {
  for (const object of selectObjects(project, selector.object)) {
    const [event] = selectEvents(object, selector);
    if (event) return { kind: 'event', objectId: object.id, eventKey: getEventKey(event) };
  }
  return locateObject(project, selector.object);
}

/** Returns what the learner edits to meet `check`; undefined if that is no existing resource. */
export function findTutorialCheckLocation(
  project: Project,
  check: TutorialCheck,
): ProjectLocation | undefined {
  switch (check.kind) {
    case 'gamePlayed':
      return undefined;
    case 'objectExists':
    case 'objectSolid':
      return locateObject(project, check.object);
    case 'instancesPlaced':
      return { kind: 'resource', resourceType: 'rooms', resourceId: project.settings.firstRoomId };
    case 'eventExists':
    case 'eventHasAction':
    case 'eventHasCode':
      return locateEvent(project, check);
    case 'scriptHasCode': {
      const script = findResource(project, 'scripts', check.scriptId);
      return script && { kind: 'script', scriptId: script.id };
    }
  }
}
