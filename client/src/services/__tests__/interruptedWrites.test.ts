import {
  addResource,
  assertValidProject,
  createMemoryFile,
  createSound,
  deleteResource,
  listMediaUris,
} from '@spritefold/core';
import {
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildSound,
  buildSprite,
  writePackageBytes,
} from '@spritefold/core/test';

import { CATALOG_ITEM, FakeContentApi } from '../../../test/FakeContentApi';
import { encodeSolidPng, encodeToneWav } from '../../../test/mediaFiles';
import { openTestProject } from '../../../test/openTestProject';
import { createAppServices } from '../createAppServices';
import { ImageImport } from '../images/ImageImport';
import { SoundImporter } from '../sounds/SoundImporter';

// Each test repeats its operation once per write.
jest.setTimeout(180_000);

const PNG = encodeSolidPng();
const WAV = encodeToneWav(20);
const MEDIA = { 'media/fox.png': PNG, 'media/jump.wav': WAV };
const PROJECT = buildProject({
  sprites: [buildSprite({ id: 'fox' })],
  sounds: [buildSound({ id: 'jump' })],
  objects: [buildObject({ id: 'hero', spriteId: 'fox' })],
  rooms: [buildRoom({ instances: [buildInstance({ objectId: 'hero' })] })],
});

const OPERATIONS = {
  'an edit': async ({ getState }) =>
    getState().applyEdit((project) => deleteResource(project, 'fox')),
  'a picture import': ({ platform, services }) =>
    services.temporaryFiles.runWithDirectory(async (destinationDirectory) => {
      platform.imagePicker.nextFiles = ['a.png', 'b.png'].map((name) => ({ name, bytes: PNG }));
      const { files } = await platform.imagePicker.pickImages({ destinationDirectory });
      await new ImageImport(services, { type: 'sprites', id: 'fox' }, {}).importFiles(files);
    }),
  'a sound import': async ({ platform, services, files, getState }) => {
    platform.documentPicker.nextFiles = [{ name: 'coin.wav', bytes: WAV }];
    const sound = await new SoundImporter(platform, services.temporaryFiles, files).pickFile();
    getState().applyEdit((project) =>
      addResource(project, 'sounds', createSound({ ...sound, id: 'coin' })),
    );
  },
  'a duplication': ({ services, files }) =>
    services.projectLibrary.duplicateProject({ project: PROJECT, files }, 'Copy'),
  'a deletion': ({ services, projectId }) => services.projectLibrary.deleteProject(projectId),
  'a package import': async ({ services }) =>
    services.packageImporter.importPackage(
      createMemoryFile(await writePackageBytes(PROJECT, MEDIA)),
      {},
    ),
  'a download': async ({ services }) => {
    await services.downloadStore.getState().downloadItem(CATALOG_ITEM);
    await services.projectListStore.getState().refreshList();
  },
  'a thumbnail update': ({ services }) => services.projectListStore.getState().refreshList(),
};

/** Restarts the app and opens every project. Each media file's content replaces its random name. */
async function readAfterRestart(platform) {
  const { projectRepository, projectStore, projectListStore } = await createAppServices(
    platform,
    new FakeContentApi(),
  );
  await projectListStore.getState().refreshList();
  const projects = [];
  const usedPaths = [];
  for (const { id, thumbnailUri } of await projectRepository.listSummaries()) {
    await projectStore.getState().openProject(id);
    const { files, history } = projectStore.getState().opened;
    assertValidProject(history.project);
    let json = JSON.stringify(history.project);
    for (const fileUri of listMediaUris(history.project)) {
      json = json.replaceAll(fileUri, Buffer.from(await files.readBytes(fileUri)).toString('hex'));
      usedPaths.push(files.getPath(fileUri));
    }
    usedPaths.push(files.getPath(thumbnailUri));
    projects.push(JSON.parse(json));
  }
  return {
    projects,
    strayPaths: platform.fileSystem.listFilePaths().filter((path) => !usedPaths.includes(path)),
  };
}

async function runOperation(operation, injectFault) {
  const context = await openTestProject(PROJECT, MEDIA);
  const { faults } = context.platform;
  const initialWriteCount = faults.writeCount;
  injectFault?.(faults);
  await operation(context).catch(() => undefined);
  await context.getState().saveProject();
  faults.restoreWrites();
  return {
    writeCount: faults.writeCount - initialWriteCount,
    ...(await readAfterRestart(context.platform)),
  };
}

describe.each([
  ['one failure', 'failOneWrite'],
  ['a kill', 'failAllWrites'],
  ['a full disk', 'fillDisk'],
])('after %s at any write, and a restart', (_faultName, faultMethod) => {
  it.each(Object.entries(OPERATIONS))(
    '%s is either complete or has left no trace',
    async (_name, operation) => {
      const before = await runOperation(async () => undefined);
      const after = await runOperation(operation);
      expect(after.writeCount).toBeGreaterThan(1);

      for (let successCount = 0; successCount < after.writeCount; successCount++) {
        const result = await runOperation(operation, (faults) => faults[faultMethod](successCount));

        expect([before.projects, after.projects]).toContainEqual(result.projects);
        expect(result.strayPaths).toEqual([]);
      }
    },
  );
});
