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
import { createSummaryContext, getAppliesTo, getTargetObjectId } from './values';

/** A part of an action's sentence. `text` has no space at either end. */
export type SummarySegment =
  | { kind: 'text'; text: string }
  | { kind: 'value'; text: string }
  | { kind: 'code'; text: string }
  | { kind: 'missing'; text: string }
  | { kind: 'color'; text: string; color: string }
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
      return { kind: 'color', text, color: text };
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

/** Returns `action` as a sentence, such as Move [right] at speed [4]. */
export function summarizeAction(project: Project, action: Action): SummarySegment[] {
  const definition = getActionDefinition(action.type);
  const context = createSummaryContext(action);
  const sentence = definition.getSummaryTemplate(context);
  const isTargetImplied = getAppliesTo(action) === 'self' || sentence.includes('{target}');
  const template = isTargetImplied ? sentence : `${sentence} for {target}`;

  const placeholders = new Map([['{target}', summarizeTarget(project, action)]]);
  for (const parameter of definition.parameters) {
    const value = context.values[parameter.name];
    placeholders.set(`{${parameter.name}}`, summarizeParameter(project, parameter, value));
    placeholders.set(`{-${parameter.name}}`, { kind: 'value', text: String(-value) });
  }
  return template
    .split(/(\{-?\w+\})/)
    .map((part): SummarySegment => placeholders.get(part) ?? { kind: 'text', text: part.trim() })
    .filter((segment) => segment.text !== '');
}

/** Returns the sentence of `action` as plain text, for accessibility labels and lists of uses. */
export function getActionSummaryText(project: Project, action: Action): string {
  return summarizeAction(project, action)
    .map((segment) => segment.text)
    .join(' ');
}
