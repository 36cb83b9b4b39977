import {
  MAX_RESOURCE_JSON_BYTES,
  MAX_ROOM_INSTANCE_COUNT,
  type Project,
  type RoomInstance,
} from '../model';
import { measureJson } from './jsonSize';
import { ValidationError } from './ValidationError';
import {
  assertBoundedNumber,
  assertId,
  assertUnique,
  assertWithinLimit,
  formatValue,
} from './values';
import { assertValidVariables } from './variables';

export function assertInstanceCount(instanceCount: number): void {
  assertWithinLimit('tooManyInstances', 'instanceCount', instanceCount, MAX_ROOM_INSTANCE_COUNT);
}

/** Checks all the instances of a room, or only those that an edit changed. */
export function assertValidInstances(project: Project, instances: readonly RoomInstance[]): void {
  assertInstanceCount(instances.length);
  const objectIds = new Set(project.objects.map((object) => object.id));
  for (const instance of instances) {
    assertId(instance.id);
    assertBoundedNumber('x', instance.x);
    assertBoundedNumber('y', instance.y);
    if (!objectIds.has(instance.objectId)) {
      throw new ValidationError('notFound', `objects has no id ${formatValue(instance.objectId)}`);
    }
    if (instance.variables) {
      assertValidVariables(instance.variables);
      const sizeBytes = measureJson(instance);
      assertWithinLimit(
        'instanceTooLarge',
        'instance sizeBytes',
        sizeBytes,
        MAX_RESOURCE_JSON_BYTES,
      );
    }
  }
  const instanceIds = instances.map((instance) => instance.id);
  assertUnique('invalidData', 'instance id', instanceIds);
}
