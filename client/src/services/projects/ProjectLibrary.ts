import {
  generateId,
  listMediaUris,
  type Project,
  renameProject,
  trackProgress,
  type TransferOptions,
} from '@spritefold/core';

import type { AssetModule, BundledAssets, FileSystem } from '../../platform';
import { discardEntry, listIfExists } from '../files/directories';
import { ProjectFiles } from './ProjectFiles';
import type { ProjectRepository } from './ProjectRepository';

export interface LoadedProject {
  id: string;
  project: Project;
  files: ProjectFiles;
}

/**
 * Keeps a project's rows and files consistent. A project exists once its rows do, so files are
 * written before the rows and removed after them: an interruption leaves only an orphaned directory.
 */
export class ProjectLibrary {
  private readonly rootDirectory: string;

  constructor(
    private readonly repository: ProjectRepository,
    private readonly fileSystem: FileSystem,
    private readonly bundledAssets: BundledAssets,
  ) {
    this.rootDirectory = `${fileSystem.documentDirectory}/projects`;
  }

  getFiles(projectId: string): ProjectFiles {
    const directory = `${this.rootDirectory}/${projectId}`;
    return new ProjectFiles(this.fileSystem, this.bundledAssets, directory);
  }

  /**
   * Stores `project` and returns its new id. `createMediaFile` runs for each media file that the
   * project uses. If anything fails, nothing is left behind.
   */
  async addProject(
    project: Project,
    createMediaFile: (fileUri: string, destinationPath: string) => Promise<void>,
  ): Promise<string> {
    const projectId = generateId();
    const files = this.getFiles(projectId);
    try {
      await files.createMediaDirectory();
      for (const fileUri of listMediaUris(project)) {
        await createMediaFile(fileUri, files.getPath(fileUri));
      }
      await this.repository.insertProject(projectId, project);
      return projectId;
    } catch (error) {
      await discardEntry(this.fileSystem, files.directory);
      throw error;
    }
  }

  /** Stores a project whose media files, by `fileUri`, are bundled with the app. */
  addBundledProject(
    project: Project,
    media: Readonly<Record<string, AssetModule>>,
  ): Promise<string> {
    return this.addProject(project, (fileUri, destinationPath) =>
      this.bundledAssets.copyAsset(media[fileUri], destinationPath),
    );
  }

  async loadProject(id: string): Promise<LoadedProject> {
    return { id, project: await this.repository.loadProject(id), files: this.getFiles(id) };
  }

  /** Returns the id of the copy, which has its own media files. */
  duplicateProject(
    { project, files }: LoadedProject,
    copyName: string,
    options: TransferOptions = {},
  ): Promise<string> {
    const countFiles = trackProgress(listMediaUris(project).length, options);
    return this.addProject(renameProject(project, copyName), async (fileUri, destinationPath) => {
      await this.fileSystem.copyFile(files.getPath(fileUri), destinationPath);
      countFiles(1);
    });
  }

  async deleteProject(projectId: string): Promise<void> {
    await this.repository.deleteProject(projectId);
    await discardEntry(this.fileSystem, this.getFiles(projectId).directory);
  }

  /** Removes the directories of projects that have no rows. No project may be being added. */
  async removeOrphanedDirectories(): Promise<void> {
    const summaries = await this.repository.listSummaries();
    const projectIds = new Set(summaries.map((summary) => summary.id));
    for (const { name } of await listIfExists(this.fileSystem, this.rootDirectory)) {
      if (!projectIds.has(name)) await discardEntry(this.fileSystem, this.getFiles(name).directory);
    }
  }
}
