import {
  type Action,
  flattenActions,
  type GameObject,
  getActionSources,
  type Project,
} from '@spritefold/core';
import { checkProject, type CompileProblem } from '@spritefold/engine';

import type { ActionProblem } from '../actionForm/formState';

/** Keyed by action id. */
export type ActionProblems = ReadonlyMap<string, ActionProblem>;

function describeProblem(
  action: Action,
  problem: CompileProblem,
  paramName?: string,
): ActionProblem {
  const { message, line, lineText, lineRange } = problem;
  if (action.type === 'runCode') return { message: `Line ${line}: ${message}` };
  // Only a syntax error names its parameter. Any other problem points into the generated code.
  const invalidText = lineText.slice(lineRange.start, lineRange.end);
  const sources = getActionSources(action).filter(({ text }) => text.includes(invalidText));
  const tracedName = sources.length === 1 ? sources[0].paramName : undefined;
  return { message, paramName: paramName ?? tracedName };
}

/** Returns the first problem of each action of `object` that has one. */
export function findActionProblems(project: Project, object: GameObject): ActionProblems {
  const actions = object.events.flatMap((event) => flattenActions(event.actions));
  const problems = new Map<string, ActionProblem>();
  const checkedProject = checkProject(
    project,
    (location) => location.kind === 'action' && location.objectId === object.id,
  );
  for (const problem of checkedProject.problems) {
    const { location } = problem;
    if (location.kind !== 'action') continue;
    const action = actions.find(({ id }) => id === location.actionId);
    if (action && !problems.has(action.id))
      problems.set(action.id, describeProblem(action, problem, location.paramName));
  }
  return problems;
}
