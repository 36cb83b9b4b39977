import { quoteString } from '@spritefold/script';

import type { Action, ActionParamValue, Project } from '../../model';
import type { CodeContext } from '../definition';
import type { ActionParameter } from '../parameter';
import { getActionDefinition } from '../registry';
import { createSummaryContext, getAppliesTo, getTargetObjectId } from '../values';
import { removeComments } from './expressions';
import { formatColor, formatKey, formatNumberLiteral } from './literals';
import { createCallFormatter, formatResourceName, formatVariableName } from './names';
import { getDefaultTimerName } from './timerNames';

function formatArgument(
  project: Project,
  parameter: ActionParameter,
  value: ActionParamValue,
): string {
  const text = String(value);
  switch (parameter.kind) {
    case 'number':
    case 'direction':
    case 'expression':
      return typeof value === 'number' ? formatNumberLiteral(value) : removeComments(text);
    case 'color':
      return formatColor(text, createCallFormatter(project));
    case 'key':
      return formatKey(text, createCallFormatter(project));
    case 'choice':
      return parameter.options.find((option) => option.value === value)?.code ?? '';
    case 'resource':
      return formatResourceName(project, parameter.resourceType, text);
    case 'text':
      return quoteString(text);
    case 'variable':
      return formatVariableName(project, text);
    case 'toggle':
    case 'code':
      return text;
  }
}

export function createCodeContext(project: Project, action: Action): CodeContext {
  const summaryContext = createSummaryContext(action);
  const args = getActionDefinition(action.type).parameters.map((parameter) => [
    parameter.name,
    formatArgument(project, parameter, summaryContext.values[parameter.name]),
  ]);
  const objectId = getTargetObjectId(action);
  return {
    ...summaryContext,
    args: Object.fromEntries(args),
    target:
      objectId === undefined
        ? getAppliesTo(action)
        : formatResourceName(project, 'objects', objectId),
    formatCall: createCallFormatter(project),
    getDefaultTimerName: () => getDefaultTimerName(project, action.id),
  };
}
