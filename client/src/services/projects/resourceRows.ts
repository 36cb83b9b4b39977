import {
  getResources,
  type Project,
  type Resource,
  RESOURCE_TYPES,
  type ResourceType,
} from '@spritefold/core';

import type { SqlStatement } from '../../platform';
import { buildInstanceStatements } from './instanceRows';

/**
 * Returns the statements that turn the resource and instance rows of `savedProject` into those of
 * `project`. Edits keep the references of what they leave unchanged, so comparing them suffices.
 */
export function buildContentStatements(
  projectId: string,
  savedProject: Project | undefined,
  project: Project,
): SqlStatement[] {
  const resourceStatements = RESOURCE_TYPES.flatMap((type) =>
    buildResourceStatements(
      projectId,
      type,
      savedProject ? getResources(savedProject, type) : [],
      getResources(project, type),
    ),
  );

  const savedInstancesByRoomId = new Map(
    savedProject?.rooms.map((room) => [room.id, room.instances]),
  );
  const instancesByRoomId = new Map(project.rooms.map((room) => [room.id, room.instances]));
  const roomIds = new Set([...savedInstancesByRoomId.keys(), ...instancesByRoomId.keys()]);
  const instanceStatements = [...roomIds].flatMap((roomId) =>
    buildInstanceStatements(
      projectId,
      roomId,
      savedInstancesByRoomId.get(roomId) ?? [],
      instancesByRoomId.get(roomId) ?? [],
    ),
  );

  return resourceStatements.concat(instanceStatements);
}

function buildResourceStatements(
  projectId: string,
  type: ResourceType,
  savedResources: readonly Resource[],
  resources: readonly Resource[],
): SqlStatement[] {
  if (savedResources === resources) return [];
  const statements: SqlStatement[] = [];

  const ids = new Set(resources.map((resource) => resource.id));
  for (const { id } of savedResources) {
    if (ids.has(id)) continue;
    statements.push({
      sql: 'DELETE FROM resources WHERE project_id = ? AND id = ?',
      parameters: [projectId, id],
    });
  }

  const savedPositions = new Map(savedResources.map((resource, position) => [resource, position]));
  resources.forEach((resource, position) => {
    const savedPosition = savedPositions.get(resource);
    if (savedPosition === undefined) {
      // A room's instances have their own table.
      const json = JSON.stringify({ ...resource, instances: undefined });
      statements.push({
        sql: `INSERT OR REPLACE INTO resources (project_id, id, type, position, json)
          VALUES (?, ?, ?, ?, ?)`,
        parameters: [projectId, resource.id, type, position, json],
      });
    } else if (savedPosition !== position) {
      statements.push({
        sql: 'UPDATE resources SET position = ? WHERE project_id = ? AND id = ?',
        parameters: [position, projectId, resource.id],
      });
    }
  });
  return statements;
}
