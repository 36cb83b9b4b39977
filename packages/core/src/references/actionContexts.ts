import { describeEvent, getActionLabel } from '../actions';
import {
  type Action,
  type CodeLocation,
  flattenActions,
  type GameEvent,
  type GameObject,
  getEventKey,
  type Project,
} from '../model';
import type { ReferenceSite } from './resourceReference';

export interface ActionContext {
  object: GameObject;
  event: GameEvent;
  action: Action;
}

/** Returns every action of `project`, nested ones included. */
export function listActionContexts(project: Project): ActionContext[] {
  return project.objects.flatMap((object) =>
    object.events.flatMap((event) =>
      flattenActions(event.actions).map((action) => ({ object, event, action })),
    ),
  );
}

export function locateActionReference(
  project: Project,
  { object, event, action }: ActionContext,
  paramName: string | undefined,
): ReferenceSite {
  const location: CodeLocation = {
    kind: 'action',
    objectId: object.id,
    eventKey: getEventKey(event),
    actionId: action.id,
    paramName,
  };
  const labels = [describeEvent(project, event).label, getActionLabel(action)];
  return {
    location,
    holder: { type: 'objects', resource: object },
    description: labels.join(' › '),
  };
}
