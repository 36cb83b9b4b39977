import { getActionDefinition } from '../actions';
import { type Action, flattenActions, type Project } from '../model';
import { listCodeSources } from './codeSources';
import { findVariableMentions } from './variableMentions';

function hasVariableParameter(action: Action, value: string): boolean {
  return getActionDefinition(action.type).parameters.some(
    ({ kind, name }) => kind === 'variable' && action.params[name] === value,
  );
}

/** Searches every object and script, since any of them can reach another instance's variable. */
export function isVariableUsed(project: Project, name: string, isGlobal: boolean): boolean {
  const actions = project.objects
    .flatMap(({ events }) => events)
    .flatMap((event) => flattenActions(event.actions));
  return (
    actions.some((action) => hasVariableParameter(action, isGlobal ? `global.${name}` : name)) ||
    listCodeSources(project).some(({ text }) =>
      findVariableMentions(text, name).some((mention) => mention.isGlobal === isGlobal),
    )
  );
}
