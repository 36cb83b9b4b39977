import { KEYWORDS } from '@spritefold/script';

import {
  findResource,
  type GameObject,
  getResources,
  type Project,
  type Resource,
  RESOURCE_TYPES,
  type ResourceType,
} from '../../model';
import { cacheByReference } from '../../model/cacheByReference';
import type { FormatCall } from '../definition';

// Built-ins are defined in the engine, which core cannot import. An engine test checks that these
// two cover the name of every built-in variable.
const BUILTIN_NAME_PATTERN = /^(background|bbox|image|keyboard|mouse|room|sprite|view)_[a-z]+$/;
const BUILTIN_NAMES: ReadonlySet<string> = new Set(
  `x y z xstart ystart xprevious yprevious speed direction hspeed vspeed gravity gravity_direction
   friction depth visible solid id object_index mask_index instance_count alarm room score lives
   health current_time delta_time fps persistent`.split(/\s+/),
);

function isReservedName(name: string): boolean {
  return KEYWORDS.has(name) || BUILTIN_NAMES.has(name) || BUILTIN_NAME_PATTERN.test(name);
}

const getResourceNames = cacheByReference(
  (resources: readonly Resource[]) => new Set(resources.map(({ name }) => name)),
);

const getDeclaredNames = cacheByReference(
  (objects: readonly GameObject[]) =>
    new Set(objects.flatMap(({ variables }) => variables.map(({ name }) => name))),
);

function countResourcesNamed(project: Project, name: string): number {
  return RESOURCE_TYPES.filter((type) => getResourceNames(getResources(project, type)).has(name))
    .length;
}

/** Returns a resource's name, qualified if it could mean something else; `''` if it is missing. */
export function formatResourceName(project: Project, type: ResourceType, id: string): string {
  const name = findResource(project, type, id)?.name;
  if (name === undefined) return '';
  const isAmbiguous =
    isReservedName(name) ||
    countResourcesNamed(project, name) > 1 ||
    getDeclaredNames(project.objects).has(name);
  return isAmbiguous ? `${type}.${name}` : name;
}

/** Returns a variable's name, as `self.name` if it could also mean a resource. */
export function formatVariableName(project: Project, name: string): string {
  const isAmbiguous = !isReservedName(name) && countResourcesNamed(project, name) > 0;
  return isAmbiguous ? `self.${name}` : name;
}

export function createCallFormatter(project: Project): FormatCall {
  return (functionName, ...args) => {
    const isOverridden = project.scripts.some((script) => script.name === functionName);
    return `${isOverridden ? 'builtins.' : ''}${functionName}(${args.join(', ')})`;
  };
}
