import {
  catchValidationError,
  findResource,
  type Project,
  type ResourceByType,
  type ResourceType,
  updateResource,
} from '@spritefold/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../services/AppServicesContext';
import type { ProjectFiles } from '../services/projects/ProjectFiles';
import { showError } from './feedbackStore';
import { getOpenedProject, type ProjectEdit, type ProjectState } from './projectStore';

export function useProjectStore<Selection>(
  selector: (state: ProjectState) => Selection,
): Selection {
  return useStore(useAppServices().projectStore, selector);
}

/** Selects from the open project. `selector` must return a stable reference or a primitive. */
export function useProject<Selection>(selector: (project: Project) => Selection): Selection {
  return useProjectStore((state) => selector(getOpenedProject(state).history.project));
}

export function useResource<Type extends ResourceType>(
  type: Type,
  id: string | undefined,
): ResourceByType[Type] | undefined {
  return useProject((project) => findResource(project, type, id));
}

export function useProjectId(): string {
  return useProjectStore((state) => getOpenedProject(state).id);
}

export function useProjectFiles(): ProjectFiles {
  return useProjectStore((state) => getOpenedProject(state).files);
}

/** Returns a function that reads the open project without subscribing to it, for handlers. */
export function useProjectGetter(): () => Project {
  const { projectStore } = useAppServices();
  return useCallback(
    () => getOpenedProject(projectStore.getState()).history.project,
    [projectStore],
  );
}

/**
 * Returns a function that applies an edit and returns true. If the edit breaks a rule of the
 * model, the function shows the reason and returns false.
 */
export function useApplyEdit(): (edit: ProjectEdit, mergeKey?: string) => boolean {
  const applyEdit = useProjectStore((state) => state.applyEdit);
  return useCallback(
    (edit, mergeKey) => {
      const error = catchValidationError(() => applyEdit(edit, mergeKey));
      if (error) showError('That can’t be done', error);
      return error === undefined;
    },
    [applyEdit],
  );
}

/** Like `useApplyEdit`, for the edit that changes fields of one resource. */
export function useResourceUpdater<Type extends ResourceType>(
  type: Type,
  id: string,
): (changes: Partial<ResourceByType[Type]>, mergeKey?: string) => boolean {
  const applyEdit = useApplyEdit();
  return (changes, mergeKey) =>
    applyEdit((project) => updateResource(project, type, id, changes), mergeKey);
}
