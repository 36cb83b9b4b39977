import {
  findAction,
  findResource,
  type Project,
  type ProjectLocation,
  type ResourceType,
} from '@spritefold/core';

import type { RouteName, RouteParams } from './routes';

export type Route = { [Name in RouteName]: { name: Name; params: RouteParams[Name] } }[RouteName];

/** Returns the editor that shows `location`. `line` applies if that is the Code editor. */
export function getLocationRoute(
  project: Project,
  location: ProjectLocation,
  line?: number,
): Route {
  switch (location.kind) {
    case 'settings':
      return { name: 'GameSettings', params: undefined };
    case 'resource':
      return getResourceRoute(location.resourceType, location.resourceId);
    case 'event':
      return {
        name: 'ObjectEditor',
        params: { objectId: location.objectId, eventKey: location.eventKey },
      };
    case 'action': {
      const { objectId, eventKey, actionId } = location;
      return isCodeAction(project, objectId, actionId)
        ? { name: 'CodeEditor', params: { location, line } }
        : { name: 'ObjectEditor', params: { objectId, eventKey, actionId } };
    }
    case 'script':
    case 'roomStartCode':
      return { name: 'CodeEditor', params: { location, line } };
  }
}

function getResourceRoute(type: ResourceType, id: string): Route {
  switch (type) {
    case 'sprites':
      return { name: 'SpriteEditor', params: { spriteId: id } };
    case 'sounds':
      return { name: 'SoundEditor', params: { soundId: id } };
    case 'backgrounds':
      return { name: 'BackgroundEditor', params: { backgroundId: id } };
    case 'objects':
      return { name: 'ObjectEditor', params: { objectId: id } };
    case 'rooms':
      return { name: 'RoomEditor', params: { roomId: id } };
    case 'scripts':
      return { name: 'CodeEditor', params: { location: { kind: 'script', scriptId: id } } };
  }
}

function isCodeAction(project: Project, objectId: string, actionId: string): boolean {
  const events = findResource(project, 'objects', objectId)?.events ?? [];
  return events.some(({ actions }) => findAction(actions, actionId)?.type === 'runCode');
}
