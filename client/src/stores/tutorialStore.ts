import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  INITIAL_TUTORIAL_PROGRESS,
  type TutorialProgress,
  type TutorialProgressRepository,
} from '../services/tutorials/TutorialProgressRepository';

export interface TutorialState {
  progressByProjectId: ReadonlyMap<string, TutorialProgress>;
  /** Takes effect at once, and rejects if it cannot be saved. */
  updateProgress: (projectId: string, changes: Partial<TutorialProgress>) => Promise<void>;
}

export type TutorialStore = StoreApi<TutorialState>;

export function getTutorialProgress(state: TutorialState, projectId: string): TutorialProgress {
  return state.progressByProjectId.get(projectId) ?? INITIAL_TUTORIAL_PROGRESS;
}

export async function createTutorialStore(
  repository: TutorialProgressRepository,
): Promise<TutorialStore> {
  const progressByProjectId = await repository.loadAllProgress();
  return createStore<TutorialState>((set, get) => ({
    progressByProjectId,
    updateProgress: (projectId, changes) => {
      const progress = { ...getTutorialProgress(get(), projectId), ...changes };
      set({ progressByProjectId: new Map(get().progressByProjectId).set(projectId, progress) });
      return repository.saveProgress(projectId, progress);
    },
  }));
}
