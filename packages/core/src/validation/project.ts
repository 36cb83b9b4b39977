import {
  flattenActions,
  getResources,
  MAX_RESOURCE_JSON_BYTES,
  type Project,
  RESOURCE_TYPES,
} from '../model';
import { assertFields, SettingsRules } from './fieldRules';
import { assertProjectJsonSize, getProjectJsonSize, measureJson } from './jsonSize';
import { assertNameLength } from './names';
import { assertResourceCount, assertValidResource } from './resources';
import { assertUnique, assertWithinLimit, requireResource, runWithErrorPrefix } from './values';
import { assertValidVariables } from './variables';

export function assertValidSettings(project: Project): void {
  const { settings } = project;
  assertFields(SettingsRules, settings);
  requireResource(project, 'rooms', settings.firstRoomId);
  assertValidVariables(settings.globalVariables);
  const sizeBytes = measureJson(settings);
  assertWithinLimit('settingsTooLarge', 'settings sizeBytes', sizeBytes, MAX_RESOURCE_JSON_BYTES);
}

function assertUniqueIds(project: Project): void {
  const events = project.objects.flatMap((object) => object.events);
  const itemsByKind = {
    resource: RESOURCE_TYPES.flatMap((type) => getResources(project, type)),
    action: events.flatMap((event) => flattenActions(event.actions)),
    instance: project.rooms.flatMap((room) => room.instances),
  };
  for (const [kind, items] of Object.entries(itemsByKind)) {
    const ids = items.map((item) => item.id);
    assertUnique('invalidData', `${kind} id`, ids);
  }
}

/** Checks every rule, limit and reference of `project`. Edits check only what they change. */
export function assertValidProject(project: Project): void {
  assertNameLength(project.name);
  for (const type of RESOURCE_TYPES) assertResourceCount(type, getResources(project, type).length);
  for (const type of RESOURCE_TYPES) {
    getResources(project, type).forEach((resource, index) => {
      runWithErrorPrefix(`${type}[${index}]`, () => assertValidResource(project, type, resource));
    });
  }
  runWithErrorPrefix('settings', () => assertValidSettings(project));
  assertUniqueIds(project);
  assertProjectJsonSize(getProjectJsonSize(project));
}
