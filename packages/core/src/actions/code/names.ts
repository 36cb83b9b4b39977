import {
  findResource,
  getResources,
  type Project,
  RESOURCE_TYPES,
  type ResourceType,
} from '../../model';
import type { FormatCall } from '../definition';

function countResourcesNamed(project: Project, name: string): number {
  return RESOURCE_TYPES.filter((type) =>
    getResources(project, type).some((resource) => resource.name === name),
  ).length;
}

/** Returns the name of a resource in script, qualified if it is ambiguous; `''` if it is missing. */
export function formatResourceName(project: Project, type: ResourceType, id: string): string {
  const name = findResource(project, type, id)?.name;
  if (name === undefined) return '';
  return countResourcesNamed(project, name) > 1 ? `${type}.${name}` : name;
}

export function createCallFormatter(project: Project): FormatCall {
  return (functionName, ...args) => {
    const isOverridden = project.scripts.some((script) => script.name === functionName);
    return `${isOverridden ? 'builtins.' : ''}${functionName}(${args.join(', ')})`;
  };
}
