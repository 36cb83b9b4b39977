import {
  listObjectVariables,
  type Project,
  type RoomInstance,
  type VariableDeclaration,
  type VariableValue,
} from '../model';
import { ValidationError } from '../validation';
import { requireResource } from '../validation/values';
import { updateInstances } from './instanceEdits';

function isVariableDeclared(project: Project, objectId: string, name: string): boolean {
  const object = requireResource(project, 'objects', objectId);
  return listObjectVariables(project, object).some((variable) => variable.name === name);
}

function createOverrideChanges(overrides: VariableDeclaration[]): Pick<RoomInstance, 'variables'> {
  return { variables: overrides.length > 0 ? overrides : undefined };
}

/** Gives the instances their own initial value. `undefined` returns them to the object's value. */
export function setInstanceVariable(
  project: Project,
  roomId: string,
  instanceIds: Iterable<string>,
  name: string,
  initialValue: VariableValue | undefined,
): Project {
  return updateInstances(project, roomId, instanceIds, ({ objectId, variables = [] }) => {
    if (!isVariableDeclared(project, objectId, name)) {
      throw new ValidationError('notFound', `object "${objectId}" has no variable "${name}"`);
    }
    const overrides = new Map(variables.map((variable) => [variable.name, variable]));
    if (initialValue === undefined) overrides.delete(name);
    else overrides.set(name, { name, initialValue });
    return createOverrideChanges([...overrides.values()]);
  });
}

/** Removes the overrides of variables that an instance's object no longer declares or inherits. */
export function removeUndeclaredOverrides(project: Project): Project {
  return project.rooms.reduce((result, room) => {
    const instanceIds = room.instances.filter(({ variables }) => variables).map(({ id }) => id);
    return updateInstances(result, room.id, instanceIds, ({ objectId, variables = [] }) =>
      createOverrideChanges(
        variables.filter(({ name }) => isVariableDeclared(project, objectId, name)),
      ),
    );
  }, project);
}
