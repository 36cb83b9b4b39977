import type { PlatformServices } from '@spritefold/client/src/platform';
import { openStorage } from '@spritefold/client/src/services/openStorage';

/** Lets a browser test store projects before the app starts, and read back what the app saved. */
export async function installTestHooks(platform: PlatformServices): Promise<void> {
  if (!window.takeSeedProjects) return;
  const { projectLibrary, projectRepository } = await openStorage(platform);

  for (const { project, media } of await window.takeSeedProjects()) {
    await projectLibrary.addProject(project, (fileUri, destinationPath) => {
      const bytes = Uint8Array.from(atob(media[fileUri]), (character) => character.charCodeAt(0));
      return platform.fileSystem.writeFile(destinationPath, bytes);
    });
  }

  window.readStoredProjects = async () => {
    const summaries = await projectRepository.listSummaries();
    return Promise.all(summaries.map(({ id }) => projectRepository.loadProject(id)));
  };
}
