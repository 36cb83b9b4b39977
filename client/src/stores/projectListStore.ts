import type { ProjectSummary } from '@spritefold/core';
import createLimiter from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageServices } from '../services/openStorage';
import type { StoredProjectSummary } from '../services/projects/ProjectRepository';
import type { SummaryUpdater } from '../services/projects/SummaryUpdater';

export interface ProjectListState {
  status: 'loading' | 'loaded' | 'failed';
  /** The most recently modified project first. */
  summaries: readonly StoredProjectSummary[];
  unreadableIds: ReadonlySet<string>;
  /** Reloads the list, then brings outdated thumbnails and sizes up to date one by one. */
  refreshList: () => Promise<void>;
  setUnreadable: (projectId: string, isUnreadable: boolean) => void;
}

export type ProjectListStore = StoreApi<ProjectListState>;

export function createProjectListStore(
  { projectRepository, projectLibrary }: StorageServices,
  summaryUpdater: SummaryUpdater,
): ProjectListStore {
  const runSerially = createLimiter(1);

  return createStore<ProjectListState>((set, get) => {
    function setUnreadable(projectId: string, isUnreadable: boolean): void {
      if (get().unreadableIds.has(projectId) === isUnreadable) return;
      const otherIds = [...get().unreadableIds].filter((id) => id !== projectId);
      set({ unreadableIds: new Set(isUnreadable ? [...otherIds, projectId] : otherIds) });
    }

    function mergeSummary({ id, modifiedAt, thumbnailUri, sizeBytes }: ProjectSummary): void {
      const summaries = get().summaries.map((summary) =>
        summary.id === id
          ? { ...summary, thumbnailUri, sizeBytes, isCurrent: summary.modifiedAt === modifiedAt }
          : summary,
      );
      set({ summaries });
    }

    async function updateIfOutdated(projectId: string): Promise<void> {
      const summary = get().summaries.find(({ id }) => id === projectId);
      if (!summary || summary.isCurrent) return;

      const loadedProject = await projectLibrary.loadProject(projectId).catch(() => undefined);
      setUnreadable(projectId, !loadedProject);
      if (!loadedProject) return;
      // On failure the card keeps its previous picture, and the next refresh tries again.
      await summaryUpdater
        .updateSummary(summary, loadedProject)
        .then(mergeSummary, () => undefined);
    }

    async function refreshList(): Promise<void> {
      try {
        set({ status: 'loaded', summaries: await projectRepository.listSummaries() });
      } catch {
        set({ status: 'failed' });
        return;
      }
      const outdatedSummaries = get().summaries.filter((summary) => !summary.isCurrent);
      await Promise.all(outdatedSummaries.map(({ id }) => runSerially(updateIfOutdated, id)));
    }

    return {
      status: 'loading',
      summaries: [],
      unreadableIds: new Set(),
      refreshList,
      setUnreadable,
    };
  });
}
