import { listMediaUris, type Project } from '@spritefold/core';
import createLimiter from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageServices } from '../services/openStorage';
import type { ProjectFiles } from '../services/projects/ProjectFiles';
import { ProjectWriter } from '../services/projects/ProjectWriter';
import { createHistory, type EditHistory, recordEdit, redoStep, undoStep } from './editHistory';

export type ProjectEdit = (project: Project) => Project;

export interface OpenedProject {
  id: string;
  files: ProjectFiles;
  history: EditHistory;
  writer: ProjectWriter;
}

export interface ProjectState {
  /** Stays set after its editors close, so that unsaved changes outlive them. */
  opened?: OpenedProject;
  hasSaveFailed: boolean;
  /** Rejects with `UnsavedProjectError` rather than drop another project's unsaved changes. */
  openProject: (projectId: string) => Promise<void>;
  /** Closes the project, unsaved changes included, if it is the open one. */
  discardProject: (projectId: string) => void;
  /** The one way to change a project. An error that `edit` throws leaves it unchanged. */
  applyEdit: (edit: ProjectEdit, mergeKey?: string) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  /** Resolves when the write ends; `hasSaveFailed` then holds its outcome. */
  saveProject: () => Promise<void>;
}

export type ProjectStore = StoreApi<ProjectState>;

export class UnsavedProjectError extends Error {
  constructor(readonly projectName: string) {
    super(`the open project "${projectName}" has changes that could not be saved`);
    this.name = 'UnsavedProjectError';
  }
}

export function getOpenedProject(state: ProjectState): OpenedProject {
  if (!state.opened) throw new Error('no project is open');
  return state.opened;
}

export function createProjectStore({
  projectLibrary,
  projectRepository,
}: StorageServices): ProjectStore {
  const runSerially = createLimiter(1);

  return createStore<ProjectState>((set, get) => {
    async function saveProject(): Promise<void> {
      const { opened } = get();
      try {
        await opened?.writer.saveSnapshot(opened.history.project);
        set({ hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      }
    }

    async function openProject(projectId: string): Promise<void> {
      await saveProject();
      const { opened, hasSaveFailed } = get();
      if (opened && hasSaveFailed) {
        if (opened.id === projectId) return;
        throw new UnsavedProjectError(opened.history.project.name);
      }

      const { id, project, files } = await projectLibrary.loadProject(projectId);
      await files.removeUnreferencedMedia(listMediaUris(project));
      const writer = new ProjectWriter(projectRepository, id, project);
      set({ opened: { id, files, history: createHistory(project), writer } });
    }

    function updateHistory(update: (history: EditHistory) => EditHistory): void {
      const opened = getOpenedProject(get());
      const history = update(opened.history);
      if (history === opened.history) return;
      set({ opened: { ...opened, history } });
      void saveProject();
    }

    return {
      hasSaveFailed: false,
      openProject: (projectId) => runSerially(openProject, projectId),
      discardProject: (projectId) => {
        if (get().opened?.id === projectId) set({ opened: undefined, hasSaveFailed: false });
      },
      applyEdit: (edit, mergeKey) =>
        updateHistory((history) => recordEdit(history, edit(history.project), mergeKey)),
      undoEdit: () => updateHistory(undoStep),
      redoEdit: () => updateHistory(redoStep),
      saveProject,
    };
  });
}
