import { getResources, MAX_NAME_LENGTH, type Project, type ResourceType } from '../model';

const DEFAULT_NAMES: Record<ResourceType, string> = {
  sprites: 'sprite1',
  sounds: 'sound1',
  backgrounds: 'background1',
  objects: 'object1',
  rooms: 'room1',
  scripts: 'script1',
};

/** Turns "Héro walk (2)" into "Hero_walk_2". The result is empty if `text` has no letter A to Z. */
function convertToIdentifier(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/^[^A-Za-z]+|\W+$/g, '')
    .replace(/\W+/g, '_')
    .slice(0, MAX_NAME_LENGTH);
}

/**
 * Returns a valid name that no resource of `type` has. `preferredName` may be any text, such as a
 * file name without its extension. A used name gets the next unused number: `coin2`, `level4`.
 */
export function getUniqueResourceName(
  project: Project,
  type: ResourceType,
  preferredName = '',
): string {
  const usedNames = new Set(getResources(project, type).map((resource) => resource.name));
  const baseName = convertToIdentifier(preferredName) || DEFAULT_NAMES[type];
  const stem = baseName.replace(/\d{1,9}$/, '');

  let name = baseName;
  let suffix = Number(baseName.slice(stem.length) || 1);
  while (usedNames.has(name)) {
    suffix += 1;
    name = `${stem.slice(0, MAX_NAME_LENGTH - String(suffix).length)}${suffix}`;
  }
  return name;
}
