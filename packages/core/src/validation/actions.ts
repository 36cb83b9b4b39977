import { type Action, MAX_ACTION_NESTING_DEPTH, type Project } from '../model';
import { assertId, assertWithinLimit } from './values';

/** `depth` is 1 for an action in an event's own list. */
export function assertActionDepth(depth: number): void {
  assertWithinLimit('actionsTooDeep', 'action depth', depth, MAX_ACTION_NESTING_DEPTH);
}

export function assertValidActions(project: Project, actions: readonly Action[], depth = 1): void {
  for (const action of actions) {
    assertActionDepth(depth);
    assertId(action.id);
    assertValidActions(project, action.children ?? [], depth + 1);
    assertValidActions(project, action.elseChildren ?? [], depth + 1);
  }
}
