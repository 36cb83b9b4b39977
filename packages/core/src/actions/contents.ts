import type { Action, ResourceType } from '../model';
import { isExpressionParameter } from './parameter';
import { getActionDefinition } from './registry';
import { getParameterValue, getTargetObjectId } from './values';

export interface ActionResourceReference {
  resourceType: ResourceType;
  resourceId: string;
  /** Absent when the reference is `Action.appliesTo`. */
  paramName?: string;
}

/** Script text that the creator typed into a parameter. */
export interface ActionSource {
  kind: 'expression' | 'statements';
  paramName: string;
  text: string;
}

/** Returns the resource ids that `action` itself holds, without those of its children. */
export function getActionResourceReferences(action: Action): ActionResourceReference[] {
  const references: ActionResourceReference[] = [];
  for (const parameter of getActionDefinition(action.type).parameters) {
    if (parameter.kind !== 'resource') continue;
    const resourceId = String(getParameterValue(action, parameter));
    references.push({
      resourceType: parameter.resourceType,
      resourceId,
      paramName: parameter.name,
    });
  }
  references.push({ resourceType: 'objects', resourceId: getTargetObjectId(action) ?? '' });
  return references.filter((reference) => reference.resourceId !== '');
}

/** Returns the expressions and code that `action` itself holds, without those of its children. */
export function getActionSources(action: Action): ActionSource[] {
  return getActionDefinition(action.type).parameters.flatMap((parameter): ActionSource[] => {
    const text = getParameterValue(action, parameter);
    const paramName = parameter.name;
    if (typeof text !== 'string' || text === '') return [];
    if (parameter.kind === 'code') return [{ kind: 'statements', paramName, text }];
    return isExpressionParameter(parameter) ? [{ kind: 'expression', paramName, text }] : [];
  });
}
