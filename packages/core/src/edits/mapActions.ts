import type { Action, GameEvent } from '../model';
import { applyChanges } from './applyChanges';

type GetActionChanges = (action: Action) => Partial<Pick<Action, 'params' | 'appliesTo'>>;

function mapActions(actions: Action[], getChanges: GetActionChanges): Action[] {
  return actions.map((action) =>
    applyChanges(action, {
      ...getChanges(action),
      children: action.children && mapActions(action.children, getChanges),
      elseChildren: action.elseChildren && mapActions(action.elseChildren, getChanges),
    }),
  );
}

/** Changes every action of `events`. Events and actions that stay equal keep their references. */
export function mapEventActions(events: GameEvent[], getChanges: GetActionChanges): GameEvent[] {
  return events.map((event) =>
    applyChanges(event, { actions: mapActions(event.actions, getChanges) }),
  );
}
