import { CancellationError } from '@spritefold/core';
import { buildProject, buildSound } from '@spritefold/core/test';

import { openTestProject } from '../../../../test/openTestProject';

async function openExporter(name = 'Fox Run') {
  const project = buildProject({ name, sounds: [buildSound({ id: 'jump' })] });
  const { platform, services, files } = await openTestProject(project);
  const { gameExporter } = services;
  const buildFile = async (format, options = {}) =>
    gameExporter.buildFile(await gameExporter.createPlan(project, files), format, options);
  return { ...platform, files, buildFile };
}

it.each([
  ['Fox Run', 'package', 'Fox Run.zip'],
  ['キツネ', 'singlePage', 'キツネ.html'],
  ['../Zoë’s 100% game #2?', 'package', 'Zoës 100 game 2.zip'],
  ['🦊', 'package', 'Game.zip'],
  ['I ❤️ foxes', 'package', 'I foxes.zip'],
  ['लोमड़ी', 'package', 'लोमड़ी.zip'],
])('names the export of %j as a %s %j', async (name, format, expectedName) => {
  const { buildFile } = await openExporter(name);

  expect((await buildFile(format)).name).toBe(expectedName);
});

it('names the resource whose file is missing', async () => {
  const { buildFile, fileSystem, files } = await openExporter();
  await fileSystem.removeEntry(files.getPath('media/jump.wav'));

  await expect(buildFile('package')).rejects.toMatchObject({ resourceName: 'jump' });
});

describe.each(['package', 'singlePage'])('a %s', (format) => {
  it('is written to the cache, where it can be shared', async () => {
    const { buildFile, fileSystem } = await openExporter();

    const { path } = await buildFile(format);

    expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual([path]);
  });

  it('leaves no file when it is cancelled', async () => {
    const { buildFile, fileSystem } = await openExporter();
    const controller = new AbortController();

    const result = buildFile(format, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow(CancellationError);
    expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual([]);
  });

  it('leaves no file when a write fails', async () => {
    const { buildFile, fileSystem, faults } = await openExporter();
    faults.failOneWrite(2);

    await expect(buildFile(format)).rejects.toThrow('injected write failure');
    expect(fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual([]);
  });
});
