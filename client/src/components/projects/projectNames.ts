import { describeValidationError, MAX_NAME_LENGTH, validateProjectName } from '@spritefold/core';

type NamedProjects = readonly { name: string }[];

export function getProjectNameError(name: string): string | undefined {
  const error = validateProjectName(name);
  return error && describeValidationError(error);
}

/** Returns `stem` and `suffix`, with a number if a project has that name, within the length limit. */
function getUnusedName(stem: string, suffix: string, projects: NamedProjects): string {
  const usedNames = new Set(projects.map((project) => project.name));
  for (let number = 1; ; number++) {
    const numberedSuffix = number === 1 ? suffix : `${suffix} ${number}`;
    const name =
      [...stem].slice(0, MAX_NAME_LENGTH - numberedSuffix.length).join('') + numberedSuffix;
    if (!usedNames.has(name)) return name;
  }
}

export function getDefaultName(projects: NamedProjects): string {
  return getUnusedName('My game', '', projects);
}

export function getCopyName(name: string, projects: NamedProjects): string {
  return getUnusedName(name, ' copy', projects);
}
