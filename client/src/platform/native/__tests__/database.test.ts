import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';

import { openDatabase } from '../database';

const INSERT_NOTE = 'INSERT INTO notes (id, text) VALUES (?, ?)';

let SQL;
let sqlite;

function runStatement(sql, parameters) {
  const rows = [];
  sqlite.each(sql, parameters, (row) => rows.push(row));
  return rows;
}

/** Behaves as the patched SQLitePlugin.java and SQLite.m do: it stops at the first failure. */
function executeNativeBatch({ executes }, onSuccess) {
  const results = [];
  for (const { sql, params } of executes) {
    try {
      results.push({ type: 'success', result: { rows: runStatement(sql, params) } });
    } catch (error) {
      results.push({ type: 'error', result: { message: error.message } });
      break;
    }
  }
  setImmediate(() => onSuccess(results));
}

beforeAll(async () => {
  SQL = await initSqlJs();
});

beforeEach(() => {
  sqlite = new SQL.Database();
  sqlite.run('CREATE TABLE notes (id INTEGER PRIMARY KEY, text TEXT)');
  NativeModules.SQLite = {
    open: jest.fn((_options, onSuccess) => setImmediate(onSuccess)),
    delete: (_options, onSuccess) => onSuccess(),
    backgroundExecuteSqlBatch: executeNativeBatch,
  };
});

afterEach(() => {
  // The library opens each name only once, until it is deleted.
  jest.requireActual('react-native-sqlite-storage').deleteDatabase('spritefold.db');
  sqlite.close();
});

it('opens the database in a directory that iOS backs up', async () => {
  await openDatabase();

  expect(NativeModules.SQLite.open.mock.calls[0][0]).toMatchObject({ dblocation: 'libs' });
});

it('rejects when the database cannot be opened', async () => {
  NativeModules.SQLite.open = (_options, _onSuccess, onError) => setImmediate(onError);

  await expect(openDatabase()).rejects.toThrow('Could not open database');
});

it('reads the rows that a batch wrote', async () => {
  const database = await openDatabase();

  await database.executeBatch([
    { sql: INSERT_NOTE, parameters: [1, 'first'] },
    { sql: INSERT_NOTE, parameters: [2, null] },
  ]);

  const rows = await database.queryRows('SELECT * FROM notes WHERE id = ?', ['2']);
  expect(rows).toEqual([{ id: 2, text: null }]);
});

it('rejects a failed query with the message from SQLite', async () => {
  const database = await openDatabase();

  await expect(database.queryRows('SELECT * FROM missing')).rejects.toThrow('no such table');
});

it('rolls back a batch when one statement fails', async () => {
  const database = await openDatabase();

  const batch = database.executeBatch([
    { sql: INSERT_NOTE, parameters: [1, 'first'] },
    { sql: INSERT_NOTE, parameters: [1, 'duplicate'] },
    { sql: INSERT_NOTE, parameters: [2, 'second'] },
  ]);

  await expect(batch).rejects.toThrow('UNIQUE constraint failed');
  expect(await database.queryRows('SELECT * FROM notes')).toEqual([]);
});

it('reports a full disk, after which SQLite has rolled back by itself', async () => {
  const database = await openDatabase();
  sqlite.run('PRAGMA max_page_count = 4');

  const batch = database.executeBatch([
    { sql: INSERT_NOTE, parameters: [1, 'x'.repeat(100_000)] },
    { sql: INSERT_NOTE, parameters: [2, 'small'] },
  ]);

  await expect(batch).rejects.toThrow('database or disk is full');
});

it('rolls back a batch whose COMMIT fails', async () => {
  const database = await openDatabase();
  sqlite.run('PRAGMA foreign_keys = ON');
  sqlite.run('CREATE TABLE tags (note_id REFERENCES notes DEFERRABLE INITIALLY DEFERRED)');

  const batch = database.executeBatch([{ sql: 'INSERT INTO tags VALUES (7)' }]);

  await expect(batch).rejects.toThrow('FOREIGN KEY constraint failed');
  expect(await database.queryRows('SELECT * FROM tags')).toEqual([]);
});
