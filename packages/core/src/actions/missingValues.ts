import { type Action, findResource, type Project, type ResourceType } from '../model';
import type { ActionParameter } from './parameter';
import { getActionDefinition } from './registry';
import { getParameterValue, getTargetObjectId } from './values';

/** A required resource or variable that was deleted or never chosen. */
export interface MissingValue {
  /** Absent when the missing value is the object in `Action.appliesTo`. */
  paramName?: string;
  /** Tells the creator what to do, for example "Choose a sound". */
  prompt: string;
}

export const RESOURCE_PROMPTS: Record<ResourceType, string> = {
  sprites: 'Choose a sprite',
  sounds: 'Choose a sound',
  backgrounds: 'Choose a background',
  objects: 'Choose an object',
  rooms: 'Choose a room',
  scripts: 'Choose a script',
};

export const VARIABLE_PROMPT = 'Choose a variable';

function findPrompt(
  project: Project,
  action: Action,
  parameter: ActionParameter,
): string | undefined {
  const value = String(getParameterValue(action, parameter));
  if (parameter.kind === 'variable') return value === '' ? VARIABLE_PROMPT : undefined;
  if (parameter.kind !== 'resource' || parameter.isOptional) return undefined;
  const { resourceType } = parameter;
  return findResource(project, resourceType, value) ? undefined : RESOURCE_PROMPTS[resourceType];
}

/** Returns the first value that `action` lacks. Such an action and its children do nothing. */
export function findMissingValue(project: Project, action: Action): MissingValue | undefined {
  for (const parameter of getActionDefinition(action.type).parameters) {
    const prompt = findPrompt(project, action, parameter);
    if (prompt) return { paramName: parameter.name, prompt };
  }
  const objectId = getTargetObjectId(action);
  const isTargetMissing = objectId !== undefined && !findResource(project, 'objects', objectId);
  return isTargetMissing ? { prompt: RESOURCE_PROMPTS.objects } : undefined;
}
