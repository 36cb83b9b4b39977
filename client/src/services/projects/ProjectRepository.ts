import {
  FORMAT_VERSION,
  type Project,
  type ProjectSummary,
  type ResourceByType,
  type ResourceType,
} from '@spritefold/core';

import type { Database } from '../../platform';
import { type InstanceRow, readInstanceRows } from './instanceRows';
import { buildContentStatements } from './resourceRows';

/** Every table, other than `projects`, that has a `project_id` column. */
const PROJECT_CONTENT_TABLES = [
  'resources',
  'room_instances',
  'saved_values',
  'tutorial_progress',
  'catalog_downloads',
];

export interface StoredProjectSummary extends ProjectSummary {
  /** False when the project changed after its thumbnail and size were computed. */
  isCurrent: boolean;
}

interface SummaryRow {
  id: string;
  name: string;
  created_at: number;
  modified_at: number;
  thumbnail_uri: string | null;
  size_bytes: number;
  is_summary_current: number;
}

interface ProjectRow {
  name: string;
  format_version: number;
  settings_json: string;
  tutorial_json: string | null;
}

interface ResourceRow {
  type: ResourceType;
  json: string;
}

/** Maps projects to database rows. Each write is one transaction. */
export class ProjectRepository {
  constructor(private readonly database: Database) {}

  /** Returns the most recently modified project first. */
  async listSummaries(): Promise<StoredProjectSummary[]> {
    const rows = await this.database.queryRows<SummaryRow>(
      `SELECT id, name, created_at, modified_at, thumbnail_uri, size_bytes, is_summary_current
        FROM projects ORDER BY modified_at DESC, rowid DESC`,
    );
    return rows.map((row) => ({
      id: row.id,
      name: row.name,
      createdAt: row.created_at,
      modifiedAt: row.modified_at,
      thumbnailUri: row.thumbnail_uri ?? undefined,
      sizeBytes: row.size_bytes,
      isCurrent: row.is_summary_current === 1,
    }));
  }

  /** Stores the thumbnail and size. They stay outdated if the project changed in the meantime. */
  updateSummary({ id, modifiedAt, thumbnailUri, sizeBytes }: ProjectSummary): Promise<void> {
    return this.database.executeBatch([
      {
        sql: `UPDATE projects
          SET thumbnail_uri = ?, size_bytes = ?, is_summary_current = (modified_at = ?)
          WHERE id = ?`,
        parameters: [thumbnailUri ?? null, sizeBytes, modifiedAt, id],
      },
    ]);
  }

  async loadProject(projectId: string): Promise<Project> {
    const [projectRow] = await this.database.queryRows<ProjectRow | undefined>(
      'SELECT name, format_version, settings_json, tutorial_json FROM projects WHERE id = ?',
      [projectId],
    );
    if (!projectRow) throw new Error(`no project has id ${projectId}`);
    if (projectRow.format_version !== FORMAT_VERSION) {
      throw new Error(`format_version ${projectRow.format_version} is not ${FORMAT_VERSION}`);
    }
    const resourceRows = await this.database.queryRows<ResourceRow>(
      'SELECT type, json FROM resources WHERE project_id = ? ORDER BY position',
      [projectId],
    );
    const instanceRowsByRoomId = await this.loadInstanceRows(projectId);

    return {
      formatVersion: projectRow.format_version,
      name: projectRow.name,
      settings: JSON.parse(projectRow.settings_json),
      sprites: parseResources(resourceRows, 'sprites'),
      sounds: parseResources(resourceRows, 'sounds'),
      backgrounds: parseResources(resourceRows, 'backgrounds'),
      objects: parseResources(resourceRows, 'objects'),
      rooms: parseResources(resourceRows, 'rooms').map((room) => ({
        ...room,
        instances: readInstanceRows(instanceRowsByRoomId.get(room.id) ?? []),
      })),
      scripts: parseResources(resourceRows, 'scripts'),
      ...(projectRow.tutorial_json !== null && { tutorial: JSON.parse(projectRow.tutorial_json) }),
    };
  }

  insertProject(projectId: string, project: Project): Promise<void> {
    const now = Date.now();
    const { name, formatVersion, settings, tutorial } = project;
    const settingsJson = JSON.stringify(settings);
    const tutorialJson = tutorial ? JSON.stringify(tutorial) : null;
    return this.database.executeBatch([
      {
        sql: `INSERT INTO projects
          (id, name, format_version, settings_json, tutorial_json, created_at, modified_at)
          VALUES (?, ?, ?, ?, ?, ?, ?)`,
        parameters: [projectId, name, formatVersion, settingsJson, tutorialJson, now, now],
      },
      ...buildContentStatements(projectId, undefined, project),
    ]);
  }

  /** Writes only the rows in which `project` differs from `savedProject`. */
  saveChanges(projectId: string, savedProject: Project, project: Project): Promise<void> {
    return this.database.executeBatch([
      {
        sql: `UPDATE projects SET name = ?, settings_json = ?, modified_at = ?, is_summary_current = 0
          WHERE id = ?`,
        parameters: [project.name, JSON.stringify(project.settings), Date.now(), projectId],
      },
      ...buildContentStatements(projectId, savedProject, project),
    ]);
  }

  deleteProject(projectId: string): Promise<void> {
    const parameters = [projectId];
    return this.database.executeBatch([
      { sql: 'DELETE FROM projects WHERE id = ?', parameters },
      ...PROJECT_CONTENT_TABLES.map((table) => ({
        sql: `DELETE FROM ${table} WHERE project_id = ?`,
        parameters,
      })),
    ]);
  }

  private async loadInstanceRows(projectId: string): Promise<Map<string, InstanceRow[]>> {
    const rows = await this.database.queryRows<InstanceRow & { room_id: string }>(
      'SELECT room_id, previous_id, json FROM room_instances WHERE project_id = ?',
      [projectId],
    );
    const rowsByRoomId = new Map<string, InstanceRow[]>();
    for (const row of rows) {
      const roomRows = rowsByRoomId.get(row.room_id) ?? [];
      roomRows.push(row);
      rowsByRoomId.set(row.room_id, roomRows);
    }
    return rowsByRoomId;
  }
}

function parseResources<Type extends ResourceType>(
  rows: readonly ResourceRow[],
  type: Type,
): ResourceByType[Type][] {
  return rows.filter((row) => row.type === type).map((row) => JSON.parse(row.json));
}
