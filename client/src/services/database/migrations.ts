/** Migration N is at index N - 1. A released migration never changes: append a new one. */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE projects (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      format_version INTEGER NOT NULL,
      settings_json TEXT NOT NULL,
      tutorial_json TEXT,
      created_at INTEGER NOT NULL,
      modified_at INTEGER NOT NULL,
      thumbnail_uri TEXT,
      size_bytes INTEGER NOT NULL DEFAULT 0,
      is_summary_current INTEGER NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE resources (
      project_id TEXT NOT NULL,
      id TEXT NOT NULL,
      type TEXT NOT NULL,
      position INTEGER NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (project_id, id)
    )`,
    `CREATE TABLE room_instances (
      project_id TEXT NOT NULL,
      room_id TEXT NOT NULL,
      id TEXT NOT NULL,
      previous_id TEXT,
      json TEXT NOT NULL,
      PRIMARY KEY (project_id, room_id, id)
    )`,
    `CREATE TABLE saved_values (
      project_id TEXT NOT NULL,
      name TEXT NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (project_id, name)
    )`,
    `CREATE TABLE tutorial_progress (
      project_id TEXT NOT NULL PRIMARY KEY,
      json TEXT NOT NULL
    )`,
    `CREATE TABLE news_items (
      id TEXT NOT NULL PRIMARY KEY,
      position INTEGER NOT NULL,
      date TEXT NOT NULL,
      title TEXT NOT NULL,
      body TEXT NOT NULL,
      link TEXT,
      is_read INTEGER NOT NULL
    )`,
    `CREATE TABLE catalog_items (
      id TEXT NOT NULL PRIMARY KEY,
      position INTEGER NOT NULL,
      title TEXT NOT NULL,
      level TEXT NOT NULL,
      kind TEXT NOT NULL,
      size_bytes INTEGER NOT NULL,
      package_key TEXT NOT NULL
    )`,
    `CREATE TABLE catalog_downloads (
      item_id TEXT NOT NULL PRIMARY KEY,
      project_id TEXT NOT NULL
    )`,
  ],
];
