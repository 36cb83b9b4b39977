import type { RoomInstance } from '@spritefold/core';

import { measureCommonEnds } from '../../collections/measureCommonEnds';
import type { SqlStatement } from '../../platform';

// Placement order is stored as a linked list. With a position column, removing or restoring one
// instance would rewrite every row after it.

export interface InstanceRow {
  previous_id: string | null;
  json: string;
}

interface LinkedInstance {
  instance: RoomInstance;
  previousId: string | null;
}

/** Returns the instances of one room in placement order. */
export function readInstanceRows(rows: readonly InstanceRow[]): RoomInstance[] {
  const rowsByPreviousId = new Map(rows.map((row) => [row.previous_id, row]));
  const instances: RoomInstance[] = [];
  let previousId: string | null = null;
  while (instances.length < rows.length) {
    const row = rowsByPreviousId.get(previousId);
    if (!row) throw new Error(`no room_instances row has previous_id ${previousId}`);
    const instance: RoomInstance = JSON.parse(row.json);
    instances.push(instance);
    previousId = instance.id;
  }
  return instances;
}

/** Returns the statements that turn the rows of `savedInstances` into those of `instances`. */
export function buildInstanceStatements(
  projectId: string,
  roomId: string,
  savedInstances: readonly RoomInstance[],
  instances: readonly RoomInstance[],
): SqlStatement[] {
  if (savedInstances === instances) return [];
  const { prefixLength, suffixLength } = measureCommonEnds(savedInstances, instances);
  // The first instance of the common suffix is included: its predecessor may have changed.
  const savedLinks = linkRange(
    savedInstances,
    prefixLength,
    savedInstances.length - suffixLength + 1,
  );
  const links = linkRange(instances, prefixLength, instances.length - suffixLength + 1);

  const statements: SqlStatement[] = [];
  for (const id of savedLinks.keys()) {
    if (links.has(id)) continue;
    statements.push({
      sql: 'DELETE FROM room_instances WHERE project_id = ? AND room_id = ? AND id = ?',
      parameters: [projectId, roomId, id],
    });
  }
  for (const [id, { instance, previousId }] of links) {
    const savedLink = savedLinks.get(id);
    if (savedLink?.instance === instance && savedLink.previousId === previousId) continue;
    statements.push({
      sql: `INSERT OR REPLACE INTO room_instances (project_id, room_id, id, previous_id, json)
        VALUES (?, ?, ?, ?, ?)`,
      parameters: [projectId, roomId, id, previousId, JSON.stringify(instance)],
    });
  }
  return statements;
}

function linkRange(
  instances: readonly RoomInstance[],
  startIndex: number,
  endIndex: number,
): Map<string, LinkedInstance> {
  const links = new Map<string, LinkedInstance>();
  let previousId = startIndex > 0 ? instances[startIndex - 1].id : null;
  for (const instance of instances.slice(startIndex, endIndex)) {
    links.set(instance.id, { instance, previousId });
    previousId = instance.id;
  }
  return links;
}
