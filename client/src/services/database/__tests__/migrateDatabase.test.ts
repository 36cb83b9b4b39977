import { createFakePlatform } from '../../../../test/createFakePlatform';
import { migrateDatabase, NewerDatabaseError } from '../migrateDatabase';
import { MIGRATIONS } from '../migrations';

describe('migrateDatabase', () => {
  it('sets user_version to the number of migrations', async () => {
    const { database } = await createFakePlatform();

    await migrateDatabase(database);

    expect(await database.queryRows('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
  });

  it('writes nothing to a current database', async () => {
    const { database } = await createFakePlatform();
    await migrateDatabase(database);

    await migrateDatabase(database);

    expect(database.committedBatches).toHaveLength(MIGRATIONS.length);
  });

  it.each([...MIGRATIONS.flat().keys(), MIGRATIONS.flat().length])(
    'completes after being interrupted at statement %i',
    async (successCount) => {
      const { database, faults } = await createFakePlatform();
      faults.failAllWrites(successCount);
      await expect(migrateDatabase(database)).rejects.toThrow();

      faults.restoreWrites();

      await expect(migrateDatabase(database)).resolves.toBeUndefined();
    },
  );

  it('refuses a database from a later release', async () => {
    const { database } = await createFakePlatform();
    database.connection.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

    await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);
  });
});

describe('the test database', () => {
  it.each([
    'INSERT INTO projects (id) VALUES (1) ON CONFLICT (id) DO NOTHING',
    'DELETE FROM projects RETURNING id',
    'SELECT row_number() OVER (ORDER BY id) FROM projects',
    'SELECT id FROM projects WHERE (id, name) = (1, 2)',
    'ALTER TABLE projects DROP COLUMN name',
    `SELECT json_extract(json, '$.id') FROM resources`,
  ])('rejects SQL newer than SQLite 3.9: %s', async (sql) => {
    const { database } = await createFakePlatform();

    await expect(database.executeBatch([{ sql }])).rejects.toThrow('SQLite 3.9');
  });
});
