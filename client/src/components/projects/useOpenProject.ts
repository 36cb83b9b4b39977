import type { Project } from '@spritefold/core';

import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppNavigation } from '../../navigation/routes';
import { useAppServices } from '../../services/AppServicesContext';
import { showAlert, showError } from '../../stores/feedbackStore';
import { UnsavedProjectError } from '../../stores/projectStore';
import { useProjectGetter } from '../../stores/useProject';

interface ProjectOpener {
  /** Opens a stored project and passes it to `onOpened`, or explains why it cannot be opened. */
  runWithProject: (
    projectId: string,
    onOpened: (project: Project) => void | Promise<void>,
  ) => Promise<void>;
  editProject: (projectId: string) => Promise<void>;
  playProject: (projectId: string) => Promise<void>;
}

export function useOpenProject(): ProjectOpener {
  const { projectStore, projectListStore } = useAppServices();
  const navigation = useAppNavigation();
  const getProject = useProjectGetter();

  async function tryOpenProject(projectId: string): Promise<boolean> {
    const { setUnreadable } = projectListStore.getState();
    try {
      await projectStore.getState().openProject(projectId);
      setUnreadable(projectId, false);
      return true;
    } catch (error) {
      if (error instanceof UnsavedProjectError) {
        showError('Save your changes first', error);
      } else {
        setUnreadable(projectId, true);
        showAlert(
          'This project can’t be opened',
          'It couldn’t be read, and hasn’t been changed. Restart the app and try again.',
        );
      }
      return false;
    }
  }

  const { runTask: runWithProject } = useExclusiveTask<Parameters<ProjectOpener['runWithProject']>>(
    async (projectId, onOpened) => {
      // Editors above this screen work on the open project, which must not change under them.
      if (!navigation.isFocused()) return;
      if (await tryOpenProject(projectId)) await onOpened(getProject());
    },
  );

  return {
    runWithProject,
    editProject: (projectId) => runWithProject(projectId, () => navigation.navigate('ProjectHub')),
    playProject: (projectId) =>
      runWithProject(projectId, ({ settings }) =>
        navigation.navigate('Play', { orientation: settings.orientation }),
      ),
  };
}
