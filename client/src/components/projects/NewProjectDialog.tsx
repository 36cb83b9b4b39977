import type { ProjectTemplate } from '@spritefold/content/templates';
import { createProject, type Orientation, renameProject, updateSettings } from '@spritefold/core';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useAppServices } from '../../services/AppServicesContext';
import { showError } from '../../stores/feedbackStore';
import { useProjectList } from '../../stores/useProjectList';
import { OrientationField } from '../gameSettings/OrientationField';
import { NameDialog } from '../shared';
import { getInitialRoomSize } from './initialRoomSize';
import { getDefaultName, getProjectNameError } from './projectNames';
import { TemplateField } from './TemplateField';

interface NewProjectDialogProps {
  isOpen: boolean;
  onCreated: (projectId: string) => void;
  onClose: () => void;
}

export function NewProjectDialog({ isOpen, onCreated, onClose }: NewProjectDialogProps) {
  const { projectLibrary } = useAppServices();
  const summaries = useProjectList((state) => state.summaries);
  const screenSize = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const [template, setTemplate] = useState<ProjectTemplate>();
  const [orientation, setOrientation] = useState<Orientation>('landscape');

  async function addProject(name: string): Promise<void> {
    try {
      const project = template
        ? updateSettings(renameProject(template.project, name), { title: name })
        : createProject(name, orientation, getInitialRoomSize(screenSize, orientation));
      onCreated(await projectLibrary.addBundledProject(project, template?.media ?? {}));
    } catch (error) {
      showError('The project wasn’t created', error);
    }
  }

  return (
    <NameDialog
      isOpen={isOpen}
      title="New game"
      initialName={getDefaultName(summaries)}
      // In a short window the keyboard would cover the templates.
      autoFocus={!isShortWindow}
      confirmLabel="Create"
      validateName={getProjectNameError}
      onConfirm={addProject}
      onClose={onClose}
    >
      <TemplateField value={template} onChange={setTemplate} />
      {!template && <OrientationField value={orientation} onChange={setOrientation} />}
    </NameDialog>
  );
}
