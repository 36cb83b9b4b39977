import { readFileSync } from 'node:fs';

import { createMemoryFile, openPackage } from '@spritefold/core';

import { createFakePlatform } from '../../../../test/createFakePlatform';
import { CatalogCache } from '../../content/CatalogCache';
import { NewsCache } from '../../content/NewsCache';
import { openStorage } from '../../openStorage';
import { SavedValues } from '../../play/SavedValues';
import { TutorialProgressRepository } from '../../tutorials/TutorialProgressRepository';

// Phones hold databases like this one. Never regenerate it: add another for a new version.
const DATABASE_PATH = require.resolve('../../../../test/fixtures/database-version-1.sqlite');
/** The package from which the database's only project was imported. */
const PACKAGE_PATH =
  require.resolve('../../../../../packages/core/test/fixtures/package-version-1.zip');
const PROJECT_ID = 'project1';

async function openFixture() {
  const platform = await createFakePlatform({ databaseBytes: readFileSync(DATABASE_PATH) });
  return { platform, ...(await openStorage(platform)) };
}

describe('the version 1 database', () => {
  it('opens with its whole project', async () => {
    const { project: expected } = await openPackage(createMemoryFile(readFileSync(PACKAGE_PATH)));
    const { projectRepository } = await openFixture();

    expect(await projectRepository.loadProject(PROJECT_ID)).toEqual(expected);
  });

  it('opens with its saved values', async () => {
    const { database } = await openFixture();

    const savedValues = await SavedValues.load(database, PROJECT_ID);

    expect(savedValues.get('best')).toBe(1200);
  });

  it('opens with its tutorial progress', async () => {
    const { database } = await openFixture();

    const progressByProjectId = await new TutorialProgressRepository(database).loadAllProgress();

    expect(progressByProjectId.get(PROJECT_ID)).toMatchObject({ stepIndex: 1 });
  });

  it('opens with its cached news', async () => {
    const { database, platform } = await openFixture();

    const { items } = await new NewsCache(database, platform.settingsStorage).loadNews();

    expect(items).toMatchObject([{ title: 'Welcome', isRead: true }]);
  });

  it('opens with its downloads', async () => {
    const { database } = await openFixture();

    expect(await new CatalogCache(database).loadProjectIds()).toEqual(
      new Map([['maze', PROJECT_ID]]),
    );
  });
});
