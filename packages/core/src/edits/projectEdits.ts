import type { GameSettings, Project } from '../model';
import { assertProjectJsonSize, getProjectJsonSize } from '../validation/jsonSize';
import { assertNameLength } from '../validation/names';
import { assertValidSettings } from '../validation/project';
import { applyChanges } from './applyChanges';

export function updateSettings(project: Project, changes: Partial<GameSettings>): Project {
  const result = applyChanges(project, { settings: applyChanges(project.settings, changes) });
  assertValidSettings(result);
  assertProjectJsonSize(getProjectJsonSize(result));
  return result;
}

/** Trims `name`. The game's title follows the name until it is given a different one. */
export function renameProject(project: Project, name: string): Project {
  const trimmedName = name.trim();
  assertNameLength(trimmedName);
  const { title } = project.settings;
  return updateSettings(applyChanges(project, { name: trimmedName }), {
    title: title === project.name ? trimmedName : title,
  });
}
