import {
  type Action,
  type ActionParamValue,
  findResource,
  type Project,
  type ResourceType,
} from '../model';
import { getKeyLabel } from './keyLabels';
import { RESOURCE_PROMPTS, VARIABLE_PROMPT } from './missingValues';
import type { ActionParameter } from './parameter';
import { getActionDefinition } from './registry';
import { createSummaryContext, getAppliesTo, getParameterValue, getTargetObjectId } from './values';

/** A part of an action's sentence. `text` has no space at either end. */
export type SummarySegment =
  | { kind: 'text' | 'value' | 'code' | 'color' | 'missing'; text: string }
  | { kind: 'resource'; text: string; resourceType: ResourceType; resourceId: string };

const DIRECTION_LABELS = new Map<ActionParamValue, string>([
  [0, 'right'],
  [45, 'up-right'],
  [90, 'up'],
  [135, 'up-left'],
  [180, 'left'],
  [225, 'down-left'],
  [270, 'down'],
  [315, 'down-right'],
]);

function summarizeResource(
  project: Project,
  resourceType: ResourceType,
  resourceId: string,
): SummarySegment {
  const resource = findResource(project, resourceType, resourceId);
  return resource
    ? { kind: 'resource', text: resource.name, resourceType, resourceId }
    : { kind: 'missing', text: RESOURCE_PROMPTS[resourceType].toLowerCase() };
}

function summarizeParameter(
  project: Project,
  parameter: ActionParameter,
  value: ActionParamValue,
): SummarySegment {
  const text = String(value).trim();
  switch (parameter.kind) {
    case 'resource':
      return summarizeResource(project, parameter.resourceType, text);
    case 'variable':
      return text
        ? { kind: 'value', text }
        : { kind: 'missing', text: VARIABLE_PROMPT.toLowerCase() };
    case 'direction': {
      const angle = typeof value === 'number' ? `${value}°` : text;
      return { kind: 'value', text: DIRECTION_LABELS.get(value) ?? angle };
    }
    case 'choice': {
      const option = parameter.options.find((candidate) => candidate.value === value);
      return { kind: 'value', text: option?.label.toLowerCase() ?? text };
    }
    case 'key':
      return { kind: 'value', text: getKeyLabel(text) };
    case 'color':
      return { kind: 'color', text };
    case 'code':
      return { kind: 'code', text };
    case 'number':
    case 'expression':
    case 'text':
    case 'toggle':
      return { kind: 'value', text };
  }
}

function summarizeTarget(project: Project, action: Action): SummarySegment {
  const objectId = getTargetObjectId(action);
  return objectId === undefined
    ? { kind: 'value', text: getAppliesTo(action) }
    : summarizeResource(project, 'objects', objectId);
}

/** Returns the segments for `placeholder`, the text between a pair of braces in a template. */
function resolvePlaceholder(
  project: Project,
  action: Action,
  placeholder: string,
): SummarySegment[] {
  if (placeholder === 'target' || placeholder === 'targets') {
    const target = summarizeTarget(project, action);
    const isEveryInstance = placeholder === 'targets' && target.kind === 'resource';
    return isEveryInstance ? [{ kind: 'text', text: 'every' }, target] : [target];
  }

  const names = placeholder.split(/[,|]/);
  const parameters = getActionDefinition(action.type).parameters.filter(({ name }) =>
    names.includes(name),
  );
  const values = parameters.map((parameter) => getParameterValue(action, parameter));
  if (values.every((value) => typeof value === 'number')) {
    if (placeholder.includes(',')) return [{ kind: 'value', text: values.join(', ') }];
    if (placeholder.includes('|')) return [{ kind: 'value', text: String(Math.abs(values[0])) }];
  }
  return parameters.map((parameter, index) =>
    summarizeParameter(project, parameter, values[index]),
  );
}

function getTemplate(action: Action): string {
  const context = createSummaryContext(action);
  const template = getActionDefinition(action.type).getSummaryTemplate(context);
  const isTargetImplied = context.appliesToSelf || template.includes('{target');
  return isTargetImplied ? template : `${template} for {targets}`;
}

/** Returns `action` as a sentence, such as Move [right] at speed [4]. */
export function summarizeAction(project: Project, action: Action): SummarySegment[] {
  const segments: SummarySegment[] = [];
  for (const part of getTemplate(action).split(/(\{.+?\})/)) {
    if (part.startsWith('{')) {
      segments.push(...resolvePlaceholder(project, action, part.slice(1, -1)));
    } else {
      const pluralEnding = segments.at(-1)?.text === '1' ? '' : 's';
      segments.push({ kind: 'text', text: part.replace('(s)', pluralEnding).trim() });
    }
  }
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the sentence of `action` as plain text, for accessibility labels and lists of uses. */
export function getActionSummaryText(project: Project, action: Action): string {
  return summarizeAction(project, action)
    .map((segment) => segment.text)
    .join(' ');
}

/** Returns the title of `action`, such as "Set motion" or "Destroy other". */
export function getActionLabel(action: Action): string {
  const { label, targetLabels } = getActionDefinition(action.type);
  if (!targetLabels || action.appliesTo === 'self') return label;
  return action.appliesTo === 'other' ? targetLabels.other : targetLabels.object;
}
