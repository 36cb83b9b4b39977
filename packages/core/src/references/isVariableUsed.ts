import { getActionDefinition } from '../actions';
import type { Action, Project } from '../model';
import { listActionContexts } from './actionContexts';
import { listCodeSources } from './codeSources';
import { findVariableMentions, isGlobalvarName } from './variableMentions';

function hasVariableParameter(action: Action, value: string): boolean {
  return getActionDefinition(action.type).parameters.some(
    ({ kind, name }) => kind === 'variable' && action.params[name] === value,
  );
}

/** Searches every object and script, since any of them can reach another instance's variable. */
export function isVariableUsed(project: Project, name: string, isGlobal: boolean): boolean {
  const parameterValue = isGlobal ? `global.${name}` : name;
  const isGlobalvar = isGlobalvarName(project, name);
  const mentions = listCodeSources(project).flatMap(({ text }) => findVariableMentions(text, name));
  return (
    listActionContexts(project).some(({ action }) =>
      hasVariableParameter(action, parameterValue),
    ) || mentions.some((mention) => (mention.isGlobal || isGlobalvar) === isGlobal)
  );
}
