import type { Action, Project } from '../../model';
import { findMissingValue } from '../missingValues';
import { getActionDefinition } from '../registry';
import { createCodeContext } from './codeContext';

/** Complete statements. The text of a Code action is unchanged, so its line numbers are preserved. */
interface StatementsCode {
  kind: 'statements';
  action: Action;
  code: string;
}

/** `header { body } else { elseBody }`. Only an `if` header has a non-empty `elseBody`. */
interface BlockCode {
  kind: 'block';
  action: Action;
  /** `if (…)`, `repeat (…)`, `with (…)` or `after (…)`. */
  header: string;
  body: ActionCode[];
  elseBody: ActionCode[];
}

export type ActionCode = StatementsCode | BlockCode;

function generateActionCode(project: Project, action: Action): ActionCode {
  const definition = getActionDefinition(action.type);
  const context = createCodeContext(project, action);
  const code = definition.generateCode(context);

  if (definition.structure !== 'statement') {
    const elseChildren = definition.structure === 'condition' ? action.elseChildren : undefined;
    return {
      kind: 'block',
      action,
      header: code,
      body: generateActionsCode(project, action.children ?? []),
      elseBody: generateActionsCode(project, elseChildren ?? []),
    };
  }
  const statements: StatementsCode = { kind: 'statements', action, code };
  if (context.target === 'self') return statements;
  const header = `with (${context.target})`;
  return { kind: 'block', action, header, body: [statements], elseBody: [] };
}

/**
 * Returns the script of `actions` as a tree, without disabled actions and those that lack a value.
 * Expressions are inserted as typed, so the result is well formed only if each of an action's
 * `getActionSources` parses on its own.
 */
export function generateActionsCode(project: Project, actions: readonly Action[]): ActionCode[] {
  return actions
    .filter((action) => !action.disabled && !findMissingValue(project, action))
    .map((action) => generateActionCode(project, action));
}
