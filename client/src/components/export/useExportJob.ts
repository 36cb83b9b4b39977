import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useTransfer } from '../../hooks/useTransfer';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppServices } from '../../services/AppServicesContext';
import type { ExportFormat, ExportPlan } from '../../services/packages/exportPlan';
import type { ExportedFile } from '../../services/packages/GameExporter';
import { showAlert } from '../../stores/feedbackStore';
import { useProject, useProjectFiles } from '../../stores/useProject';

export type ExportJob =
  | { state: 'building' }
  | { state: 'cancelled' }
  | { state: 'ready'; file: ExportedFile }
  | { state: 'failed'; error: unknown };

export interface ExportControls {
  job: ExportJob;
  /** The progress of a job that is building, between 0 and 1. */
  fraction: number;
  startJob: () => void;
  cancelJob: () => void;
  shareFile: (file: ExportedFile) => void;
}

interface ExportState extends ExportControls {
  /** Undefined until the project has been compiled. */
  plan: ExportPlan | undefined;
  format: ExportFormat;
}

function getAvailableFormat(format: ExportFormat, plan: ExportPlan | undefined): ExportFormat {
  return plan && !plan.singlePage ? 'package' : format;
}

/** Builds the open project while the screen has focus, and again when it or the format changes. */
export function useExportJob(preferredFormat: ExportFormat): ExportState {
  const { gameExporter } = useAppServices();
  const { shareSheet } = usePlatform();
  const project = useProject((currentProject) => currentProject);
  const files = useProjectFiles();
  const { fraction, startTransfer, cancelTransfer } = useTransfer();
  const [plan, setPlan] = useState<ExportPlan>();
  const [job, setJob] = useState<ExportJob>({ state: 'building' });
  // A shared file must stay: Android reports success before the other app has read it.
  const unsharedFileRef = useRef<ExportedFile>(undefined);

  const releaseJob = useCallback(() => {
    cancelTransfer();
    if (unsharedFileRef.current) void gameExporter.discardFile(unsharedFileRef.current);
    unsharedFileRef.current = undefined;
  }, [cancelTransfer, gameExporter]);

  const startJob = useCallback(async () => {
    const options = startTransfer();
    setJob({ state: 'building' });
    try {
      const newPlan = await gameExporter.createPlan(project, files);
      if (options.signal.aborted) return;
      setPlan(newPlan);
      const format = getAvailableFormat(preferredFormat, newPlan);
      const file = await gameExporter.buildFile(newPlan, format, options);
      unsharedFileRef.current = file;
      setJob({ state: 'ready', file });
    } catch (error) {
      if (!options.signal.aborted) setJob({ state: 'failed', error });
    }
  }, [startTransfer, gameExporter, project, files, preferredFormat]);

  useFocusEffect(
    useCallback(() => {
      void startJob();
      return releaseJob;
    }, [startJob, releaseJob]),
  );

  function cancelJob(): void {
    releaseJob();
    setJob({ state: 'cancelled' });
  }

  const { runTask: shareFile } = useExclusiveTask(async ({ path, mimeType }: ExportedFile) => {
    unsharedFileRef.current = undefined;
    await shareSheet.shareFile(path, mimeType).catch(() => {
      showAlert('Sharing didn’t work', 'Try again, or choose another app to share with.');
    });
  });

  const format = getAvailableFormat(preferredFormat, plan);
  return { plan, format, job, fraction, startJob, cancelJob, shareFile };
}
