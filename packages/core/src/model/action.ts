/** A number parameter holds a number or an expression; a resource parameter holds an id. */
export type ActionParamValue = string | number | boolean;

/** The values of `Action.appliesTo` that are not object ids. */
export const TARGET_KEYWORDS: readonly string[] = ['self', 'other'];

export interface Action {
  id: string;
  /** The `type` of an action definition. */
  type: string;
  params: Record<string, ActionParamValue>;
  relative: boolean;
  /** `'self'`, `'other'` or an object id. */
  appliesTo: string;
  /** The body of a condition or loop. */
  children?: Action[];
  /** The Otherwise branch of a condition. */
  elseChildren?: Action[];
  disabled?: boolean;
}

/** Returns `actions` and all their descendants in display order. */
export function flattenActions(actions: readonly Action[]): Action[] {
  const flattened: Action[] = [];
  function addAction(action: Action): void {
    flattened.push(action);
    action.children?.forEach(addAction);
    action.elseChildren?.forEach(addAction);
  }
  actions.forEach(addAction);
  return flattened;
}

/** Searches `actions` and all their descendants. */
export function findAction(
  actions: readonly Action[],
  actionId: string | undefined,
): Action | undefined {
  return flattenActions(actions).find(({ id }) => id === actionId);
}
