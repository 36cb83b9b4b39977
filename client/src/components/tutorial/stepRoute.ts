import {
  findTutorialCheckLocation,
  type Project,
  type ProjectLocation,
  selectObjects,
  type TutorialCheck,
} from '@spritefold/core';

import { getLocationRoute, type Route } from '../../navigation/locationRoutes';

/** Returns a string that is equal for two routes when they edit the same thing. */
function getEditorKey(route: Route): string {
  switch (route.name) {
    case 'ObjectEditor':
      return `object:${route.params.objectId}`;
    case 'CodeEditor': {
      const { location } = route.params;
      return location.kind === 'script' ? `script:${location.scriptId}` : route.name;
    }
    default:
      return route.name;
  }
}

function isEditingCodeOfEvent(route: Route, location: ProjectLocation | undefined): boolean {
  if (route.name !== 'CodeEditor' || location?.kind !== 'event') return false;
  const codeLocation = route.params.location;
  return (
    codeLocation.kind === 'action' &&
    codeLocation.objectId === location.objectId &&
    codeLocation.eventKey === location.eventKey
  );
}

function getEditorRoute(
  project: Project,
  check: TutorialCheck,
  location: ProjectLocation | undefined,
): Route {
  if (!location) return { name: 'ProjectHub', params: undefined };
  const route = getLocationRoute(project, location);
  if (route.name !== 'RoomEditor' || check.kind !== 'instancesPlaced') return route;
  const objectId = selectObjects(project, check.object).at(0)?.id;
  return { ...route, params: { ...route.params, objectId } };
}

/** Returns the screen on which the learner meets `check`; undefined if that is `currentRoute`. */
export function findStepRoute(
  project: Project,
  check: TutorialCheck,
  currentRoute: Route,
): Route | undefined {
  if (check.kind === 'gamePlayed') {
    return { name: 'Play', params: { orientation: project.settings.orientation } };
  }
  const location = findTutorialCheckLocation(project, check);
  if (check.kind === 'eventHasCode' && isEditingCodeOfEvent(currentRoute, location)) {
    return undefined;
  }
  const route = getEditorRoute(project, check, location);
  return getEditorKey(route) === getEditorKey(currentRoute) ? undefined : route;
}
