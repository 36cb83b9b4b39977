import { buildProject, buildSound, buildSprite } from '@spritefold/core/test';

import { openTestProject } from '../../../../test/openTestProject';
import { openStorage } from '../../openStorage';

function buildMediaProject() {
  return buildProject({
    sprites: [buildSprite({ id: 'fox' })],
    sounds: [buildSound({ id: 'jump' })],
  });
}

describe('ProjectLibrary', () => {
  it('keeps all media of a copy when the original is deleted', async () => {
    const { platform, services, projectId } = await openTestProject(buildMediaProject());
    const { projectLibrary } = services;

    const copyId = await projectLibrary.duplicateProject(
      await projectLibrary.loadProject(projectId),
      'Copy',
    );
    await projectLibrary.deleteProject(projectId);

    const copyFiles = projectLibrary.getFiles(copyId);
    expect(platform.fileSystem.listFilePaths()).toEqual([
      copyFiles.getPath('media/fox.png'),
      copyFiles.getPath('media/jump.wav'),
    ]);
  });

  it('deletes from every table that has a project_id column', async () => {
    const { platform, services, projectId } = await openTestProject();
    const tables = await platform.database.queryRows(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND sql LIKE '%project_id%'`,
    );

    await services.projectLibrary.deleteProject(projectId);

    const executedSql = platform.database.committedBatches.at(-1).map(({ sql }) => sql);
    expect(executedSql).toEqual(
      expect.arrayContaining(tables.map(({ name }) => expect.stringContaining(name))),
    );
  });

  it('removes at start-up the directory of a project that has no rows', async () => {
    const { platform } = await openTestProject(buildMediaProject());
    platform.database.connection.run('DELETE FROM projects');

    await openStorage(platform);

    expect(platform.fileSystem.listFilePaths()).toEqual([]);
  });

  it('removes no directory when the projects cannot be listed', async () => {
    const { platform } = await openTestProject(buildMediaProject());
    platform.database.connection.run('DROP TABLE projects');

    await expect(openStorage(platform)).rejects.toThrow();

    expect(platform.fileSystem.listFilePaths()).toHaveLength(2);
  });
});

it('leaves no file after a cancelled duplication', async () => {
  const { platform, services, projectId } = await openTestProject(
    buildProject({ sprites: [buildSprite()] }),
  );
  const source = await services.projectLibrary.loadProject(projectId);
  const filePaths = platform.fileSystem.listFilePaths();

  const result = services.projectLibrary.duplicateProject(source, 'Copy', {
    signal: { aborted: true },
  });

  await expect(result).rejects.toThrow('aborted');
  expect(platform.fileSystem.listFilePaths()).toEqual(filePaths);
});

it('stores the time of the last edit as modifiedAt', async () => {
  const { services, getState } = await openTestProject();
  const editTime = Date.now() + 60_000;
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(editTime);

  getState().applyEdit((project) => ({ ...project, name: 'Maze' }));
  await getState().saveProject();
  clockSpy.mockRestore();

  expect(await services.projectRepository.listSummaries()).toMatchObject([
    { modifiedAt: editTime },
  ]);
});
