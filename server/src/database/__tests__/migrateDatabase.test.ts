import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from '../../../test/testDatabase';
import { runWithDataSource } from '../connection';
import { migrateDatabase } from '../migrateDatabase';

describe('with PostgreSQL', () => {
  let database;
  beforeEach(async () => {
    database = await createTestDatabase();
  });
  afterEach(() => database?.drop());

  it('creates the schema that the entities describe', async () => {
    const { upQueries } = await runWithDataSource(database.url, (dataSource) =>
      dataSource.driver.createSchemaBuilder().log(),
    );

    expect(upQueries).toEqual([]);
  });

  it('accepts a database that is up to date', async () => {
    await expect(migrateDatabase(database.url)).resolves.toBeUndefined();
  });
});

describe('without PostgreSQL', () => {
  let emptySocketDirectory;
  beforeEach(async () => {
    emptySocketDirectory = await mkdtemp(path.join(tmpdir(), 'spritefold-'));
  });
  afterEach(() => rm(emptySocketDirectory, { recursive: true }));

  it('says in one line what to set', async () => {
    const databaseUrl = `postgres://user@localhost/spritefold?host=${emptySocketDirectory}`;

    await expect(migrateDatabase(databaseUrl)).rejects.toThrow(
      /^Cannot connect to PostgreSQL .* set DATABASE_URL .*$/,
    );
  });
});
