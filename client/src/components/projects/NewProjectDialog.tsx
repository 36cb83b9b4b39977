import { createProject, type Orientation } from '@spritefold/core';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAppServices } from '../../services/AppServicesContext';
import { showError } from '../../stores/feedbackStore';
import { useProjectList } from '../../stores/useProjectList';
import { OrientationField } from '../gameSettings/OrientationField';
import { NameDialog } from '../shared';
import { getInitialRoomSize } from './initialRoomSize';
import { getDefaultName, getProjectNameError } from './projectNames';

interface NewProjectDialogProps {
  isOpen: boolean;
  onCreated: (projectId: string) => void;
  onClose: () => void;
}

export function NewProjectDialog({ isOpen, onCreated, onClose }: NewProjectDialogProps) {
  const { projectLibrary } = useAppServices();
  const summaries = useProjectList((state) => state.summaries);
  const screenSize = useWindowDimensions();
  const [orientation, setOrientation] = useState<Orientation>('landscape');

  async function addProject(name: string): Promise<void> {
    try {
      const project = createProject(name, orientation, getInitialRoomSize(screenSize, orientation));
      onCreated(await projectLibrary.addProject(project, async () => undefined));
    } catch (error) {
      showError('The project wasn’t created', error);
    }
  }

  return (
    <NameDialog
      isOpen={isOpen}
      title="New game"
      initialName={getDefaultName(summaries)}
      confirmLabel="Create"
      validateName={getProjectNameError}
      onConfirm={addProject}
      onClose={onClose}
    >
      <OrientationField value={orientation} onChange={setOrientation} />
    </NameDialog>
  );
}
