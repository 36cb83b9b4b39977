import { CancellationError, type Project } from '@spritefold/core';
import { type ReactNode, useState } from 'react';

import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useTransfer } from '../../hooks/useTransfer';
import { useAppServices } from '../../services/AppServicesContext';
import { showError, showToast } from '../../stores/feedbackStore';
import { PROGRESS_DELAY_MS, ProgressDialog } from '../shared';
import { getCopyName } from './projectNames';

interface ProjectDuplication {
  /** Tells the user the outcome, and never rejects. */
  duplicateProject: (projectId: string, project: Project) => Promise<void>;
  /** The caller renders it. */
  progressElement: ReactNode;
}

export function useProjectDuplication(): ProjectDuplication {
  const { projectLibrary, projectListStore } = useAppServices();
  const { fraction, startTransfer, cancelTransfer } = useTransfer();
  const [sourceName, setSourceName] = useState<string>();
  const isProgressShown = useDelayedFlag(sourceName !== undefined, PROGRESS_DELAY_MS);

  async function duplicateProject(id: string, project: Project): Promise<void> {
    const { summaries, refreshList } = projectListStore.getState();
    const source = { id, project, files: projectLibrary.getFiles(id) };
    const copyName = getCopyName(project.name, summaries);
    setSourceName(project.name);
    try {
      await projectLibrary.duplicateProject(source, copyName, startTransfer());
      showToast(`Made “${copyName}”.`);
      void refreshList();
    } catch (error) {
      if (!(error instanceof CancellationError)) showError('The project wasn’t duplicated', error);
    } finally {
      setSourceName(undefined);
    }
  }

  const progressElement = (
    <ProgressDialog
      isOpen={isProgressShown}
      icon="content-copy"
      verb="Copying"
      subject={sourceName ?? ''}
      fraction={fraction}
      onCancel={cancelTransfer}
    />
  );
  return { duplicateProject, progressElement };
}
