import { CancellationError, describePackageError, PackageError } from '@spritefold/core';
import { useState } from 'react';

import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useTransfer } from '../../hooks/useTransfer';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppServices } from '../../services/AppServicesContext';
import { openDeviceFile } from '../../services/packages/deviceFiles';
import { describeError, showAlert, showToast } from '../../stores/feedbackStore';
import type { ImportProgressDialogProps } from './ImportProgressDialog';

interface PackageImport {
  /** Lets the user pick a package, imports it, and tells them the outcome. */
  importPackage: () => void;
  dialogProps: ImportProgressDialogProps;
}

export function usePackageImport(openProject: (projectId: string) => void): PackageImport {
  const { documentPicker, fileSystem } = usePlatform();
  const { packageImporter, projectListStore, temporaryFiles } = useAppServices();
  const { fraction, startTransfer, cancelTransfer } = useTransfer();
  const [isOpen, setIsOpen] = useState(false);
  const [fileName, setFileName] = useState('');

  async function pickAndImport(destinationDirectory: string): Promise<void> {
    const file = await documentPicker.pickDocument({ kind: 'package', destinationDirectory });
    if (!file) return;
    const options = startTransfer();
    setFileName(file.name);
    setIsOpen(true);

    const archive = await openDeviceFile(fileSystem, file.path);
    const projectId = await packageImporter.importPackage(archive, options);
    void projectListStore.getState().refreshList();
    showToast('Game imported.', { label: 'Open', onPress: () => openProject(projectId) });
  }

  const { runTask: importPackage } = useExclusiveTask(async () => {
    try {
      await temporaryFiles.runWithDirectory(pickAndImport);
    } catch (error) {
      if (error instanceof CancellationError) return;
      const message =
        error instanceof PackageError ? describePackageError(error) : describeError(error);
      showAlert('This game can’t be imported', message);
    } finally {
      setIsOpen(false);
    }
  });

  return { importPackage, dialogProps: { isOpen, fileName, fraction, onCancel: cancelTransfer } };
}
