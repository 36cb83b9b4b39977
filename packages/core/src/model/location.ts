import type { ResourceType } from './resourceTypes';

/** Something in a project that holds script text. */
export type CodeLocation =
  | { kind: 'script'; scriptId: string }
  | { kind: 'roomStartCode'; roomId: string }
  | { kind: 'action'; objectId: string; eventKey: string; actionId: string; paramName?: string };

/** Something in a project that an editor can open. Errors and references carry one. */
export type ProjectLocation =
  | CodeLocation
  | { kind: 'settings' }
  | { kind: 'resource'; resourceType: ResourceType; resourceId: string }
  | { kind: 'event'; objectId: string; eventKey: string };
