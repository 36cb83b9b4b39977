import { type ProjectSummary, renameProject } from '@spritefold/core';
import { useState } from 'react';

import { useAppServices } from '../../services/AppServicesContext';
import { showDialog, showError, showToast } from '../../stores/feedbackStore';
import { useProjectList } from '../../stores/useProjectList';
import { MenuSheet, NameDialog } from '../shared';
import { getCopyName, getProjectNameError } from './projectNames';
import { useOpenProject } from './useOpenProject';

interface ProjectMenuProps {
  summary: ProjectSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function ProjectMenu({ summary: { id, name }, isOpen, onClose }: ProjectMenuProps) {
  const { projectLibrary, projectStore } = useAppServices();
  const summaries = useProjectList((state) => state.summaries);
  const refreshList = useProjectList((state) => state.refreshList);
  const { runWithProject, playProject } = useOpenProject();
  const [isRenaming, setIsRenaming] = useState(false);

  async function applyRename(newName: string): Promise<void> {
    await runWithProject(id, () => {
      projectStore.getState().applyEdit((project) => renameProject(project, newName));
      return projectStore.getState().saveProject();
    });
    await refreshList();
  }

  async function duplicateProject(): Promise<void> {
    await runWithProject(id, async (project) => {
      const copyName = getCopyName(name, summaries);
      await projectLibrary.duplicateProject(
        { id, project, files: projectLibrary.getFiles(id) },
        copyName,
      );
      showToast(`Made “${copyName}”.`);
    }).catch((error) => showError('The project wasn’t duplicated', error));
    await refreshList();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showDialog({
      title: `Delete ${name}?`,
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
        title={name}
        onClose={onClose}
        items={[
          { label: 'Play', icon: 'play-outline', onPress: () => playProject(id) },
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
          { label: 'Duplicate', icon: 'content-copy', onPress: duplicateProject },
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
    </>
  );
}
