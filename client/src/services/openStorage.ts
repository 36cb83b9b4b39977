import type { Database, PlatformServices } from '../platform';
import { migrateDatabase } from './database/migrateDatabase';
import { TemporaryFiles } from './files/TemporaryFiles';
import { ProjectLibrary } from './projects/ProjectLibrary';
import { ProjectRepository } from './projects/ProjectRepository';

export interface StorageServices {
  database: Database;
  temporaryFiles: TemporaryFiles;
  projectRepository: ProjectRepository;
  projectLibrary: ProjectLibrary;
}

/** Opens and migrates the database, then removes what an interrupted earlier run left behind. */
export async function openStorage(
  platform: Pick<PlatformServices, 'openDatabase' | 'fileSystem' | 'bundledAssets'>,
): Promise<StorageServices> {
  const { fileSystem, bundledAssets } = platform;
  const database = await platform.openDatabase();
  await migrateDatabase(database);

  const temporaryFiles = new TemporaryFiles(fileSystem);
  const projectRepository = new ProjectRepository(database);
  const projectLibrary = new ProjectLibrary(projectRepository, fileSystem, bundledAssets);
  await projectLibrary.removeOrphanedDirectories();
  await temporaryFiles.removeAll();

  return { database, temporaryFiles, projectRepository, projectLibrary };
}
