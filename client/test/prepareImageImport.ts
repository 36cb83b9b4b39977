import { buildProject } from '@spritefold/core/test';

import { ImageImport } from '../src/services/images/ImageImport';
import { decodePng } from './mediaFiles';
import { openTestProject } from './openTestProject';

/** Opens `project` on a fake phone, with an import into `target` whose user accepts shrinking. */
export async function prepareImageImport({
  project = buildProject(),
  target = { type: 'sprites', id: 'sprite1' },
  options,
} = {}) {
  const context = await openTestProject(project);
  const { platform, services, files, getProject } = context;
  const prompts = { chooseSize: jest.fn(async () => 'reduced'), chooseCells: jest.fn() };
  const imageImport = new ImageImport(services, target, prompts, options);

  async function pickFiles(bytesByName) {
    platform.imagePicker.nextFiles = Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      bytes,
    }));
    const destinationDirectory = await services.temporaryFiles.createDirectory();
    return (await platform.imagePicker.pickImages({ destinationDirectory })).files;
  }

  return {
    ...context,
    prompts,
    imageImport,
    pickFiles,
    importFiles: async (bytesByName) => imageImport.importFiles(await pickFiles(bytesByName)),
    getTarget: () => getProject()[target.type].find(({ id }) => id === target.id),
    listMediaPaths: () => platform.fileSystem.listFilePaths(files.getPath('media')),
    readPng: async ({ fileUri }) => decodePng(await files.readBytes(fileUri)),
  };
}
