import { readFileSync } from 'node:fs';

import { RESOURCE_TYPES } from '../../model';
import { createMemoryFile, openPackage, readAllBytes } from '..';
import { listZipFiles } from '../zipArchive';

// Creators keep packages for years. Never regenerate this file: add another for a new version.
const archive = createMemoryFile(
  readFileSync(require.resolve('../../../test/fixtures/package-version-1.zip')),
);

describe('the version 1 package', () => {
  it.each(RESOURCE_TYPES)('opens with its %s', async (type) => {
    const { project } = await openPackage(archive);

    expect(project[type]).not.toEqual([]);
  });

  it('opens with every field that it stores', async () => {
    const projectFile = (await listZipFiles(archive)).get('project.json');
    const storedFields = JSON.parse(Buffer.from(await readAllBytes(projectFile)).toString());

    expect((await openPackage(archive)).project).toMatchObject(storedFields);
  });
});
