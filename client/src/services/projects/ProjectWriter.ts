import type { Project } from '@spritefold/core';
import createLimiter from 'p-limit';

import type { ProjectRepository } from './ProjectRepository';

/** Saves the snapshots of one project, one write at a time. */
export class ProjectWriter {
  private readonly runSerially = createLimiter(1);
  private latestProject: Project;

  constructor(
    private readonly repository: ProjectRepository,
    private readonly projectId: string,
    private savedProject: Project,
  ) {
    this.latestProject = savedProject;
  }

  /**
   * Resolves once `project`, or a later snapshot, is in the database. Snapshots that arrive during
   * a write share the next one. After a failure, the next write includes the failed changes.
   */
  saveSnapshot(project: Project): Promise<void> {
    this.latestProject = project;
    return this.runSerially(async () => {
      const snapshot = this.latestProject;
      if (snapshot === this.savedProject) return;
      await this.repository.saveChanges(this.projectId, this.savedProject, snapshot);
      this.savedProject = snapshot;
    });
  }
}
