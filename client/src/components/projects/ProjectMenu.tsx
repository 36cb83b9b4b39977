import { renameProject } from '@spritefold/core';
import { useState } from 'react';

import { useAppServices } from '../../services/AppServicesContext';
import { showDialog, showError } from '../../stores/feedbackStore';
import { useProjectList } from '../../stores/useProjectList';
import { MenuSheet, NameDialog } from '../shared';
import type { ListedProject } from './listedProjects';
import { getProjectNameError } from './projectNames';
import { useOpenProject } from './useOpenProject';
import { useProjectDuplication } from './useProjectDuplication';

interface ProjectMenuProps {
  summary: ListedProject;
  isOpen: boolean;
  onClose: () => void;
}

export function ProjectMenu({ summary, isOpen, onClose }: ProjectMenuProps) {
  const { id, name, displayName } = summary;
  const { projectLibrary, projectStore } = useAppServices();
  const refreshList = useProjectList((state) => state.refreshList);
  const { runWithProject, playProject } = useOpenProject();
  const { duplicateProject, progressElement } = useProjectDuplication();
  const [isRenaming, setIsRenaming] = useState(false);

  async function applyRename(newName: string): Promise<void> {
    await runWithProject(id, () => {
      projectStore.getState().applyEdit((project) => renameProject(project, newName));
      return projectStore.getState().saveProject();
    });
    await refreshList();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog({
      title: `Delete ${displayName}?`,
      message: 'Its rooms, objects, pictures and sounds will be deleted too. This can’t be undone.',
      icon: 'trash-can-outline',
      cancelLabel: 'Cancel',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await projectLibrary.deleteProject(id);
      projectStore.getState().discardProject(id);
    } catch (error) {
      showError('The project wasn’t deleted', error);
    }
    await refreshList();
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={displayName}
        onClose={onClose}
        items={[
          { label: 'Play', icon: 'play-outline', onPress: () => playProject(id) },
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          {
            label: 'Duplicate',
            icon: 'content-copy',
            onPress: () => runWithProject(id, (project) => duplicateProject(id, project)),
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <NameDialog
        isOpen={isRenaming}
        title="Rename project"
        initialName={name}
        confirmLabel="Rename"
        validateName={getProjectNameError}
        onConfirm={applyRename}
        onClose={() => setIsRenaming(false)}
      />
      {progressElement}
    </>
  );
}
